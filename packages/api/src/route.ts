import type { Permission } from '@pergola/domain/permissions';

import type { Infer, Schema } from './schema';

/** An active member of the company: any, the owner, or one who holds the permission (or one of several). */
export type MemberAccess = 'member' | 'owner' | Permission | { anyOf: readonly Permission[] };

/** `public` needs no token; `user` needs a token but no company. */
type Access = 'public' | 'user' | MemberAccess;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Answers even when the company's subscription has expired. */
  isEntitlementExempt?: boolean;
  /** Takes an `Idempotency-Key` header, and answers a repeated key with the first response. */
  acceptsIdempotencyKey?: boolean;
  /** Takes one file, as the raw body or as the multipart field `file`. */
  maxUploadBytes?: number;
  /** Per client address and server process. */
  maxRequestsPerMinute?: number;
  params?: Schema<object>;
  query?: Schema<object>;
  body?: Schema<object>;
  /** Omitted for a 204 response. */
  response?: Schema<unknown> | 'file';
}

export interface FileContent {
  bytes: Uint8Array;
  contentType: string;
}

export function defineRoute<const Definition extends Route>(definition: Definition): Definition {
  return definition;
}

export type RouteInput<R extends Route> = (R extends { params: infer S } ? { params: Infer<S> } : unknown) &
  (R extends { query: infer S } ? { query: Infer<S> } : unknown) &
  (R extends { body: infer S } ? { body: Infer<S> } : unknown) &
  (R extends { maxUploadBytes: number } ? { file: Uint8Array } : unknown);

export type RouteOutput<R extends Route> = R extends { response: infer S }
  ? S extends 'file'
    ? FileContent
    : Infer<S>
  : undefined;

export function buildPath(route: Route, params: object = {}): string {
  const values = params as Record<string, string | number>;
  return route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(values[name])));
}

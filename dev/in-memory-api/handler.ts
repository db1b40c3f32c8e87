import type { Route, RouteInput, RouteOutput } from '@pergola/api';
import type { Member, Role, User } from '@pergola/domain/accounts';

import type { Tables } from './tables';

export interface CallContext {
  tables: Tables;
  user: User;
  member: Member;
  role: Role;
}

export interface Handler {
  route: Route;
  respond: (context: never) => unknown;
}

/** Checks `respond` against the route's input and output types. */
export function handle<R extends Route>(
  route: R,
  respond: (
    context: CallContext & RouteInput<R>,
  ) => R extends { response: unknown } ? RouteOutput<R> : unknown,
): Handler {
  return { route, respond };
}

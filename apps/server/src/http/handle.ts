import type { Readable } from 'node:stream';

import type { MemberAccess, Route, RouteInput, RouteOutput } from '@pergola/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { RawBuilder } from 'kysely';

import { runCompanyTransaction, type Transaction } from '../db/database';
import type { Services } from '../services';
import {
  assertSessionActive,
  authorizeMember,
  authorizeMemberAndRead,
  verifyAccessToken,
  type AuthorizedMember,
  type Session,
} from './guard';
import { runIdempotently } from './idempotency';
import { readInput } from './read-input';

export interface RequestContext {
  request: FastifyRequest;
  reply: FastifyReply;
  services: Services;
  now: Date;
}

/** What a use case needs: who acts, when, and a transaction that sees only their company. */
export interface MemberContext {
  services: Services;
  now: Date;
  member: AuthorizedMember;
  transaction: Transaction;
}

export interface LongRunningContext extends RequestContext {
  member: AuthorizedMember;
  runTransaction<Result>(callback: (context: MemberContext) => Promise<Result>): Promise<Result>;
}

export interface FileResponse {
  bytes: Uint8Array | Readable;
  contentType: string;
  /** When set, a browser saves the file under this name instead of showing it. */
  fileName?: string;
}

export interface RouteHandler {
  route: Route;
  run(context: RequestContext): Promise<unknown>;
}

type Implementation<R extends Route, Context> = (
  context: Context & RouteInput<R>,
) => R extends { response: infer Response }
  ? Promise<Response extends 'file' ? FileResponse : RouteOutput<R>>
  : Promise<void>;

/** A member's route. The guard and the implementation share one transaction, which a thrown error rolls back. */
export function handle<R extends Route & { access: MemberAccess }>(
  route: R,
  implementation: NoInfer<Implementation<R, RequestContext & MemberContext>>,
): RouteHandler {
  async function run(context: RequestContext): Promise<unknown> {
    const session = await verifyAccessToken(context.request, context.services);
    return context.services.database.transaction().execute(async (transaction) => {
      const member = await authorizeMember(transaction, { ...context, route, session });
      const memberContext = { ...context, member, transaction, ...(await readInput(route, context.request)) };
      return route.acceptsIdempotencyKey
        ? runIdempotently(memberContext, () => implementation(memberContext))
        : implementation(memberContext);
    });
  }
  if (route.maxUploadBytes !== undefined)
    throw new Error(`Upload route ${route.path} must use handleLongRunning`);
  return { route, run };
}

/** A member's route that returns one row, in one database round trip where `handle` takes four. */
export function handleRowRead<
  R extends Route & { access: MemberAccess; method: 'GET' },
  Row extends { id: string },
>(
  route: R,
  selectRow: (input: NoInfer<RouteInput<R>>) => RawBuilder<Row>,
  buildResponse: (row: Row, member: AuthorizedMember) => NoInfer<RouteOutput<R>>,
): RouteHandler {
  async function run({ request, services, now }: RequestContext): Promise<unknown> {
    const session = await verifyAccessToken(request, services);
    const rowQuery = selectRow(await readInput(route, request));
    const { row, member } = await authorizeMemberAndRead(
      services.database,
      { request, route, session, now },
      rowQuery,
    );
    return buildResponse(row, member);
  }
  return { route, run };
}

/** A member's route that uploads, renders or calls out, and so holds no connection between its transactions. */
export function handleLongRunning<R extends Route & { access: MemberAccess; acceptsIdempotencyKey?: false }>(
  route: R,
  implementation: NoInfer<Implementation<R, LongRunningContext>>,
): RouteHandler {
  async function run(context: RequestContext): Promise<unknown> {
    const { request, services, now } = context;
    const session = await verifyAccessToken(request, services);
    const member = await authorizeMember(services.database, { ...context, route, session });
    const runTransaction: LongRunningContext['runTransaction'] = (callback) =>
      runCompanyTransaction(services.database, member.companyId, (transaction) =>
        callback({ services, now, member, transaction }),
      );
    return implementation({ ...context, member, runTransaction, ...(await readInput(route, request)) });
  }
  return { route, run };
}

export function handleUser<R extends Route & { access: 'user' }>(
  route: R,
  implementation: NoInfer<Implementation<R, RequestContext & { session: Session }>>,
): RouteHandler {
  async function run(context: RequestContext): Promise<unknown> {
    const session = await verifyAccessToken(context.request, context.services);
    await assertSessionActive(context.services.database, session);
    return implementation({ ...context, session, ...(await readInput(route, context.request)) });
  }
  return { route, run };
}

export function handlePublic<R extends Route & { access: 'public' }>(
  route: R,
  implementation: NoInfer<Implementation<R, RequestContext>>,
): RouteHandler {
  return {
    route,
    run: async (context) => implementation({ ...context, ...(await readInput(route, context.request)) }),
  };
}

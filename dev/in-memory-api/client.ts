import {
  hasAccess,
  type ApiClient,
  type CallArguments,
  type CallOptions,
  type Route,
  type RouteOutput,
} from '@pergola/api';
import { isOwnerRole } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import { accountHandlers, signInUser } from './account-handlers';
import { billingHandlers } from './billing-handlers';
import { catalogHandlers } from './catalog-handlers';
import type { CallContext, Handler } from './handler';
import { projectHandlers } from './project-handlers';
import { quoteHandlers } from './quote-handlers';
import { getRow, type Tables } from './tables';
import { teamHandlers } from './team-handlers';

const HANDLERS = [
  ...accountHandlers,
  ...billingHandlers,
  ...catalogHandlers,
  ...projectHandlers,
  ...quoteHandlers,
  ...teamHandlers,
];

interface CallInput extends CallOptions {
  params?: object;
  query?: object;
  body?: object;
  file?: Uint8Array;
}

/** As over HTTP, the copy shares no object with `value` and has no undefined property. */
function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function authorizeCall(
  tables: Tables,
  userId: string | null,
  route: Route,
  { scope }: CallOptions,
): CallContext {
  if (userId === null || (scope && scope.userId !== userId)) throw new ProblemError('unauthenticated');
  const member = tables.members.find((row) => row.userId === userId && row.status === 'active');
  if (member === undefined) throw new ProblemError('no-membership');
  const role = getRow(tables.roles, member.roleId);

  if (route.access !== 'public' && route.access !== 'user') {
    if (!tables.entitlement?.active && !route.isEntitlementExempt)
      throw new ProblemError('subscription-required');
    const caller = { permissions: role.permissions, isOwner: isOwnerRole(role) };
    if (!hasAccess(caller, route.access)) throw new ProblemError('not-permitted');
  }
  return { tables, user: getRow(tables.users, userId), member, role };
}

function validateInput(route: Route, input: CallInput): void {
  for (const part of ['params', 'query', 'body'] as const) {
    const error = route[part]?.validate(input[part], { convert: false }).error;
    if (error) throw new ProblemError('invalid-request', { reason: error.message });
  }
}

function runIdempotently(tables: Tables, key: string, request: string, write: () => unknown): unknown {
  const entry = tables.idempotencyKeys.get(key) ?? { request, response: copyAsJson(write()) };
  if (entry.request !== request) throw new ProblemError('idempotency-key-reused');
  tables.idempotencyKeys.set(key, entry);
  return entry.response;
}

/** An `ApiClient` that needs no server. `extraHandlers` answer further routes, or replace built-in handlers. */
export function createInMemoryClient(tables: Tables, extraHandlers: Handler[] = []): ApiClient {
  const handlers = [...extraHandlers, ...HANDLERS];
  let userId: string | null = null;

  function dispatchCall({ method, path }: Route, { file, ...input }: CallInput): unknown {
    // A call from the outbox carries a stored copy of its route, without the schemas.
    const handler = handlers.find(({ route }) => route.method === method && route.path === path);
    if (handler === undefined) throw new Error(`No in-memory handler for ${method} ${path}`);
    const { route } = handler;
    const context = authorizeCall(tables, userId, route, input);
    validateInput(route, input);

    const runHandler = (): unknown => handler.respond({ ...context, ...copyAsJson(input), file } as never);
    if (!route.acceptsIdempotencyKey || input.idempotencyKey === undefined) return runHandler();
    const request = JSON.stringify([userId, method, path, input.params, input.body]);
    return runIdempotently(tables, input.idempotencyKey, request, runHandler);
  }

  return {
    async signIn(credentials) {
      userId = signInUser(tables, credentials).id;
    },

    async signOut() {
      userId = null;
    },

    async call<R extends Route>(route: R, ...[input = {}]: CallArguments<R>): Promise<RouteOutput<R>> {
      const output = dispatchCall(route, input);
      return (route.response === 'file' ? output : copyAsJson(output)) as RouteOutput<R>;
    },
  };
}

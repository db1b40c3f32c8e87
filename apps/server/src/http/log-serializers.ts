import type { FastifyRequest } from 'fastify';

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** A message from PostgreSQL, SMTP or a parser can quote customer data, so only the code and stack frames are kept. */
function serializeError(error: Error & { code?: unknown }): LoggedError {
  const frames = String(error.stack)
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message: String(error.code ?? ''),
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** An address can hold a link's token or a search for a customer, so the route's pattern is logged instead. */
function serializeRequest(request: FastifyRequest): { method: string; url: string | undefined } {
  return { method: request.method, url: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };

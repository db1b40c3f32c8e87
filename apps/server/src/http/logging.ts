import type { FastifyReply, FastifyRequest } from 'fastify';

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** A message from PostgreSQL, SMTP or a parser can quote customer data, so only the code and stack frames are kept. */
export function serializeError(error: Error & { code?: unknown }): LoggedError {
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
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request;
  request.log.info(
    { method, url: routeOptions.url, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'request',
  );
}

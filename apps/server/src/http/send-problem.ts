import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';

import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { DATA_EXCEPTION_CLASS, UNIQUE_VIOLATION } from '../db/error-codes';

const HTTP_PARSE_ERROR_PREFIX = 'HPE_';
const PROBLEM_CONTENT_TYPE = 'application/problem+json';
const BYTES_PER_MB = 1024 * 1024;

function convertToProblem(error: unknown, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof pg.DatabaseError) {
    if (error.code === UNIQUE_VIOLATION) return new ProblemError('already-exists');
    if (error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
      return new ProblemError('invalid-request', {
        reason: `A value cannot be stored (SQLSTATE ${error.code})`,
      });
    }
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413)
    return new ProblemError('too-large', {
      limitMb: Math.round(request.routeOptions.bodyLimit / BYTES_PER_MB),
    });
  if (statusCode === 429) return new ProblemError('too-many-requests');
  return statusCode < 500
    ? new ProblemError('invalid-request', { reason: message })
    : new ProblemError('internal-error');
}

function serializeProblem(problem: ProblemError): string {
  const { status, code, details } = problem;
  return JSON.stringify({
    type: `urn:pergola:problem:${code}`,
    title: getErrorMessage(problem, 'en'),
    status,
    code,
    details,
  });
}

/** Logs a server error, and sets the reply's status. A routing error runs no hook, so it also sets the request id. */
export function prepareProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): ProblemError {
  const problem = convertToProblem(error, request);
  if (problem.status >= 500) request.log.error({ err: error }, 'request failed');
  reply.status(problem.status).header('x-request-id', request.id);
  return problem;
}

/** Answers any error as an RFC 9457 problem. */
export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const problem = prepareProblem(error, request, reply);
  return reply.type(PROBLEM_CONTENT_TYPE).send(serializeProblem(problem));
}

/** Answers a request that Node cannot parse. After a timeout it only closes `socket`, so that the client retries. */
export function sendConnectionProblem(error: ConnectionError, socket: Socket): void {
  if (socket.writable && error.code?.startsWith(HTTP_PARSE_ERROR_PREFIX)) {
    const body = serializeProblem(new ProblemError('invalid-request', { reason: error.message }));
    const headerLines = [
      'HTTP/1.1 400 Bad Request',
      'connection: close',
      `content-length: ${Buffer.byteLength(body)}`,
      `content-type: ${PROBLEM_CONTENT_TYPE}`,
      `x-request-id: ${randomUUID()}`,
    ];
    socket.write([...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}

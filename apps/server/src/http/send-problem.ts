import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';
const BYTES_PER_MB = 1024 * 1024;

function convertToProblem(error: unknown, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof pg.DatabaseError) {
    if (error.code === UNIQUE_VIOLATION) return new ProblemError('already-exists');
    if (error.code === FOREIGN_KEY_VIOLATION) return new ProblemError('not-found');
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

/** Answers any error as an RFC 9457 problem. */
export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const problem = convertToProblem(error, request);
  const { status, code, details } = problem;
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  return reply
    .status(status)
    .type('application/problem+json')
    .send({
      type: `urn:pergola:problem:${code}`,
      title: getErrorMessage(problem, 'en'),
      status,
      code,
      details,
    });
}

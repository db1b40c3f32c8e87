import type { Route, RouteInput, Schema } from '@pergola/api';
import { ProblemError } from '@pergola/domain/problems';
import type { FastifyRequest } from 'fastify';

const MAX_NESTING_DEPTH = 16;

// PostgreSQL can store neither NUL nor a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function assertStorable(value: unknown, depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ProblemError('invalid-request', { reason: `Nesting exceeds ${MAX_NESTING_DEPTH} levels` });
  }
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new ProblemError('invalid-request', { reason: 'A string contains NUL or a lone surrogate' });
  }
  if (typeof value === 'object' && value !== null) {
    for (const child of Object.values(value)) assertStorable(child, depth + 1);
  }
}

function validateValue(schema: Schema<object> | undefined, value: unknown, convert: boolean): unknown {
  if (schema === undefined) return undefined;
  assertStorable(value, 0);
  const result = schema.validate(value, { convert });
  if (result.error === undefined) return result.value;
  throw new ProblemError('invalid-request', {
    reason: result.error.message,
    field: result.error.details[0]?.path.join('.'),
  });
}

function readBody(request: FastifyRequest): unknown {
  // joi would take a Buffer for an object, and an unread multipart body for an omitted one.
  if (Buffer.isBuffer(request.body) || request.isMultipart()) {
    throw new ProblemError('invalid-request', { reason: 'The body must be JSON' });
  }
  return request.body ?? {};
}

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (Buffer.isBuffer(request.body)) return request.body;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    if (part?.fieldname !== 'file') throw new Error('The multipart field "file" is missing');
    return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw error;
    throw new ProblemError('invalid-request', { reason: (error as Error).message });
  }
}

export async function readInput<R extends Route>(
  route: R,
  request: FastifyRequest,
): Promise<RouteInput<R> & object> {
  return {
    params: validateValue(route.params, request.params, true),
    query: validateValue(route.query, request.query, true),
    body: route.body && validateValue(route.body, readBody(request), false),
    file: route.maxUploadBytes === undefined ? undefined : await readUpload(request, route.maxUploadBytes),
  } as unknown as RouteInput<R> & object;
}

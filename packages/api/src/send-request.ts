import { isProblemCode, ProblemError } from '@pergola/domain/problems';

import type { CallOptions } from './api-client';
import { buildPath, type Route } from './route';
import { fetchText, transferBytes, type HttpRequest, type HttpResponse } from './transport';

/** A request counts as offline after this long; a file transfer, after this long without progress. */
export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestInput extends CallOptions {
  params?: object;
  query?: object;
  body?: object;
  file?: Uint8Array;
  accessToken?: string;
}

function toStringRecord(values: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([key, value]) => [key, String(value)]),
  );
}

function buildRequest(baseUrl: string, route: Route, input: RequestInput, signal: AbortSignal): HttpRequest {
  const query = new URLSearchParams(toStringRecord(input.query ?? {})).toString();
  return {
    method: route.method,
    url: baseUrl + buildPath(route, input.params) + (query && `?${query}`),
    headers: toStringRecord({
      Authorization: input.accessToken && `Bearer ${input.accessToken}`,
      'Content-Type': input.file ? 'application/octet-stream' : input.body && 'application/json',
      'Idempotency-Key': input.idempotencyKey,
      'X-Company-Id': input.scope?.companyId,
      'X-User-Id': input.scope?.userId,
    }),
    // The copy matters: `input.file` can be a view of a larger buffer.
    body: input.file ? new Uint8Array(input.file).buffer : JSON.stringify(input.body),
    signal,
  };
}

async function fetchResponse(baseUrl: string, route: Route, input: RequestInput): Promise<HttpResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  const request = buildRequest(baseUrl, route, input, controller.signal);
  const isFileTransfer = input.file !== undefined || route.response === 'file';
  restartTimeout();
  try {
    return await (isFileTransfer ? transferBytes(request, restartTimeout) : fetchText(request));
  } catch (cause) {
    throw new ProblemError('offline', {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson({ body }: HttpResponse): unknown {
  return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
}

function readProblem(response: HttpResponse): ProblemError {
  const problem = parseJson(response) as { code: unknown; details?: Record<string, unknown> };
  if (isProblemCode(problem.code)) return new ProblemError(problem.code, problem.details);
  // A newer server can send a code that this build does not know.
  return new ProblemError(response.status < 500 ? 'invalid-request' : 'internal-error');
}

export async function sendRequest(baseUrl: string, route: Route, input: RequestInput): Promise<unknown> {
  const response = await fetchResponse(baseUrl, route, input);
  // A captive portal or a gateway also answers, but without the server's request id.
  if (!response.hasRequestId) throw new ProblemError('offline');

  const { status, contentType, body } = response;
  if (contentType.startsWith('application/problem+json')) throw readProblem(response);
  if (status >= 300) throw new ProblemError('offline');
  if (route.response === 'file') return { bytes: body, contentType };
  return route.response === undefined ? undefined : parseJson(response);
}

import { isProblemCode, ProblemError } from '@pergola/domain/problems';
import axios, { type AxiosResponse } from 'axios';

import type { CallOptions } from './api-client';
import { buildPath, type Route } from './route';

/** A request counts as offline after this long; a file transfer, after this long without progress. */
export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestInput extends CallOptions {
  params?: object;
  query?: object;
  body?: object;
  file?: Uint8Array;
  accessToken?: string;
}

async function fetchResponse(baseUrl: string, route: Route, input: RequestInput): Promise<AxiosResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await axios.request({
      method: route.method,
      url: baseUrl + buildPath(route, input.params),
      params: input.query,
      // The copy matters: axios sends a typed array's whole underlying buffer.
      data: input.file ? new Uint8Array(input.file).buffer : input.body,
      headers: {
        Authorization: input.accessToken && `Bearer ${input.accessToken}`,
        'Content-Type': input.file ? 'application/octet-stream' : input.body ? 'application/json' : false,
        'Idempotency-Key': input.idempotencyKey,
        'X-Company-Id': input.scope?.companyId,
        'X-User-Id': input.scope?.userId,
      },
      responseType: route.response === 'file' ? 'arraybuffer' : 'json',
      onUploadProgress: input.file ? restartTimeout : undefined,
      onDownloadProgress: route.response === 'file' ? restartTimeout : undefined,
      signal: controller.signal,
      validateStatus: null,
      withCredentials: true,
    });
  } catch (cause) {
    throw new ProblemError('offline', {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function readProblem(route: Route, response: AxiosResponse): ProblemError {
  const problem: { code: unknown; details?: Record<string, unknown> } =
    route.response === 'file' ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
  if (isProblemCode(problem.code)) return new ProblemError(problem.code, problem.details);
  // A newer server can send a code that this build does not know.
  return new ProblemError(response.status < 500 ? 'invalid-request' : 'internal-error');
}

export async function sendRequest(baseUrl: string, route: Route, input: RequestInput): Promise<unknown> {
  const response = await fetchResponse(baseUrl, route, input);
  // A captive portal or a gateway also answers, but without the server's request id.
  if (response.headers['x-request-id'] === undefined) throw new ProblemError('offline');

  const contentType = String(response.headers['content-type']);
  if (contentType.startsWith('application/problem+json')) throw readProblem(route, response);
  if (response.status >= 300) throw new ProblemError('offline');
  if (route.response === 'file') return { bytes: new Uint8Array(response.data), contentType };
  return route.response === undefined ? undefined : response.data;
}

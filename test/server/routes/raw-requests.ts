import { once } from 'node:events';
import { request } from 'node:http';
import { stringify } from 'node:querystring';
import { buffer } from 'node:stream/consumers';

import { buildPath } from '@pergola/api';
import { strFromU8, unzipSync } from 'fflate';

import { readPdf } from '../../support/read-pdf';

let requestCount = 0;

/** Each request appears to come from its own client, so that no rate limit hides a route's own answer. */
function createClientAddress() {
  requestCount++;
  return `198.18.${Math.floor(requestCount / 256)}.${requestCount % 256}`;
}

/** Sends what the typed client cannot: `path`, `rawBody` and `headers` replace those that `route` implies. */
export async function sendRawRequest(
  serverUrl,
  route,
  { params, query, body, file, path, rawBody, headers },
) {
  const payload = rawBody ?? file ?? JSON.stringify(body);
  const contentHeaders = payload !== undefined && {
    'content-type': file === undefined ? 'application/json' : 'application/octet-stream',
    'content-length': Buffer.byteLength(payload),
  };
  const outgoing = request(serverUrl, {
    method: route.method,
    path: path ?? `${buildPath(route, params)}?${stringify(query)}`,
    headers: { 'x-forwarded-for': createClientAddress(), ...contentHeaders, ...headers },
  });
  const [response] = await once(outgoing.end(payload), 'response');
  return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}

/** All the text in a response, including that of a PDF, a workbook or an archive. */
export async function readResponseText({ bytes }) {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === '%PDF') return (await readPdf(bytes)).map((page) => page.text).join('\n');
  if (signature === 'PK\x03\x04')
    return Object.values(unzipSync(bytes))
      .map((entry) => strFromU8(entry))
      .join('\n');
  return bytes.toString();
}

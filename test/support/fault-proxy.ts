import { once } from 'node:events';
import {
  createServer,
  request as sendHttpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** `duplicate` delivers the request twice at once, and `late-duplicate` again before a later request. */
export type Fault = 'none' | 'drop-request' | 'drop-response' | 'duplicate' | 'late-duplicate';

export interface ProxiedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

interface Exchange {
  request: ProxiedRequest;
  response: { status: number; headers: IncomingHttpHeaders; body: Buffer };
}

const LATE_DUPLICATE_BACKLOG = 2;

/** An HTTP proxy on a loopback port, which stands for the unreliable network between a device and the server. */
export async function startFaultProxy(serverUrl: string) {
  const exchanges: Exchange[] = [];
  const lateRequests: ProxiedRequest[] = [];
  let chooseFault: (request: ProxiedRequest) => Fault | Promise<Fault> = () => 'none';

  async function forwardRequest(request: ProxiedRequest) {
    const outgoing = sendHttpRequest(serverUrl, request).end(request.body);
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    const response = {
      status: incoming.statusCode!,
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    exchanges.push({ request, response });
    return response;
  }

  async function fetchResponse(incoming: IncomingMessage) {
    const request = {
      method: incoming.method!,
      path: incoming.url!,
      // Tests read the recorded responses as text.
      headers: { ...incoming.headers, 'accept-encoding': 'identity' },
      body: await buffer(incoming),
    };
    const fault = await chooseFault(request);
    if (fault === 'drop-request') return null;
    if (fault === 'late-duplicate') lateRequests.push(request);
    if (lateRequests.length > LATE_DUPLICATE_BACKLOG) await forwardRequest(lateRequests.shift()!);
    const [response] = await Promise.all([
      forwardRequest(request),
      fault === 'duplicate' && forwardRequest(request),
    ]);
    return fault === 'drop-response' ? null : response;
  }

  const proxy = createServer(async (incoming, outgoing) => {
    const response = await fetchResponse(incoming).catch(() => null);
    if (response === null) outgoing.destroy();
    else outgoing.writeHead(response.status, response.headers).end(response.body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every request that reached the server, with the server's response. */
    exchanges,
    setFault(fault: Fault | typeof chooseFault) {
      chooseFault = typeof fault === 'string' ? () => fault : fault;
    },
    close() {
      proxy.close().closeAllConnections();
    },
  };
}

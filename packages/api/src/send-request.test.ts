import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios, { type AxiosProgressEvent } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { operationsRoutes } from './routes/operations';
import { sendRequest } from './send-request';

const route = operationsRoutes.getHealth;
let server: Server;
let baseUrl: string;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  server.close().closeAllConnections();
});

test('a request that is unanswered for 10 s counts as offline', async () => {
  const response = sendRequest(baseUrl, route, {});
  await once(server, 'request');
  vi.advanceTimersByTime(10_000);
  await expect(response).rejects.toMatchObject({ code: 'offline' });
});

test('an upload is aborted only after 10 s without progress', async () => {
  const request = vi.spyOn(axios, 'request').mockReturnValue(new Promise(() => undefined));
  void sendRequest(baseUrl, route, { file: new Uint8Array(1) });
  await vi.dynamicImportSettled();
  const { onUploadProgress, signal } = request.mock.calls[0]![0];

  vi.advanceTimersByTime(9000);
  onUploadProgress!({} as AxiosProgressEvent);
  vi.advanceTimersByTime(9000);
  expect(signal!.aborted).toBe(false);
  vi.advanceTimersByTime(1000);
  expect(signal!.aborted).toBe(true);
});

test.for([200, 403, 502])(
  'a %i page from a captive portal or a gateway counts as offline',
  async (status) => {
    server.on('request', (_request, response) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end('<p>Sign in to Wi-Fi</p>'),
    );
    await expect(sendRequest(baseUrl, route, {})).rejects.toMatchObject({ code: 'offline' });
  },
);

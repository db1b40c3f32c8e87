import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPdfRenderer } from '@pergola/server/pdf/pdf-renderer';
import puppeteer from 'puppeteer-core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { readPdf } from '../../support/read-pdf';

const launchSpy = vi.spyOn(puppeteer, 'launch');
const renderer = createPdfRenderer({ concurrency: 2, maxQueueLength: 2 });

afterAll(async () => {
  await renderer.close();
  launchSpy.mockRestore();
});

async function printText(body) {
  const [page] = await readPdf(await renderer.render(`<html><head></head><body>${body}</body></html>`));
  return page.text;
}

test('documents printed at the same time keep their own contents', async () => {
  const bodies = ['first', 'second', 'third', 'fourth'];
  expect(await Promise.all(bodies.map(printText))).toEqual(bodies);
});

test('a document beyond the queue limit is refused', async () => {
  const results = await Promise.allSettled(['1', '2', '3', '4', '5'].map(printText));
  expect(results.map((result) => result.value ?? result.reason.code)).toEqual([
    '1',
    '2',
    '3',
    '4',
    'printer-busy',
  ]);
});

test('scripts do not run', async () => {
  expect(await printText('static<script>document.body.textContent = "scripted"</script>')).toBe('static');
});

test('a document cannot reach the network', async () => {
  const handleRequest = vi.fn((_request, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  await printText(`<img src="${url}/logo.png"><link rel="stylesheet" href="${url}/style.css">`);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('printing continues after Chromium is killed', async () => {
  await printText('before');
  const browser = await launchSpy.mock.results.at(-1).value;

  browser.process().kill('SIGKILL');

  expect(await printText('after')).toBe('after');
});

test('a document that exceeds the timeout is rejected', async () => {
  const limitedRenderer = createPdfRenderer({ timeoutMs: 1 });
  onTestFinished(() => limitedRenderer.close());
  await expect(limitedRenderer.render('<p>slow</p>')).rejects.toThrow('timed out');
});

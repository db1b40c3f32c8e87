import { expect, onTestFinished, vi } from 'vitest';

import { createTestProject } from '../../support/projects';
import { createSentQuote } from '../../support/quotes';
import { test } from '../../support/server-test';

test("a large pergola's PDF, picture and scene are drawn on a worker thread", async ({ server, company }) => {
  const api = await company.signIn('sales');
  const design = { widthMm: 6000, depthMm: 5000, postCount: 3, slatGapMm: 0 };
  const { linkUrl, number } = await createSentQuote(api, (await createTestProject(api, { design })).id);
  const run = vi.spyOn(server.services.workerPool, 'run');
  onTestFinished(() => run.mockRestore());

  const prefixes = [];
  for (const path of ['pdf', 'designs/0/drawings/picture', 'designs/0/scene']) {
    prefixes.push((await (await fetch(`${linkUrl}/${number}/${path}`)).text()).slice(0, 4));
  }

  expect(prefixes).toEqual(['%PDF', '<svg', expect.stringMatching(/^\{"[a-z]/)]);
  expect(run).toHaveBeenCalledTimes(3);
});

test('a full queue refuses the next task', async ({ server }) => {
  const input = { itemsJson: '[]', includesCosts: false, format: 'csv', language: 'en' };
  const results = await Promise.allSettled(
    Array.from({ length: 70 }, () => server.services.workerPool.run('writePriceListFile', input)),
  );
  expect([results[0].status, results.at(-1).reason?.code]).toEqual(['fulfilled', 'too-many-requests']);
});

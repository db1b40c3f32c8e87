import { expect, test } from '@playwright/test';

import { bundleSeededResults, EXPECTED_DIGEST } from '../support/bundle-seeded-results';

declare const seededResults: { writeSeededResults: (writeLine: (json: string) => void) => void };

test('1,000 seeded designs give the same bytes in Chromium as in Node', async ({ page }) => {
  // crypto.subtle needs a secure origin. The route answers without a server.
  await page.route('http://localhost/', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: bundleSeededResults() });

  const digest = await page.evaluate(async () => {
    const lines: string[] = [];
    seededResults.writeSeededResults((json) => lines.push(`${json}\n`));
    return [
      ...new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(lines.join('')))),
    ];
  });

  expect(Buffer.from(digest).toString('hex')).toBe(EXPECTED_DIGEST);
});

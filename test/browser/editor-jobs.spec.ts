import { readFile } from 'node:fs/promises';

import type { Part } from '@pergola/engine';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser-test';
import { fillFields, getButton, getField, getRadio } from '../support/editor';
import { getQuote, listProjectQuotes } from '../support/quotes';
import { readPdf } from '../support/read-pdf';

/** Piece counts by role and cut length. */
type PartList = Record<string, Record<number, number>>;

interface Job {
  name: string;
  enterDesign(page: Page): Promise<void>;
  /** Only the listed roles are compared. */
  expectedParts: PartList;
  expectedPdfText: string;
}

// Worked out from the starter series: 40 mm beams, bays of at most 1200, 70 mm slats at a pitch of 90,
// posts 10 short of the height, and 850 a m² plus 18% VAT.
const JOBS: Job[] = [
  {
    name: 'a balcony between three walls',
    async enterDesign(page) {
      await fillFields(page, { Width: '4.2m', Depth: '250cm' });
      await page.getByRole('checkbox', { name: 'Left' }).click();
      await page.getByRole('checkbox', { name: 'Right' }).click();
    },
    // Four bays of (4200 − 5 × 40) / 4 = 1000, with floor(2420 / 90) = 26 slats each.
    expectedParts: {
      post: {},
      'wall-beam': { 4200: 1, 2500: 2 },
      'front-beam': { 4200: 1 },
      divider: { 2420: 3 },
      angle: { 2405: 8 },
      slat: { 990: 104 },
    },
    expectedPdfText: '10,531.50',
  },
  {
    name: '9 × 4 m on a wall with 6 m bars',
    async enterDesign(page) {
      await fillFields(page, { Width: '9,000', Depth: '4000' });
      await getButton(page, 'Add joints and a post').click();
    },
    // Eight bays of (9000 − 9 × 40) / 8 = 1080, with floor(3920 / 90) = 43 slats each.
    expectedParts: {
      post: { 2490: 3 },
      'wall-beam': { 4500: 2 },
      'front-beam': { 4500: 2 },
      'side-beam': { 4000: 2 },
      divider: { 3920: 7 },
      angle: { 3905: 16 },
      slat: { 1070: 344 },
    },
    expectedPdfText: '36,108.00',
  },
  {
    name: 'a trapezoid',
    async enterDesign(page) {
      await getRadio(page, 'Trapezoid').click();
      await fillFields(page, { Width: '6000', 'Left depth': '3000', 'Right depth': '4000' });
      await getButton(page, /^Use 6500 mm bars/).click();
    },
    // The front is √(6000² + 1000²).
    expectedParts: {
      post: { 2490: 2 },
      'wall-beam': { 6000: 1 },
      'front-beam': { 6083: 1 },
      'side-beam': { 3000: 1, 4000: 1 },
    },
    expectedPdfText: '21,063.00',
  },
  {
    name: 'an L',
    async enterDesign(page) {
      await getRadio(page, 'L shape').click();
      await fillFields(page, { Width: '6000', Depth: '4000', 'Notch width': '2400', 'Notch depth': '1500' });
    },
    // 24 − 3.6 = 20.4 m².
    expectedParts: {
      post: { 2490: 4 },
      'wall-beam': { 6000: 1 },
      // The two beams at the inside corner have their long points on the inner face, 40 further on.
      'front-beam': { 3600: 1, 2440: 1 },
      'side-beam': { 4000: 1, 2500: 1, 1540: 1 },
    },
    expectedPdfText: '20,461.20',
  },
  {
    name: 'a freestanding louver roof with LED',
    async enterDesign(page) {
      await getRadio(page, 'Louvers').click();
      await getRadio(page, 'Freestanding').click();
      await getButton(page, /^Extras/).click();
      await getRadio(page, 'Around the frame').click();
      await fillFields(page, { Width: '8 מ׳', Depth: '500 ס״מ' });
      await getButton(page, 'Add joints and 2 posts').click();
    },
    // Two modules between three 60 mm beams: (8000 − 180) / 2 − 40, and 25 blades each at a pitch of 200.
    expectedParts: { post: { 2490: 6 }, 'side-beam': { 5000: 2 }, blade: { 3870: 50 }, slat: {} },
    expectedPdfText: 'LED lighting',
  },
  {
    name: 'slats under sheet with a gutter',
    async enterDesign(page) {
      await page.getByRole('switch', { name: 'Sheet over slats' }).click();
      await getButton(page, /^Extras/).click();
      await page.getByRole('switch', { name: 'Gutter' }).click();
    },
    // Sheets cover 1000 each, and overhang by 150.
    expectedParts: { slat: { 940: 128 }, sheet: { 3150: 4 }, gutter: { 4000: 1 } },
    expectedPdfText: 'Gutter',
  },
];

function countPieces(parts: Part[], roles: string[]) {
  const partList: PartList = Object.fromEntries(roles.map((role) => [role, {}]));
  for (const { role, lengthMm, count } of parts) {
    const counts = partList[role];
    if (counts) counts[lengthMm] = (counts[lengthMm] ?? 0) + count;
  }
  return partList;
}

/** Without a share sheet, Share downloads the PDF. */
async function shareQuote(page: Page) {
  await getButton(page, 'Quote').click();
  await getButton(page, 'Generate').click();
  const pendingDownload = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Share').click();
  const pages = await readPdf(await readFile(await (await pendingDownload).path()));
  return pages.map(({ text }) => text).join('\n');
}

for (const job of JOBS) {
  test(`${job.name} goes from an empty project to a PDF`, async ({ page, company, signIn }) => {
    await signIn('sales', '/app/projects/new');
    await fillFields(page, { 'Project name': job.name, 'Customer name': 'Dana Cohen' });
    await getButton(page, 'Create project').click();

    await job.enterDesign(page);
    const projectId = page.url().split('/').at(-1)!;
    const pdfText = await shareQuote(page);

    const api = await company.signIn('sales');
    const [summary] = await listProjectQuotes(api, projectId);
    const { parts } = (await getQuote(api, summary!.id)).copy!.content.assemblies[0]!;
    expect(countPieces(parts, Object.keys(job.expectedParts))).toEqual(job.expectedParts);
    expect(pdfText).toContain(job.expectedPdfText);
  });
}

test('a measured pergola goes from + to Share in at most 8 taps', async ({ page, signIn }) => {
  await signIn('sales');
  await page.evaluate("window.tapCount = 0; addEventListener('pointerdown', () => window.tapCount++, true)");

  await getButton(page, 'New project').click();
  await expect(getField(page, 'Project name')).toBeFocused();
  await page.keyboard.type('Garden\nDana Cohen');
  await getButton(page, 'Create project').click();
  await getButton(page, 'Width 4000').click();
  await expect(getField(page, 'Width')).toHaveJSProperty('selectionEnd', 4);
  await page.keyboard.type('5m');
  await getField(page, 'Depth').click();
  await getField(page, 'Depth').fill('4m');

  // 20 m² at 850, plus VAT.
  expect(await shareQuote(page)).toContain('20,060.00');
  expect(await page.evaluate<number>('window.tapCount')).toBeLessThanOrEqual(8);
});

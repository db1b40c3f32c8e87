import { catalogRoutes } from '@pergola/api/routes/catalog';
import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { calculateProject, overrideLine } from '@pergola/engine';
import { expect } from 'vitest';

import { updateItem } from '../../support/catalog';
import { createTwoOptions, fetchCustomerPage, getLinkParams } from '../../support/customer-links';
import { createTestProject, updateProject } from '../../support/projects';
import { createNumberedQuote, createSentQuote } from '../../support/quotes';
import { test } from './link-test';

const FILE_PATHS = ['pdf', 'designs/0/scene', 'designs/0/drawings/plan', 'designs/0/models/pergola.glb'];

/** Its beam has a cost of 41.37, and a price overridden to 777.13. */
async function createQuoteWithOverride(api, layout) {
  await updateItem(api, 'BM-120', { unitCost: '41.37', unitPrice: '63.91' });
  const project = await createTestProject(api);
  const { lines } = calculateProject(project, await api.call(catalogRoutes.getPriceList));
  const beamLine = lines.find((line) => line.itemCode === 'BM-120')!;
  await updateProject(api, project.id, {
    adjustments: overrideLine(project.adjustments, beamLine, { unitPrice: '777.13' }),
  });
  return createSentQuote(api, project.id, { layout, language: 'en' });
}

async function expectUnreachable(customer, quote, otherQuote) {
  expect((await fetchCustomerPage(quote)).html).not.toContain(`Quote ${otherQuote.number}`);
  expect((await fetchCustomerPage(quote, otherQuote)).html).toContain('This option is no longer available');
  const download = customer.call(customerLinkRoutes.getCustomerPdf, {
    params: getLinkParams(quote, otherQuote),
  });
  await expect(download).rejects.toThrow('quote-link-inactive');
}

function fetchFileStatuses({ linkUrl, number }) {
  return Promise.all(FILE_PATHS.map(async (path) => (await fetch(`${linkUrl}/${number}/${path}`)).status));
}

test('a summary shows no item, unit price or cost', async ({ api }) => {
  const { html } = await fetchCustomerPage(await createQuoteWithOverride(api, 'summary'));
  expect(html).toContain('Total with VAT');
  expect(html).not.toMatch(/BM-120|777\.13|63\.91|41\.37/);
});

test('an itemised quote shows an overridden price, but neither the list price nor the cost', async ({
  api,
}) => {
  const { html } = await fetchCustomerPage(await createQuoteWithOverride(api, 'itemised'));
  expect(html).toContain('₪777.13');
  expect(html).not.toMatch(/63\.91|41\.37|overrid/i);
});

test('the scene names no catalog code', async ({ quote }) => {
  const scene = await (await fetch(`${quote.linkUrl}/1/designs/0/scene`)).json();
  const codes = scene.meshes.flatMap((mesh) => mesh.rows.map((row) => row.code));
  expect(new Set(codes)).toEqual(new Set([null]));
});

test("a link does not reach the project's unsent quote", async ({ api, customer, quote }) => {
  await expectUnreachable(customer, quote, await createNumberedQuote(api, quote.projectId));
});

test("a link does not reach another project's quote", async ({ api, customer, quote }) => {
  const otherQuote = await createSentQuote(api, (await createTestProject(api)).id, { language: 'en' });
  await expectUnreachable(customer, quote, otherQuote);
});

test("a link does not reach the same project's quote to another customer", async ({
  api,
  customer,
  quote,
}) => {
  await updateProject(api, quote.projectId, { customerName: 'Noa Levi' });
  await expectUnreachable(customer, quote, await createSentQuote(api, quote.projectId, { mode: 'option' }));
});

test('a corrected name with the same phone is the same customer', async ({ api }) => {
  const project = await createTestProject(api, { customerName: 'Dana Choen', customerPhone: '050-555-0100' });
  const quote = await createSentQuote(api, project.id, { language: 'en' });
  await updateProject(api, project.id, { customerName: 'Dana Cohen' });
  await createSentQuote(api, project.id, { mode: 'option' });
  expect((await fetchCustomerPage(quote)).html).toContain('View Quote 2');
});

test('a link does not reach an option whose own link is revoked', async ({ api, customer }) => {
  const { first, second } = await createTwoOptions(api);
  await api.call(quoteRoutes.revokeQuoteLink, { params: { id: second.id } });
  await expectUnreachable(customer, first, second);
});

test("an option's page does not contain that option's token", async ({ api }) => {
  const { first, second } = await createTwoOptions(api);
  const { html } = await fetchCustomerPage(first, second);
  expect(html).toContain('<title>Quote 2');
  expect(html).not.toContain(getLinkParams(second).token);
});

test('a revoked link serves no file', async ({ api, quote }) => {
  await api.call(quoteRoutes.revokeQuoteLink, { params: { id: quote.id } });
  expect(await fetchFileStatuses(quote)).toEqual([404, 404, 404, 404]);
});

test('a replaced quote serves no file', async ({ api, quote }) => {
  await createSentQuote(api, quote.projectId);
  expect(await fetchFileStatuses(quote)).toEqual([409, 409, 409, 409]);
});

test('the page is not indexed or cached, and sends no referrer', async ({ quote }) => {
  expect(Object.fromEntries((await fetch(quote.linkUrl)).headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
  });
});

test("a link preview gets no price and no customer's name", async ({ quote }) => {
  const [head] = (await fetchCustomerPage(quote)).html.split('</head>');
  expect(head).toContain('content="Quote 1 · Test Pergolas"');
  expect(head).not.toMatch(/₪|Dana/);
});

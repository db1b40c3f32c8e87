import type { ApiClient, RouteInput } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import {
  addLedgerEntry,
  createNumberedQuote,
  createOrder,
  createProjectWithSubtotal,
  createSentQuote,
  getQuote,
} from '../../support/quotes';
import { test } from '../../support/server-test';

/** An order of 11800.00 with VAT. */
async function createTestOrder(api: ApiClient) {
  return createOrder(api, (await createProjectWithSubtotal(api, '10000')).id);
}

async function listQuoteIds(api: ApiClient, query: RouteInput<typeof quoteRoutes.listQuotes>['query']) {
  return (await api.call(quoteRoutes.listQuotes, { query })).items.map((quote) => quote.id);
}

test('a job shows what was agreed, invoiced, received and is owed', async ({ company }) => {
  const { id } = await createTestOrder(await company.signIn('sales'));
  const api = await company.signIn('bookkeeper');

  await addLedgerEntry(api, id, { kind: 'invoice', amount: '5900', allocationNumber: '123456789' });
  await addLedgerEntry(api, id, { kind: 'invoice', amount: '4720' });
  await addLedgerEntry(api, id, { kind: 'payment', amount: '6000' });
  await addLedgerEntry(api, id, { kind: 'refund', amount: '100' });

  expect(await getQuote(api, id)).toMatchObject({
    status: 'invoiced',
    balance: { agreed: '11800.00', invoiced: '10620.00', received: '5900.00', owed: '5900.00' },
  });
});

test('removing the only invoice makes the quote accepted again', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestOrder(api);
  const entryId = await addLedgerEntry(api, id, { kind: 'invoice', amount: '100' });

  await api.call(quoteRoutes.removeLedgerEntry, { params: { id, entryId } });

  expect((await getQuote(api, id)).status).toBe('accepted');
});

test('a quote that is not accepted takes no invoice', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createSentQuote(api, (await createTestProject(api)).id);
  await expect(addLedgerEntry(api, id, { kind: 'invoice', amount: '1' })).rejects.toMatchObject({
    code: 'quote-not-accepted',
  });
});

test.for([
  ['the same invoice number', { kind: 'invoice', reference: ' 7001' }, 'invoice-already-recorded'],
  ['an invoice without a number', { kind: 'invoice', reference: ' ' }, 'invalid-request'],
  ['a date that does not exist', { kind: 'payment', date: '2027-02-30' }, 'invalid-request'],
  ['a refund of more than was paid', { kind: 'refund' }, 'refund-exceeds-payments'],
] as const)('%s is refused', async ([, entry, code], { company }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestOrder(api);
  await addLedgerEntry(api, id, { kind: 'invoice', amount: '100', reference: '7001' });
  await expect(addLedgerEntry(api, id, { amount: '100', ...entry })).rejects.toMatchObject({ code });
});

test('a cancelled order owes the customer what they paid', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestOrder(api);
  await addLedgerEntry(api, id, { kind: 'payment', amount: '5900' });

  await api.call(quoteRoutes.cancelOrder, { params: { id }, body: { note: 'No permit' } });

  expect((await getQuote(api, id)).balance).toMatchObject({ agreed: '0.00', owed: '-5900.00' });
});

test('the filters find quotes about to expire, not yet invoiced and with an open balance', async ({
  company,
}) => {
  const api = await company.signIn('owner');
  const expiring = await createSentQuote(api, (await createTestProject(api)).id, { validDays: 2 });
  await createSentQuote(api, (await createTestProject(api)).id, { validDays: 14 });
  const unpaid = await createTestOrder(api);
  await addLedgerEntry(api, unpaid.id, { kind: 'invoice', amount: '11800' });
  const uninvoiced = await createTestOrder(api);
  await addLedgerEntry(api, uninvoiced.id, { kind: 'payment', amount: '11800' });

  expect(await listQuoteIds(api, { filter: 'expiring' })).toEqual([expiring.id]);
  expect(await listQuoteIds(api, { filter: 'accepted' })).toEqual([uninvoiced.id]);
  expect(await listQuoteIds(api, { filter: 'owed' })).toEqual([unpaid.id]);
});

test('search matches a number or a customer', async ({ company }) => {
  const api = await company.signIn('sales');
  const first = await createNumberedQuote(
    api,
    (await createTestProject(api, { customerName: 'אבי שָׁלוֹם' })).id,
  );
  const second = await createNumberedQuote(api, (await createTestProject(api)).id);

  expect(await listQuoteIds(api, { search: 'שלום אבי' })).toEqual([first.id]);
  expect(await listQuoteIds(api, { search: '2' })).toEqual([second.id]);
});

test('the cursor continues where a page ended', async ({ company }) => {
  const api = await company.signIn('sales');
  const older = await createNumberedQuote(api, (await createTestProject(api)).id);
  await createNumberedQuote(api, older.projectId);

  const { nextCursor } = await api.call(quoteRoutes.listQuotes, { query: { limit: 1 } });

  expect(await listQuoteIds(api, { cursor: nextCursor! })).toEqual([older.id]);
});

test('the monthly totals count a project with two options once', async ({ server, company }) => {
  // A fixed time keeps every quote in one month.
  server.setTime(new Date());
  const api = await company.signIn('sales');
  await createTestOrder(api);
  const project = await createProjectWithSubtotal(api, '20000');
  await createSentQuote(api, project.id);
  await createSentQuote(api, project.id, { mode: 'option', discountPct: '50' });

  const { months } = await api.call(quoteRoutes.getQuoteOverview);

  expect(months.slice(-2)).toMatchObject([
    { quoted: '0.00', won: '0.00' },
    { quoted: '23600.00', won: '11800.00' },
  ]);
});

test('the export has a row per quote, with amounts as numbers', async ({ company }) => {
  const api = await company.signIn('sales');
  await createTestOrder(api);

  const { bytes } = await api.call(quoteRoutes.exportQuotes, { query: { language: 'en' } });

  const [headings, ...rows] = await readSheet(Buffer.from(bytes));
  expect(
    rows.map((row) => Object.fromEntries(row.map((cell, index) => [headings![index], cell]))),
  ).toMatchObject([
    { Number: 1, Customer: 'Dana Cohen', Status: 'Accepted', 'Total with VAT': 11800, Owed: 11800 },
  ]);
});

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { STARTER_QUOTE_DEFAULTS } from '@pergola/domain/quotes';
import { runCompanyTransaction } from '@pergola/server/db/database';
import { acceptQuote as acceptInTransaction } from '@pergola/server/features/quotes/accept-quote';
import type { QuoteContext } from '@pergola/server/features/quotes/quote-context';
import { findQuoteByLinkToken, markQuoteOpened } from '@pergola/server/features/quotes/quote-links';
import { expect } from 'vitest';

import { waitForMail } from '../../support/accounts';
import { changeDesign, createTestProject, getProject, updateProject } from '../../support/projects';
import {
  acceptQuote,
  addLedgerEntry,
  createDraft,
  createNumberedQuote,
  createOrder,
  createProjectWithSubtotal,
  createSentQuote,
  getQuote,
  listProjectQuotes,
} from '../../support/quotes';
import { test } from '../../support/server-test';
import type { TestServer } from '../../support/test-server';

/** Sends the default 4000 wide pergola, then a 3500 wide one as a second option. */
async function sendTwoOptions(api: ApiClient) {
  const { id: projectId } = await createTestProject(api);
  const first = await createSentQuote(api, projectId);
  await updateProject(api, projectId, changeDesign({ widthMm: 3500 }));
  return { projectId, first, second: await createSentQuote(api, projectId, { mode: 'option' }) };
}

function findLinkedQuote(server: TestServer, linkUrl: string | null) {
  return findQuoteByLinkToken(server.services.database, linkUrl!.replace(`${server.url}/q/`, ''));
}

async function runAsCustomer(
  server: TestServer,
  { linkUrl, now = new Date() }: { linkUrl: string | null; now?: Date },
  useCase: (context: QuoteContext, quoteId: string) => Promise<void>,
) {
  const { services } = server;
  const { companyId, quoteId } = (await findLinkedQuote(server, linkUrl))!;
  await runCompanyTransaction(services.database, companyId, (transaction) =>
    useCase({ services, transaction, now, member: { companyId, userId: null } }, quoteId),
  );
}

test('sending a quote makes its project quoted', async ({ company }) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id);
  expect([quote.status, (await getProject(api, quote.projectId)).status]).toEqual(['sent', 'quoted']);
});

test('edits after sending share one new draft, with the sent discount', async ({ company }) => {
  const api = await company.signIn('sales');
  const { projectId } = await createSentQuote(api, (await createTestProject(api)).id, { discountPct: '5' });

  await updateProject(api, projectId, changeDesign({ widthMm: 3500 }));
  await updateProject(api, projectId, changeDesign({ widthMm: 3600 }));

  expect(await listProjectQuotes(api, projectId)).toMatchObject([
    { status: 'draft', number: null, discountPct: '5' },
    { status: 'sent' },
  ]);
});

test("a member's new draft supersedes the one that an edit opened", async ({ company }) => {
  const api = await company.signIn('sales');
  const sent = await createSentQuote(api, (await createTestProject(api)).id);
  await updateProject(api, sent.projectId, changeDesign({ widthMm: 3500 }));

  const draft = await createDraft(api, sent.projectId);

  expect(await listProjectQuotes(api, sent.projectId)).toMatchObject([{ id: draft.id }, { id: sent.id }]);
});

test('a second quote replaces the first by default', async ({ company }) => {
  const api = await company.signIn('sales');
  const first = await createSentQuote(api, (await createTestProject(api)).id);
  await createSentQuote(api, first.projectId, { discountPct: '5' });
  expect(await getQuote(api, first.id)).toMatchObject({ status: 'rejected', rejectionReason: 'replaced' });
});

test('accepting one option closes the other and approves the project with its design', async ({
  company,
}) => {
  const api = await company.signIn('sales');
  const { projectId, first, second } = await sendTwoOptions(api);

  await acceptQuote(api, first.id);

  expect(await listProjectQuotes(api, projectId)).toMatchObject([
    { id: second.id, status: 'rejected' },
    { id: first.id, status: 'accepted' },
  ]);
  expect(await getProject(api, projectId)).toMatchObject({
    status: 'approved',
    designs: [{ widthMm: 4000 }],
  });
});

test('the design that an acceptance displaced can be restored', async ({ company }) => {
  const api = await company.signIn('sales');
  const { projectId, first } = await sendTwoOptions(api);
  await acceptQuote(api, first.id);

  await api.call(quoteRoutes.restoreQuoteDesigns, {
    params: { id: first.id },
    body: { source: 'displaced' },
  });

  expect((await getProject(api, projectId)).designs).toMatchObject([{ widthMm: 3500 }]);
});

test('two acceptances at once leave one winner', async ({ company }) => {
  const api = await company.signIn('sales');
  const { projectId, first, second } = await sendTwoOptions(api);

  const results = await Promise.allSettled([acceptQuote(api, first.id), acceptQuote(api, second.id)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'quote-not-open' } },
  ]);
  const winner = results[0].status === 'fulfilled' ? first : second;
  expect((await getQuote(api, winner.id)).status).toBe('accepted');
  expect((await getProject(api, projectId)).designs).toEqual(winner.copy!.content.designs);
});

test('a quote can be accepted until the instant that it expires', async ({ server, company }) => {
  const api = await company.signIn('sales');
  const { id, linkUrl, expiresAt } = await createSentQuote(api, (await createTestProject(api)).id);
  const expiry = new Date(expiresAt!);

  await expect(runAsCustomer(server, { linkUrl, now: expiry }, acceptInTransaction)).rejects.toMatchObject({
    code: 'quote-expired',
  });
  await runAsCustomer(server, { linkUrl, now: new Date(expiry.getTime() - 60_000) }, acceptInTransaction);
  expect((await getQuote(api, id)).status).toBe('accepted');
});

test('the rep gets a mail when the customer accepts', async ({ server, company }) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id);

  await runAsCustomer(server, quote, acceptInTransaction);

  expect(await waitForMail(server, company.getEmail('sales'))).toMatchObject({
    subject: 'Quote 1 was accepted',
    text: expect.stringContaining(`/app/quotes/${quote.id}`),
  });
});

test('only the first opening of a link is recorded', async ({ server, company }) => {
  const api = await company.signIn('sales');
  const { id, linkUrl } = await createSentQuote(api, (await createTestProject(api)).id);

  await runAsCustomer(server, { linkUrl, now: new Date('2027-01-09T08:00:00Z') }, markQuoteOpened);
  await runAsCustomer(server, { linkUrl, now: new Date('2027-01-10T08:00:00Z') }, markQuoteOpened);

  expect((await getQuote(api, id)).openedAt).toBe('2027-01-09T08:00:00.000Z');
});

test('a revoked link stays revoked when the quote gets a new one', async ({ server, company }) => {
  const api = await company.signIn('sales');
  const { id, linkUrl } = await createSentQuote(api, (await createTestProject(api)).id);

  await api.call(quoteRoutes.revokeQuoteLink, { params: { id } });
  await api.call(quoteRoutes.createQuoteLink, { params: { id } });

  expect(await findLinkedQuote(server, linkUrl)).toBeUndefined();
  expect(await findLinkedQuote(server, (await getQuote(api, id)).linkUrl)).toMatchObject({ quoteId: id });
});

test('declining one option leaves the other open', async ({ company }) => {
  const api = await company.signIn('sales');
  const { first, second } = await sendTwoOptions(api);

  await api.call(quoteRoutes.rejectQuote, { params: { id: first.id }, body: { note: 'Too wide' } });

  expect(await getQuote(api, first.id)).toMatchObject({
    rejectionReason: 'declined',
    rejectionNote: 'Too wide',
  });
  expect((await getQuote(api, second.id)).status).toBe('sent');
});

test('a change order keeps the agreed prices and states what changed', async ({ company }) => {
  const api = await company.signIn('owner');
  const order = await createOrder(api, (await createProjectWithSubtotal(api, '10000')).id, {
    discountPct: '10',
  });
  const itemId = order.copy!.content.lines[0]!.itemId!;
  await api.call(catalogRoutes.updateItem, { params: { itemId }, body: { unitPrice: '9999' } });
  await updateProject(api, order.projectId, changeDesign({ depthMm: 3000 }));

  const changeOrder = await createNumberedQuote(api, order.projectId);

  // 12 m² at 1000, less 10%, plus 18%.
  expect(changeOrder.total).toBe('12744.00');
  expect(changeOrder.copy!.content.replacedOrder).toMatchObject({
    number: order.number,
    total: '10620.00',
    changes: expect.arrayContaining([expect.objectContaining({ before: '₪10,000.00', after: '₪12,000.00' })]),
  });
});

test('a change order keeps the agreed terms after the defaults have changed', async ({ company }) => {
  const api = await company.signIn('owner');
  const order = await createOrder(api, (await createTestProject(api)).id);
  await api.call(quoteRoutes.saveQuoteDefaults, {
    body: { ...STARTER_QUOTE_DEFAULTS, deliveryWorkingDays: 90 },
  });

  const changeOrder = await createNumberedQuote(api, order.projectId);

  expect(changeOrder.copy!.content.terms).toEqual(order.copy!.content.terms);
});

test('an accepted change order replaces the order and takes over its invoices', async ({ company }) => {
  const api = await company.signIn('owner');
  const order = await createOrder(api, (await createProjectWithSubtotal(api, '10000')).id);
  await addLedgerEntry(api, order.id, { kind: 'invoice', amount: '5900' });

  const changeOrder = await createOrder(api, order.projectId, { discountPct: '10' });

  expect(changeOrder).toMatchObject({
    status: 'invoiced',
    balance: { agreed: '10620.00', invoiced: '5900.00' },
  });
  expect(await getQuote(api, order.id)).toMatchObject({ rejectionReason: 'replaced', ledgerEntries: [] });
});

test('cancelling an order closes its change orders and returns the project to draft', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id, projectId } = await createOrder(api, (await createTestProject(api)).id);
  await createSentQuote(api, projectId, { discountPct: '10' });

  await api.call(quoteRoutes.cancelOrder, { params: { id }, body: { note: 'No permit' } });

  expect(await listProjectQuotes(api, projectId)).toMatchObject([
    { rejectionReason: 'cancelled' },
    { rejectionReason: 'cancelled', rejectionNote: 'No permit' },
  ]);
  expect((await getProject(api, projectId)).status).toBe('draft');
});

test('a project with an accepted quote cannot be deleted', async ({ company }) => {
  const api = await company.signIn('sales');
  const { projectId } = await createOrder(api, (await createTestProject(api)).id);
  await expect(api.call(projectRoutes.deleteProject, { params: { id: projectId } })).rejects.toMatchObject({
    code: 'project-has-order',
  });
});

test('a draft can be deleted, and a sent quote cannot', async ({ company }) => {
  const api = await company.signIn('sales');
  const sent = await createSentQuote(api, (await createTestProject(api)).id);
  const draft = await createNumberedQuote(api, sent.projectId);

  await api.call(quoteRoutes.deleteQuote, { params: { id: draft.id } });

  await expect(api.call(quoteRoutes.deleteQuote, { params: { id: sent.id } })).rejects.toMatchObject({
    code: 'quote-not-draft',
  });
  expect(await listProjectQuotes(api, sent.projectId)).toMatchObject([{ id: sent.id }]);
});

test("a project's history names who did what, and hides quotes from a member without quotes.view", async ({
  company,
}) => {
  const api = await company.signIn('sales');
  const { projectId } = await createOrder(api, (await createTestProject(api)).id);
  async function listQuoteEntries(client: ApiClient) {
    const { items } = await client.call(quoteRoutes.listProjectHistory, {
      params: { id: projectId },
      query: {},
    });
    return items.filter((entry) => entry.action.startsWith('quote.'));
  }

  expect(await listQuoteEntries(api)).toMatchObject(
    ['accepted', 'sent', 'numbered', 'drafted'].map((event) => ({
      action: `quote.${event}`,
      userName: 'Test sales',
    })),
  );
  expect(await listQuoteEntries(await company.signIn('production'))).toEqual([]);
});

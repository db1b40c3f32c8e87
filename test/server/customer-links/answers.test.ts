import { hash } from 'node:crypto';

import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect } from 'vitest';

import {
  createTwoOptions,
  fetchCustomerPage,
  getLinkParams,
  uploadTestPdf,
} from '../../support/customer-links';
import { createTestProject } from '../../support/projects';
import { createNumberedQuote, getQuote, listProjectQuotes, TEST_SIGNER } from '../../support/quotes';
import { test } from './link-test';

function signQuote(customer, params, signer = TEST_SIGNER) {
  return customer.call(customerLinkRoutes.acceptQuoteAsCustomer, { params, body: signer });
}

test('fetching the page, as a link preview does, does not count as opened', async ({ api, quote }) => {
  await fetchCustomerPage(quote);
  expect((await getQuote(api, quote.id)).openedAt).toBeNull();
});

test("the page's report counts as opened", async ({ api, customer, quote }) => {
  await customer.call(customerLinkRoutes.reportQuoteOpened, { params: getLinkParams(quote) });
  expect((await getQuote(api, quote.id)).openedAt).not.toBeNull();
});

test('a visit before the quote is sent does not count as opened', async ({ api, customer }) => {
  const quote = await createNumberedQuote(api, (await createTestProject(api)).id);
  await customer.call(customerLinkRoutes.reportQuoteOpened, { params: getLinkParams(quote) });
  expect((await getQuote(api, quote.id)).openedAt).toBeNull();
});

test('signing records the signer and the hash of the PDF that the link serves', async ({
  api,
  customer,
  quote,
}) => {
  const params = getLinkParams(quote);
  await uploadTestPdf(api, quote);
  const pdf = await customer.call(customerLinkRoutes.getCustomerPdf, { params });
  await signQuote(customer, params);
  expect(await getQuote(api, quote.id)).toMatchObject({
    status: 'accepted',
    signedAcceptance: { ...TEST_SIGNER, pdfSha256: hash('sha256', pdf.bytes) },
  });
});

test('signing mails the rep', async ({ server, company, api, customer, quote }) => {
  await uploadTestPdf(api, quote);
  await signQuote(customer, getLinkParams(quote));
  const findMail = () =>
    server.mailbox.messages.find((mail) => mail.recipients.includes(company.getEmail('owner')));
  await expect.poll(() => findMail()?.subject, { timeout: 15_000 }).toBe('Quote 1 was accepted');
});

test('two options signed at once through one link leave one order', async ({ api, customer }) => {
  const { first, second } = await createTwoOptions(api);
  await Promise.all([uploadTestPdf(api, first), uploadTestPdf(api, second)]);
  const results = await Promise.allSettled([
    signQuote(customer, getLinkParams(first)),
    signQuote(customer, getLinkParams(first, second)),
  ]);
  const quotes = await listProjectQuotes(api, first.projectId);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(quotes.map(({ status }) => status).sort()).toEqual(['accepted', 'rejected']);
});

test('declining one option records the reason and leaves the other open', async ({ api, customer }) => {
  const { first, second } = await createTwoOptions(api);
  const params = getLinkParams(first, second);
  await customer.call(customerLinkRoutes.declineQuoteAsCustomer, { params, body: { reason: 'Too wide' } });
  expect(await getQuote(api, second.id)).toMatchObject({
    rejectionReason: 'declined',
    rejectionNote: 'Too wide',
  });
  expect((await fetchCustomerPage(first, second)).html).toMatch(/This quote was declined.*View Quote 1/s);
});

test("a customer can sign after the workshop's subscription has ended", async ({
  server,
  company,
  api,
  customer,
  quote,
}) => {
  await uploadTestPdf(api, quote);
  await server.services.database
    .deleteFrom('entitlements')
    .where('companyId', '=', company.companyId)
    .execute();
  await expect(getQuote(api, quote.id)).rejects.toThrow('subscription-required');
  await signQuote(customer, getLinkParams(quote));
  expect((await fetchCustomerPage(quote)).html).toContain('Signed by Dana Cohen');
});

test('an expired quote cannot be accepted', async ({ server, api, customer, quote }) => {
  await uploadTestPdf(api, quote);
  server.setTime(new Date(quote.expiresAt));
  await expect(signQuote(customer, getLinkParams(quote))).rejects.toThrow('quote-expired');
});

test('a revoked link cannot accept', async ({ api, customer, quote }) => {
  await api.call(quoteRoutes.revokeQuoteLink, { params: { id: quote.id } });
  await expect(signQuote(customer, getLinkParams(quote))).rejects.toThrow('quote-link-inactive');
});

test.for([{ signerName: ' ' }, { signature: [] }])(
  'signing with %j is refused',
  async (fields, { customer, quote }) => {
    const signing = signQuote(customer, getLinkParams(quote), { ...TEST_SIGNER, ...fields });
    await expect(signing).rejects.toThrow('invalid-request');
  },
);

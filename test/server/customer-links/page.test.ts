import { companyRoutes } from '@pergola/api/routes/company';
import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect } from 'vitest';

import { createTwoOptions, fetchCustomerPage } from '../../support/customer-links';
import { changeDesign, createTestProject, updateProject } from '../../support/projects';
import { acceptQuote, createNumberedQuote, createSentQuote } from '../../support/quotes';
import { CALL_LINK, test } from './link-test';

const ACCEPT_BUTTON = 'Accept and sign';

test('the page stays the same after the project and the company change', async ({ api, quote }) => {
  const { html } = await fetchCustomerPage(quote);
  await updateProject(api, quote.projectId, changeDesign({ widthMm: 5000 }));
  await updateProject(api, quote.projectId, { customerName: 'Noa Levi' });
  await api.call(companyRoutes.updateCompany, { body: { name: 'Renamed', phone: '03-555-0000' } });

  expect(html).toMatch(/Test Pergolas.*Dana Cohen.*4000 mm.*₪11,800\.00/s);
  expect((await fetchCustomerPage(quote)).html).toBe(html);
});

test('a Hebrew quote has a right-to-left Hebrew page', async ({ api }) => {
  const quote = await createSentQuote(api, (await createTestProject(api)).id, { language: 'he' });
  expect((await fetchCustomerPage(quote)).html).toMatch(/<html lang="he" dir="rtl">.*אישור וחתימה/s);
});

test("users' text stays text", async ({ api }) => {
  const project = await createTestProject(api, { customerName: '<b>Dana</b>' });
  const { html } = await fetchCustomerPage(
    await createSentQuote(api, project.id, { notes: 'gap <20 mm & level' }),
  );
  expect(html).toContain('&lt;b&gt;Dana&lt;/b&gt;');
  expect(html).toContain('gap &lt;20 mm &amp; level');
});

test('options are compared by their totals and by what differs', async ({ api }) => {
  const { first } = await createTwoOptions(api);
  const [comparison] = /<section id="options">.*?<\/section>/s.exec((await fetchCustomerPage(first)).html)!;
  expect(comparison).toMatch(/₪11,800\.00.*4000 mm.*₪14,750\.00.*5000 mm/s);
  expect(comparison).not.toContain('Depth');
});

test('a change order shows the difference in price', async ({ api, quote }) => {
  await acceptQuote(api, quote.id);
  await updateProject(api, quote.projectId, changeDesign({ widthMm: 5000 }));
  const { html } = await fetchCustomerPage(await createSentQuote(api, quote.projectId));
  expect(html).toMatch(/Changes to order 1.*\+₪2,950\.00/s);
});

test('a numbered quote that is not marked as sent can be signed', async ({ api }) => {
  const quote = await createNumberedQuote(api, (await createTestProject(api)).id, { language: 'en' });
  const { html } = await fetchCustomerPage(quote);
  expect(html).toContain(ACCEPT_BUTTON);
  expect(html).toContain(CALL_LINK);
});

test('an expired quote is readable, with a phone number in place of the form', async ({ server, quote }) => {
  server.setTime(new Date(quote.expiresAt));
  const { html } = await fetchCustomerPage(quote);
  expect(html).toMatch(/This quote has expired.*₪11,800\.00/s);
  expect(html).toContain(CALL_LINK);
  expect(html).not.toContain(ACCEPT_BUTTON);
});

test("an archived project's quote is on hold", async ({ api, quote }) => {
  await api.call(projectRoutes.archiveProject, { params: { id: quote.projectId } });
  const { html } = await fetchCustomerPage(quote);
  expect(html).toContain('This quote is on hold');
  expect(html).not.toContain(ACCEPT_BUTTON);
});

test('a replaced quote shows no price and leads to the current one', async ({ api, quote }) => {
  await createSentQuote(api, quote.projectId);
  const { html } = await fetchCustomerPage(quote);
  expect(html).toMatch(/This quote has been replaced.*View Quote 2/s);
  expect(html).toContain(CALL_LINK);
  expect(html).not.toContain('₪');
});

test("a declined quote's page omits the rep's note", async ({ api, quote }) => {
  await api.call(quoteRoutes.rejectQuote, { params: { id: quote.id }, body: { note: 'Never answers' } });
  const { html } = await fetchCustomerPage(quote);
  expect(html).toContain('This quote was declined');
  expect(html).toContain(CALL_LINK);
  expect(html).not.toContain('Never answers');
});

test("a cancelled order's page omits the rep's note", async ({ api, quote }) => {
  await acceptQuote(api, quote.id);
  await api.call(quoteRoutes.cancelOrder, { params: { id: quote.id }, body: { note: 'Cheque bounced' } });
  const { html } = await fetchCustomerPage(quote);
  expect(html).toContain('This order was cancelled');
  expect(html).toContain(CALL_LINK);
  expect(html).not.toContain('Cheque bounced');
});

test("a revoked link shows only the workshop's name and phone", async ({ api, quote }) => {
  await api.call(quoteRoutes.revokeQuoteLink, { params: { id: quote.id } });
  await api.call(quoteRoutes.createQuoteLink, { params: { id: quote.id } });
  const { status, html } = await fetchCustomerPage(quote);
  expect(status).toBe(410);
  expect(html).toContain(CALL_LINK);
  expect(html).not.toMatch(/Dana|₪|Quote 1|\/q\//);
});

test("a deleted project's link is treated as revoked", async ({ api, quote }) => {
  await api.call(projectRoutes.deleteProject, { params: { id: quote.projectId } });
  expect(await fetchCustomerPage(quote)).toEqual({ status: 410, html: expect.stringContaining(CALL_LINK) });
});

test('a truncated link gets a page in both languages', async ({ quote }) => {
  const { status, html } = await fetchCustomerPage({ ...quote, linkUrl: quote.linkUrl.slice(0, -1) });
  expect(status).toBe(404);
  expect(html).toMatch(/ההצעה לא נמצאה.*No quote was found/s);
});

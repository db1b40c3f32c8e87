import { randomUUID } from 'node:crypto';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { STARTER_QUOTE_DEFAULTS } from '@pergola/domain/quotes';
import { calculateProject, overrideLine } from '@pergola/engine';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { changeDesign, createTestProject, updateProject } from '../../support/projects';
import {
  createDraft,
  createNumberedQuote,
  createProjectWithSubtotal,
  getQuote,
  listProjectQuotes,
} from '../../support/quotes';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

test('twenty Generates at once from counter 41 give 41 to 60, once each', async ({ server }) => {
  const api = await (await createTestCompany(server, { nextQuoteNo: 41 })).signIn('sales');
  const drafts = await Promise.all(
    Array.from({ length: 20 }, async () => createDraft(api, (await createTestProject(api)).id)),
  );

  const results = await Promise.all(
    drafts.map(({ id }) => api.call(quoteRoutes.numberQuote, { body: { quoteId: id } })),
  );

  expect(results.map(({ number }) => number).sort()).toEqual(
    Array.from({ length: 20 }, (_, index) => 41 + index),
  );
});

test('a repeated Generate answers with the same number and uses no other', async ({ server }) => {
  const api = await (await createTestCompany(server, { nextQuoteNo: 41 })).signIn('sales');
  const project = await createTestProject(api);
  const draft = { id: randomUUID(), projectId: project.id, discountPct: '10' };
  async function generateQuote() {
    await api.call(quoteRoutes.saveQuoteDraft, { body: draft });
    return (await api.call(quoteRoutes.numberQuote, { body: { quoteId: draft.id } })).number;
  }

  expect([await generateQuote(), await generateQuote()]).toEqual([41, 41]);
  expect(await listProjectQuotes(api, project.id)).toHaveLength(1);
  expect((await createNumberedQuote(api, project.id)).number).toBe(42);
});

test('two unnumbered drafts in one company both save', async ({ company }) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  await createDraft(api, project.id);
  await createDraft(api, project.id);
  expect(await listProjectQuotes(api, project.id)).toMatchObject([{ number: null }, { number: null }]);
});

test('a draft of 10000 at 18% that is given a 10% discount lists as 10620.00', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id: projectId } = await createProjectWithSubtotal(api, '10000');
  const { id } = await createDraft(api, projectId);

  await api.call(quoteRoutes.saveQuoteDraft, { body: { id, projectId, discountPct: '10' } });

  expect(await listProjectQuotes(api, projectId)).toMatchObject([
    { subtotal: '10000.00', total: '10620.00' },
  ]);
});

test("a quote takes the company's terms in its language, except those that it overrides", async ({
  company,
}) => {
  const api = await company.signIn('owner');
  const warranty = { he: 'עשר שנים', en: 'Ten years' };
  await api.call(quoteRoutes.saveQuoteDefaults, {
    body: { ...STARTER_QUOTE_DEFAULTS, validDays: 30, warranty },
  });
  const project = await createTestProject(api);

  const quote = await createNumberedQuote(api, project.id, {
    language: 'he',
    termOverrides: { deliveryWorkingDays: 5 },
  });

  expect(quote.copy?.content).toMatchObject({
    validDays: 30,
    terms: { warranty: 'עשר שנים', deliveryWorkingDays: 5 },
  });
});

test('payment stages that do not add up to 100% are refused', async ({ company }) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  const termOverrides = { paymentStages: [{ label: 'Deposit', pct: '99.99' }] };
  await expect(createDraft(api, project.id, { termOverrides })).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

test('a copy holds enough of the price list to calculate its lines again', async ({ company }) => {
  const api = await company.signIn('sales');
  const extras = { led: 'perimeter' as const, hasGutter: true, screens: [] };
  const design = { hasSheetOverSlats: true, finish: 'woodgrain' as const, colorCode: 'oak', extras };
  const { content } = (await createNumberedQuote(api, (await createTestProject(api, { design })).id)).copy!;

  expect(calculateProject(content, content.priceList).lines).toEqual(content.lines);
});

test('a copy holds no cost', async ({ company }) => {
  const api = await company.signIn('owner');
  const quote = await createNumberedQuote(api, (await createTestProject(api)).id);
  expect(JSON.stringify(quote)).not.toMatch(/cost|margin/i);
});

test('a design with a problem is not numbered', async ({ company }) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api, { design: { widthMm: 6500 } });
  await expect(createNumberedQuote(api, project.id)).rejects.toMatchObject({ code: 'project-not-quotable' });
});

test('a stale override is not numbered', async ({ company }) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  const { lines } = calculateProject(project, await api.call(catalogRoutes.getPriceList));
  const fabrication = lines.find((line) => line.scope === 'fabrication')!;
  await updateProject(api, project.id, {
    adjustments: overrideLine(project.adjustments, fabrication, { unitPrice: '1' }),
  });
  await updateProject(api, project.id, changeDesign({ depthMm: 3800 }));

  await expect(createNumberedQuote(api, project.id)).rejects.toMatchObject({ code: 'quote-overrides-stale' });
});

test("a content hash that differs returns the server's content and uses no number", async ({ company }) => {
  const api = await company.signIn('sales');
  const { id: quoteId } = await createDraft(api, (await createProjectWithSubtotal(api, '10000')).id);

  await expect(
    api.call(quoteRoutes.numberQuote, { body: { quoteId, contentHash: '0'.repeat(64) } }),
  ).rejects.toMatchObject({
    code: 'quote-content-changed',
    details: { content: { totals: { total: '11800.00' } } },
  });
  expect((await api.call(quoteRoutes.numberQuote, { body: { quoteId } })).number).toBe(1);
});

test('an app with an older engine is told to update', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id: quoteId } = await createDraft(api, (await createTestProject(api)).id);
  await expect(
    api.call(quoteRoutes.numberQuote, { body: { quoteId, calcVersion: '0.9.0' } }),
  ).rejects.toMatchObject({
    code: 'app-update-required',
  });
});

test('the API refuses a change to a numbered quote', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id, projectId } = await createNumberedQuote(api, (await createTestProject(api)).id);
  await expect(
    api.call(quoteRoutes.saveQuoteDraft, { body: { id, projectId, discountPct: '5' } }),
  ).rejects.toMatchObject({
    code: 'quote-frozen',
  });
});

test("the database refuses a change to a numbered quote's contents, even from the tables' owner", async ({
  server,
  company,
}) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);

  for (const assignment of [
    `copy = '{}'`,
    'total = 1',
    'discount_pct = 5',
    'number = 99',
    'expires_at = now()',
  ]) {
    const update = sql`update quotes set ${sql.raw(assignment)} where id = ${id}`;
    await expect(update.execute(server.services.database), assignment).rejects.toThrow(/is frozen/);
  }
});

test("another company's quote is not found", async ({ server, company }) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  const otherApi = await (await createTestCompany(server)).signIn('owner');

  await expect(getQuote(otherApi, id)).rejects.toMatchObject({ code: 'not-found' });
  await expect(otherApi.call(quoteRoutes.getQuotePdf, { params: { id } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

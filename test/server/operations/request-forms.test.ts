import { randomUUID } from 'node:crypto';

import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect } from 'vitest';

import { createTestProject, getProject } from '../../support/projects';
import { createNumberedQuote, getQuote } from '../../support/quotes';
import { test } from '../../support/server-test';

test('an upper-case UUID names the same record as its lower-case form', async ({ company }) => {
  const api = await company.signIn('sales');
  const id = randomUUID();
  await createTestProject(api, { id: id.toUpperCase() });
  expect((await getProject(api, id.toUpperCase())).id).toBe(id);
});

test('a body with no required field may be omitted', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  await api.call(quoteRoutes.sendQuote, { params: { id } });
  expect((await getQuote(api, id)).status).toBe('sent');
});

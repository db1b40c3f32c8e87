import { quoteRoutes } from '@pergola/api/routes/quotes';
import { STARTER_QUOTE_DEFAULTS } from '@pergola/domain/quotes';
import { expect } from 'vitest';

import { test } from '../../support/server-test';

function editStarterDefaults(api, changes) {
  return api.call(quoteRoutes.saveQuoteDefaults, { body: { ...changes, base: STARTER_QUOTE_DEFAULTS } });
}

test('simultaneous edits of different quote defaults are both kept', async ({ company }) => {
  const api = await company.signIn('owner');
  await Promise.all([
    editStarterDefaults(api, { validDays: 7 }),
    editStarterDefaults(api, { deliveryWorkingDays: 9 }),
  ]);
  const { defaults } = await api.call(quoteRoutes.getQuoteDefaults);
  expect(defaults).toEqual({ ...STARTER_QUOTE_DEFAULTS, validDays: 7, deliveryWorkingDays: 9 });
});

test('the second edit of one quote default is refused', async ({ company }) => {
  const api = await company.signIn('owner');
  await editStarterDefaults(api, { validDays: 7 });
  await expect(editStarterDefaults(api, { validDays: 30 })).rejects.toThrow('edit-conflict');
});

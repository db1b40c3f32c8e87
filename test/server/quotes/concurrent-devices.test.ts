import { quoteRoutes } from '@pergola/api/routes/quotes';
import { getQuoteSettings } from '@pergola/domain/quotes';
import { describe, expect } from 'vitest';

import { changeDesign, updateProject } from '../../support/projects';
import {
  createDraft,
  createNumberedQuote,
  createSentQuote,
  getQuote,
  listProjectQuotes,
} from '../../support/quotes';
import { test } from '../sync/sync-test';

function sendQuote(api, { id }, body = {}) {
  return api.call(quoteRoutes.sendQuote, { params: { id }, body });
}

async function listNumbers(api, projectId) {
  return (await listProjectQuotes(api, projectId)).map((quote) => quote.number);
}

function createEdit(draft, changes) {
  const base = getQuoteSettings(draft);
  return { body: { id: draft.id, projectId: draft.projectId, ...base, ...changes, base } };
}

describe('a share that arrives late', () => {
  test('opens a draft for the design edit that overtook it', async ({ owner, project }) => {
    const quote = await createNumberedQuote(owner, project.id);
    await updateProject(owner, project.id, changeDesign({ widthMm: 5000 }));
    await sendQuote(owner, quote);
    expect(await listNumbers(owner, project.id)).toEqual([null, 1]);
  });

  test('opens no draft when another option has the current design', async ({ owner, project }) => {
    const quote = await createNumberedQuote(owner, project.id);
    await updateProject(owner, project.id, changeDesign({ widthMm: 5000 }));
    await createNumberedQuote(owner, project.id);
    await sendQuote(owner, quote);
    expect(await listNumbers(owner, project.id)).toEqual([2, 1]);
  });

  test('does not replace a newer quote', async ({ owner, project }) => {
    await createSentQuote(owner, project.id);
    const quote = await createNumberedQuote(owner, project.id);
    await createSentQuote(owner, project.id, { mode: 'option' });
    await sendQuote(owner, quote, { mode: 'replace', lastKnownNumber: 2 });
    expect(await listProjectQuotes(owner, project.id)).toMatchObject([
      { number: 3, status: 'sent' },
      { number: 2, status: 'sent' },
      { number: 1, status: 'rejected' },
    ]);
  });
});

describe('two devices that edit one draft', () => {
  /** The owner saves a discount of 10%. Then the edit that `app` made on the original draft arrives. */
  async function editOnBothDevices({ owner, project, app }, changes) {
    const draft = await createDraft(owner, project.id);
    await owner.call(quoteRoutes.saveQuoteDraft, createEdit(draft, { discountPct: '10' }));
    const label = { en: 'Quote', he: 'הצעה' };
    await app.queueCall(quoteRoutes.saveQuoteDraft, createEdit(draft, changes), {
      subjectId: draft.id,
      label,
    });
    await app.sendChanges();
    return draft.id;
  }

  test('keep both edits to different fields', async ({ owner, project, app }) => {
    const id = await editOnBothDevices({ owner, project, app }, { notes: 'Crane included' });
    expect(await getQuote(owner, id)).toMatchObject({ discountPct: '10', notes: 'Crane included' });
  });

  test('do not conflict over an equal value', async ({ owner, project, app }) => {
    await editOnBothDevices({ owner, project, app }, { discountPct: '10.0' });
    expect(app.listUnsentChanges()).toEqual([]);
  });

  test('get a conflict over one field, and the first value stays', async ({ owner, project, app }) => {
    const id = await editOnBothDevices({ owner, project, app }, { discountPct: '5' });
    expect(app.listUnsentChanges()).toMatchObject([{ failure: { code: 'edit-conflict' } }]);
    expect((await getQuote(owner, id)).discountPct).toBe('10');
  });

  test('store the second value after Overwrite', async ({ owner, project, app }) => {
    const id = await editOnBothDevices({ owner, project, app }, { discountPct: '5' });
    await app.keepFailedChange({ kind: 'calls', id });
    await app.waitForChange(id);
    expect((await getQuote(owner, id)).discountPct).toBe('5');
  });
});

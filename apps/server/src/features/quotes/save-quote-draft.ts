import { isDeepStrictEqual } from 'node:util';

import { ProblemError } from '@pergola/domain/problems';
import {
  createQuoteSettings,
  findLatestQuote,
  getQuoteSettings,
  mergeQuoteSettings,
  type QuoteSettings,
  type QuoteSettingsEdit,
} from '@pergola/domain/quotes';

import type { MemberContext } from '../../http/handle';
import { lockProject } from '../projects/load-project';
import { loadQuoteDefaults } from './quote-defaults';
import { selectQuoteRows, toSettingsColumns, type QuoteRow } from './quote-rows';
import { recordQuoteHistory, updateQuote } from './update-quote';

type DraftInput = { id: string; projectId: string } & QuoteSettingsEdit;

async function loadDefaultSettings({ transaction, member }: MemberContext): Promise<QuoteSettings> {
  const { defaults } = await loadQuoteDefaults(transaction);
  const { defaultVatPct, language } = await transaction
    .selectFrom(['companies', 'users'])
    .select(['defaultVatPct', 'users.language'])
    .where('users.id', '=', member.userId)
    .executeTakeFirstOrThrow();
  return createQuoteSettings(defaults, defaultVatPct, language);
}

async function updateDraft(context: MemberContext, draft: QuoteRow, edit: QuoteSettingsEdit): Promise<void> {
  // A frozen quote cannot be overwritten, so it reports no conflict.
  const isFrozen = draft.number !== null;
  const currentSettings = getQuoteSettings(draft);
  const settings = mergeQuoteSettings(currentSettings, { ...edit, overwrite: edit.overwrite || isFrozen });
  if (isDeepStrictEqual(settings, currentSettings)) return;
  if (isFrozen) throw new ProblemError('quote-frozen');
  await updateQuote(context, draft, {
    action: 'quote.updated',
    columns: { ...toSettingsColumns(settings), isAutomatic: false },
  });
}

/** Repeating a save changes nothing, even after the draft has been numbered. */
export async function saveQuoteDraft(
  context: MemberContext,
  { id, projectId, base, overwrite, ...changes }: DraftInput,
): Promise<void> {
  const { transaction, member, now } = context;
  await lockProject(context, projectId);
  const quotes = await selectQuoteRows(transaction).where('projectId', '=', projectId).execute();
  const existingDraft = quotes.find((quote) => quote.id === id);
  if (existingDraft !== undefined)
    return updateDraft(context, existingDraft, { ...changes, base, overwrite });

  const source = findLatestQuote(quotes) ?? (await loadDefaultSettings(context));
  // A device that has not heard of the automatic draft starts its own, which supersedes it.
  await transaction
    .deleteFrom('quotes')
    .where('projectId', '=', projectId)
    .where('isAutomatic', '=', true)
    .execute();
  await transaction
    .insertInto('quotes')
    .values({
      companyId: member.companyId,
      id,
      projectId,
      createdAt: now.toISOString(),
      ...toSettingsColumns({ ...getQuoteSettings(source), ...changes }),
    })
    .execute();
  await recordQuoteHistory(context, { id, projectId, number: null }, { action: 'quote.drafted' });
}

import { mergeEdit, type Edit } from '@pergola/domain/edits';
import { STARTER_QUOTE_DEFAULTS, type QuoteDefaults } from '@pergola/domain/quotes';

import type { Transaction } from '../../db/database';
import type { MemberContext } from '../../http/handle';
import { completeSetupStep } from '../catalog/setup-steps';
import { lockCompany } from '../company/load-company';
import { recordHistory } from '../history/record-history';

export async function loadQuoteDefaults(
  transaction: Transaction,
): Promise<{ defaults: QuoteDefaults; isStarter: boolean }> {
  const row = await transaction.selectFrom('quoteDefaults').select('defaults').executeTakeFirst();
  return { defaults: row?.defaults ?? STARTER_QUOTE_DEFAULTS, isStarter: row === undefined };
}

export async function saveQuoteDefaults(context: MemberContext, edit: Edit<QuoteDefaults>): Promise<void> {
  // quote_defaults has no row to lock before the first save.
  await lockCompany(context);
  const { defaults } = await loadQuoteDefaults(context.transaction);
  const columns = { defaults: JSON.stringify({ ...defaults, ...mergeEdit(defaults, edit) }) };
  await context.transaction
    .insertInto('quoteDefaults')
    .values({ companyId: context.member.companyId, ...columns })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(columns))
    .execute();
  await recordHistory(context, { action: 'quote-defaults.updated' });
  await completeSetupStep(context, 'terms');
}

import type { Company } from '@pergola/domain/accounts';
import { mergeEdit, type Edit } from '@pergola/domain/edits';
import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { listTimeZones } from './list-time-zones';
import { lockCompany } from './load-company';

const CURRENCIES = Intl.supportedValuesOf('currency');

function assertSupported(field: string, value: string, supportedValues: string[]): void {
  if (!supportedValues.includes(value)) {
    throw new ProblemError('invalid-request', { field, reason: `"${field}" has an unsupported value` });
  }
}

/** Totals, ledgers and change orders add up the amounts of different quotes, so all quotes share one currency. */
async function assertCurrencyUnused({ transaction }: MemberContext, currency: string): Promise<void> {
  const quote = await transaction
    .selectFrom('quotes')
    .select('id')
    .where('number', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (quote !== undefined) throw new ProblemError('currency-in-use', { currency });
}

export async function updateCompany(
  context: MemberContext,
  edit: Edit<Omit<Company, 'id'>>,
): Promise<Company> {
  const { transaction, member } = context;
  const { timeZone, currency } = edit;
  if (timeZone !== undefined) assertSupported('timeZone', timeZone, await listTimeZones(transaction));
  if (currency !== undefined) assertSupported('currency', currency, CURRENCIES);

  // The lock keeps a quote from taking a number between the check and the update.
  const company = await lockCompany(context);
  const changes = mergeEdit(company, edit);
  if (changes.nextQuoteNo !== undefined && changes.nextQuoteNo < company.nextQuoteNo) {
    throw new ProblemError('quote-number-too-low', { nextQuoteNo: company.nextQuoteNo });
  }

  if (changes.currency !== undefined && changes.currency !== company.currency)
    await assertCurrencyUnused(context, company.currency);

  await recordHistory(context, { action: 'company.updated', details: changes });
  return transaction
    .updateTable('companies')
    .set({ ...changes, name: (changes.name ?? company.name).trim() })
    .where('id', '=', member.companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

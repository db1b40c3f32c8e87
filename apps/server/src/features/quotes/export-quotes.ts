import { ProblemError } from '@pergola/domain/problems';
import type { Quote } from '@pergola/domain/quotes';
import type { Language } from '@pergola/locale';

import type { LongRunningContext } from '../../http/handle';
import type { SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';
import { loadCompany } from '../company/load-company';
import { listQuotes, type QuoteSelection } from './list-quotes';
import type { QuoteContext } from './quote-context';

const PAGE_SIZE = 500;
const MAX_ROW_COUNT = 20_000;

async function listAllQuotes(context: QuoteContext, selection: QuoteSelection): Promise<Quote[]> {
  const quotes: Quote[] = [];
  let cursor: number | undefined;
  do {
    if (quotes.length >= MAX_ROW_COUNT) throw new ProblemError('too-many-quotes', { limit: MAX_ROW_COUNT });
    const page = await listQuotes(context, { ...selection, cursor, limit: PAGE_SIZE });
    quotes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return quotes;
}

export async function exportQuotes(
  { runTransaction, services, now }: LongRunningContext,
  { language, ...selection }: QuoteSelection & { language: Language },
): Promise<SpreadsheetFile> {
  const { quotes, company } = await runTransaction(async (context) => ({
    quotes: await listAllQuotes(context, selection),
    company: await loadCompany(context),
  }));
  return services.workerPool.run('writeQuotesFile', { quotes, language, timeZone: company.timeZone, now });
}

import { ProblemError } from '@pergola/domain/problems';
import { getDisplayStatus, quoteFieldTexts, quoteStatusTexts, type Quote } from '@pergola/domain/quotes';
import { getCalendarDate } from '@pergola/domain/quotes/dates';
import { defineTexts, type Language } from '@pergola/locale';
import Big from 'big.js';

import { writeSpreadsheet, type SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';
import { listQuotes, type QuoteSelection } from './list-quotes';
import type { QuoteContext } from './quote-context';

const PAGE_SIZE = 500;
const MAX_ROW_COUNT = 20_000;

const texts = defineTexts({
  title: { en: 'Quotes', he: 'הצעות מחיר' },
  number: { en: 'Number', he: 'מספר' },
  date: { en: 'Date', he: 'תאריך' },
  status: { en: 'Status', he: 'סטטוס' },
  validUntil: { en: 'Valid until', he: 'בתוקף עד' },
  discountPct: { en: 'Discount %', he: 'אחוז הנחה' },
  vatPct: { en: 'VAT %', he: 'אחוז מע״מ' },
});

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
  context: QuoteContext,
  { language, ...selection }: QuoteSelection & { language: Language },
): Promise<SpreadsheetFile> {
  const t = texts[language];
  const tField = quoteFieldTexts[language];
  const tStatus = quoteStatusTexts[language];
  const { timeZone } = await context.transaction
    .selectFrom('companies')
    .select('timeZone')
    .executeTakeFirstOrThrow();
  const balanceColumns = (['agreed', 'invoiced', 'received', 'owed'] as const).map((key) => ({
    heading: tField(key),
    type: 'money' as const,
    getValue: (quote: Quote) => quote.balance[key],
  }));

  return writeSpreadsheet<Quote>(
    {
      title: t('title'),
      language,
      rows: await listAllQuotes(context, selection),
      columns: [
        { heading: t('number'), type: 'number', getValue: (quote) => quote.number },
        {
          heading: t('date'),
          type: 'date',
          getValue: (quote) => getCalendarDate(new Date(quote.createdAt), timeZone),
        },
        { heading: tField('projectName'), type: 'text', getValue: (quote) => quote.projectName },
        { heading: tField('customer'), type: 'text', getValue: (quote) => quote.customerName },
        {
          heading: t('status'),
          type: 'text',
          getValue: (quote) => tStatus(getDisplayStatus(quote, context.now)),
        },
        { heading: t('validUntil'), type: 'date', getValue: (quote) => quote.validUntil },
        { heading: tField('subtotal'), type: 'money', getValue: (quote) => quote.subtotal },
        {
          heading: t('discountPct'),
          type: 'number',
          getValue: (quote) => new Big(quote.discountPct).toFixed(2),
        },
        { heading: t('vatPct'), type: 'number', getValue: (quote) => quote.vatPct },
        { heading: tField('total'), type: 'money', getValue: (quote) => quote.total },
        ...balanceColumns,
      ],
    },
    'xlsx',
  );
}

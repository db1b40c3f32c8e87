import { getDisplayStatus, quoteFieldTexts, quoteStatusTexts, type Quote } from '@pergola/domain/quotes';
import { getCalendarDate } from '@pergola/domain/quotes/dates';
import { defineTexts, type Language } from '@pergola/locale';
import Big from 'big.js';

import { writeSpreadsheet, type SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';

interface QuotesFileInput {
  quotes: Quote[];
  language: Language;
  timeZone: string;
  now: Date;
}

const texts = defineTexts({
  title: { en: 'Quotes', he: 'הצעות מחיר' },
  number: { en: 'Number', he: 'מספר' },
  date: { en: 'Date', he: 'תאריך' },
  status: { en: 'Status', he: 'סטטוס' },
  validUntil: { en: 'Valid until', he: 'בתוקף עד' },
  discountPct: { en: 'Discount %', he: 'אחוז הנחה' },
  vatPct: { en: 'VAT %', he: 'אחוז מע״מ' },
});

export function writeQuotesFile({
  quotes,
  language,
  timeZone,
  now,
}: QuotesFileInput): Promise<SpreadsheetFile> {
  const t = texts[language];
  const tField = quoteFieldTexts[language];
  const tStatus = quoteStatusTexts[language];
  const balanceColumns = (['agreed', 'invoiced', 'received', 'owed'] as const).map((key) => ({
    heading: tField(key),
    type: 'money' as const,
    getValue: (quote: Quote) => quote.balance[key],
  }));

  return writeSpreadsheet<Quote>(
    {
      title: t('title'),
      language,
      rows: quotes,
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
          getValue: (quote) => tStatus(getDisplayStatus(quote, now)),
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

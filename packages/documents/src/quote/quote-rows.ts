import { quoteFieldTexts, type QuoteContent, type ReplacedOrder } from '@pergola/domain/quotes';
import type { DecimalString } from '@pergola/engine';
import { formatMoney, formatPct, isolateLtr, isolateText } from '@pergola/locale';
import Big from 'big.js';

import { quoteTexts } from './texts';

// The PDF, the app and the customer's page all show these rows.

/** The amounts between the lines and the total. */
export function listTotalSteps(content: QuoteContent): { label: string; amount: DecimalString }[] {
  const { totals, discountPct, vatPct, language } = content;
  const t = quoteFieldTexts[language];
  const discountSteps = [
    { label: t('subtotal'), amount: totals.subtotal },
    { label: `${t('discount')} ${formatPct(discountPct)}`, amount: new Big(totals.discount).neg().toFixed() },
  ];
  return [
    ...(new Big(totals.discount).eq(0) ? [] : discountSteps),
    { label: t('afterDiscount'), amount: totals.afterDiscount },
    { label: `${t('vat')} ${formatPct(vatPct)}`, amount: totals.vat },
  ];
}

/** The terms and notes that are not blank. */
export function listClauses({ terms, notes, language }: QuoteContent): { label: string; text: string }[] {
  const t = quoteTexts[language];
  const getFieldName = quoteFieldTexts[language];
  return [
    {
      label: t('delivery'),
      text: terms.deliveryWorkingDays > 0 ? t('deliveryDays', { count: terms.deliveryWorkingDays }) : '',
    },
    { label: getFieldName('warranty'), text: terms.warranty },
    { label: getFieldName('exclusions'), text: terms.exclusions },
    { label: getFieldName('otherTerms'), text: terms.otherTerms },
    { label: getFieldName('notes'), text: notes },
  ].filter(({ text }) => text.trim() !== '');
}

/** What the customer signs for. It names the total, which may be on another page than the signature. */
export function getAcceptanceStatement({ language, company, totals }: QuoteContent, title: string): string {
  return quoteTexts[language]('acceptanceStatement', {
    title,
    company: isolateText(company.name),
    total: formatMoney(totals.total, company.currency),
  });
}

/** A change order's table: what changed, its value before, and its value after. */
export function listChangeRows(
  { totals, language, company }: QuoteContent,
  replacedOrder: ReplacedOrder,
): string[][] {
  const formatAmount = (amount: string): string => formatMoney(amount, company.currency);
  const difference = new Big(totals.total).minus(replacedOrder.total);
  const differenceText = formatAmount(difference.toFixed(2));
  return [
    ...replacedOrder.changes.map(({ label, before, after }) => [label, before ?? '—', after ?? '—']),
    [quoteFieldTexts[language]('total'), formatAmount(replacedOrder.total), formatAmount(totals.total)],
    [
      quoteTexts[language]('difference'),
      '',
      difference.gt(0) ? isolateLtr(`+${differenceText}`) : differenceText,
    ],
  ];
}

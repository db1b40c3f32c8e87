import { getStageAmounts, quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { formatDecimal, formatMoney } from '@pergola/locale';

import {
  CAPTION,
  CONTENT_WIDTH,
  createRule,
  createSpace,
  layOutColumns,
  layOutGrid,
  layOutHeading,
  layOutText,
  type Block,
} from '../page';
import { quoteTexts } from './texts';

const TERM_LABEL_WIDTH = 112;
const TERM_TEXT_WIDTH = CONTENT_WIDTH - TERM_LABEL_WIDTH;

export function layOutPaymentStages({ terms, totals, language, company }: QuoteContent): Block[] {
  const stages = getStageAmounts(terms.paymentStages, totals.total);
  if (stages.length === 0) return [];
  return [
    ...layOutHeading(quoteFieldTexts[language]('paymentStages')),
    ...layOutGrid(stages, stages.length > 3 ? 4 : 3, ({ label, pct, amount }, width) => [
      createRule('accent', 2),
      createSpace(6),
      ...layOutText(`${formatDecimal(pct)}%`, { ...CAPTION, width }),
      ...layOutText(formatMoney(amount, company.currency), { style: 'heading', width }),
      ...layOutText(label, { width }),
      createSpace(8),
    ]),
  ];
}

export function layOutTerms({ terms, notes, language }: QuoteContent): Block[] {
  const t = quoteTexts[language];
  const getFieldName = quoteFieldTexts[language];
  const clauses = [
    {
      label: t('delivery'),
      text: terms.deliveryWorkingDays > 0 ? t('deliveryDays', { count: terms.deliveryWorkingDays }) : '',
    },
    { label: getFieldName('warranty'), text: terms.warranty },
    { label: getFieldName('exclusions'), text: terms.exclusions },
    { label: getFieldName('otherTerms'), text: terms.otherTerms },
    { label: getFieldName('notes'), text: notes },
  ].filter(({ text }) => text.trim() !== '');
  if (clauses.length === 0) return [];

  const addRule = (lines: Block[]): Block[] => [createRule(), createSpace(5), ...lines, createSpace(5)];
  return [
    ...layOutHeading(t('terms')),
    ...clauses.flatMap(({ label, text }) =>
      layOutColumns([
        {
          width: TERM_LABEL_WIDTH,
          blocks: addRule(layOutText(label, { color: 'muted', width: TERM_LABEL_WIDTH })),
        },
        { width: TERM_TEXT_WIDTH, blocks: addRule(layOutText(text, { width: TERM_TEXT_WIDTH })) },
      ]),
    ),
  ];
}

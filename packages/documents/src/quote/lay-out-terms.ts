import { getStageAmounts, quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { formatMoney, formatPct } from '@pergola/locale';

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
import { listClauses } from './quote-rows';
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
      ...layOutText(formatPct(pct), { ...CAPTION, width }),
      ...layOutText(formatMoney(amount, company.currency), { style: 'heading', width }),
      ...layOutText(label, { width }),
      createSpace(8),
    ]),
  ];
}

export function layOutTerms(content: QuoteContent): Block[] {
  const t = quoteTexts[content.language];
  const clauses = listClauses(content);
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

import { getStageAmounts, quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { getSummaryLines } from '@pergola/domain/quotes/prices';
import { formatMoney, formatPct, isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Panel, Stack, Text, useLanguage, useTexts, ValueRow } from '../../../ui';
import { TotalsRows } from '../totals-rows';
import { detailsTexts } from './details-texts';
import { PergolaSummary } from './pergola-summary';

export function ContentsPanel({ content }: { content: QuoteContent }): ReactNode {
  const t = useTexts(detailsTexts);
  const tField = useTexts(quoteFieldTexts);
  const language = useLanguage();
  const { currency } = content.company;
  return (
    <Panel title={t('contents')} isList>
      {content.designs.map((design) => (
        <PergolaSummary key={design.id} content={content} design={design} />
      ))}
      <Stack gap="sm" padding="lg">
        {getSummaryLines(content, language).map((line) => (
          <ValueRow key={line.key} label={line.name} value={formatMoney(line.lineTotal, currency)} />
        ))}
      </Stack>
      <Stack padding="lg">
        <TotalsRows content={content} />
      </Stack>
      <Stack gap="sm" padding="lg">
        <Text variant="strong">{tField('paymentStages')}</Text>
        {getStageAmounts(content.terms.paymentStages, content.totals.total).map((stage, index) => (
          <ValueRow
            key={index}
            label={`${formatPct(stage.pct)} · ${isolateText(stage.label)}`}
            value={formatMoney(stage.amount, currency)}
          />
        ))}
      </Stack>
      {content.notes !== '' && (
        <Stack gap="sm" padding="lg">
          <Text variant="strong">{tField('notes')}</Text>
          <Text>{content.notes}</Text>
        </Stack>
      )}
    </Panel>
  );
}

import type { Quote, QuoteCopy } from '@pergola/domain/quotes';
import { describeQuoteChanges } from '@pergola/domain/quotes/content';
import { useState, type ReactNode } from 'react';

import { ChoiceGroup, Panel, QueryView, useLanguage, useTexts } from '../../../ui';
import { ChangeList } from '../change-list';
import { useQuote } from '../quote-queries';
import { detailsTexts } from './details-texts';

/** Starts from the order that `copy` changes, or else the quote before it. Renders nothing with no other quote. */
export function ComparisonPanel({ copy, otherQuotes }: { copy: QuoteCopy; otherQuotes: Quote[] }): ReactNode {
  const t = useTexts(detailsTexts);
  const language = useLanguage();
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = otherQuotes.filter((quote) => quote.number !== null);
  const previousQuote =
    candidates.find((quote) => Number(quote.number) < copy.issue.number) ?? candidates.at(-1);
  const baseId = selectedId ?? copy.content.replacedOrder?.quoteId ?? previousQuote?.id;
  const baseQuote = useQuote(baseId);
  if (baseId === undefined) return null;

  return (
    <Panel title={t('comparison')}>
      <ChoiceGroup
        label={t('comparedWith')}
        appearance="chips"
        options={candidates.map((quote) => ({ value: quote.id, label: String(quote.number) }))}
        value={baseId}
        onChange={setSelectedId}
      />
      <QueryView query={baseQuote}>
        {(base) =>
          base.copy && (
            <ChangeList changes={describeQuoteChanges(base.copy.content, copy.content, language)} />
          )
        }
      </QueryView>
    </Panel>
  );
}

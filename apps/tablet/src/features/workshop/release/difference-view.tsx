import type { ReleaseDraft } from '@pergola/api/routes/workshop-work-orders';
import type { QuoteChange } from '@pergola/domain/quotes';
import { compareRevisions, describeMeasurementChanges, listSawParts } from '@pergola/domain/workshop';
import {
  assembleProject,
  calculateProject,
  quoteTotals,
  type AssembledProject,
  type Design,
} from '@pergola/engine';
import { formatDecimal, getPergolaName } from '@pergola/locale';
import { useMemo, type ReactNode } from 'react';

import { Divider, Stack, Text, useLanguage, useTexts, ValueRow } from '../../../ui';
import { ChangeList } from '../../quotes/change-list';
import { useQuote } from '../../quotes/quote-queries';
import { useFormatters, usePermission } from '../../session';
import { RevisionChangesView } from '../work-order/revision-changes-view';
import { releaseTexts } from './texts';

function PriceComparison({ quoteId, designs }: { quoteId: string; designs: Design[] }): ReactNode {
  const t = useTexts(releaseTexts);
  const { formatMoney } = useFormatters();
  const content = useQuote(quoteId).data?.copy?.content;
  if (content === undefined) return null;
  const { subtotal } = calculateProject({ designs, adjustments: content.adjustments }, content.priceList);
  const { total } = quoteTotals({ ...content, lineTotals: [subtotal] });
  return (
    <Stack gap="xs">
      <ValueRow label={t('agreedPrice')} value={formatMoney(content.totals.total)} />
      {total !== content.totals.total && <ValueRow label={t('measuredPrice')} value={formatMoney(total)} />}
    </Stack>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Stack padding="lg" role="group" aria-label={title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </Stack>
      <Divider />
    </>
  );
}

function countBars({ cutList }: AssembledProject): number {
  return cutList.reduce((sum, group) => sum + group.bars.length, 0);
}

interface DifferenceViewProps {
  draft: ReleaseDraft;
  designs: Design[];
  /** `designs`, assembled without a problem. */
  measured: AssembledProject;
}

export function DifferenceView({ draft, designs, measured }: DifferenceViewProps): ReactNode {
  const t = useTexts(releaseTexts);
  const language = useLanguage();
  const canViewQuotes = usePermission('quotes.view');
  const { agreedDesigns, catalog, workOrder } = draft;
  const agreed = useMemo(() => assembleProject(agreedDesigns, catalog), [agreedDesigns, catalog]);

  const designChanges = agreedDesigns.flatMap((agreedDesign, index) => {
    const prefix = designs.length > 1 ? `${getPergolaName(designs, agreedDesign.id, language)}: ` : '';
    const changes = describeMeasurementChanges(
      agreedDesign,
      designs[index] ?? agreedDesign,
      catalog,
      language,
    );
    return changes.map((change) => ({ ...change, label: prefix + change.label }));
  });
  const totalChanges: QuoteChange[] = [
    { label: t('barCount'), before: String(countBars(agreed)), after: String(countBars(measured)) },
    { label: t('weight'), before: formatDecimal(agreed.weightKg), after: formatDecimal(measured.weightKg) },
  ].filter(({ before, after }) => before !== after);

  return (
    <>
      <Section title={t('difference')}>
        <ChangeList changes={[...designChanges, ...totalChanges]} />
        {canViewQuotes && <PriceComparison quoteId={draft.quoteId} designs={designs} />}
      </Section>
      {workOrder && (
        <Section title={t('partChanges', { revision: workOrder.revision })}>
          <RevisionChangesView
            changes={compareRevisions(workOrder, { ...measured, sawParts: listSawParts(measured) })}
          />
        </Section>
      )}
    </>
  );
}

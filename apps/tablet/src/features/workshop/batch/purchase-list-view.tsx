import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import { describeCoating } from '@pergola/domain/descriptions';
import {
  listPurchaseSections,
  sumBarWeightsKg,
  type Batch,
  type PurchaseLine,
  type PurchaseList,
  type PurchaseSection,
} from '@pergola/domain/workshop';
import { formatDecimal, formatSize, getLocalizedName, unitTerms } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';

import { EmptyState, Notice, QueryView, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { GroupHeading, RuledRow } from '../../cut-list/ruled-row';
import { usePurchaseList } from '../workshop-queries';
import { batchTexts } from './texts';

function PurchaseRow({ line }: { line: PurchaseLine }): ReactNode {
  const t = useTexts(batchTexts);
  const language = useLanguage();
  const { coating, lengthMm, widthMm, qty, weightKg } = line;
  return (
    <RuledRow>
      <Stack gap="none" grow>
        <Text variant="strong">{getLocalizedName(line, language)}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            coating && describeCoating(coating, language),
            line.code,
            weightKg && t('kg', { weightKg }),
          ])}
        </Text>
      </Stack>
      {widthMm !== undefined && <Text variant="strong">{t('width', { widthMm })}</Text>}
      <Text variant="title">
        {lengthMm === undefined
          ? `${formatDecimal(qty)} ${unitTerms[language](line.unit)}`
          : formatSize(qty, lengthMm)}
      </Text>
    </RuledRow>
  );
}

function SectionHeading({ section: { name, lines } }: { section: PurchaseSection }): ReactNode {
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const hasBars = lines.some((line) => line.kind === 'bars');
  return (
    <GroupHeading
      title={tProduction(name)}
      details={hasBars ? t('barWeight', { weightKg: sumBarWeightsKg(lines) }) : undefined}
    />
  );
}

function PurchaseLines({ batch, list }: { batch: Batch; list: PurchaseList }): ReactNode {
  const t = useTexts(batchTexts);
  const rows = listPurchaseSections(list).flatMap((section) =>
    section.lines.map((line) => ({ section, line })),
  );
  if (rows.length === 0) return <EmptyState icon={PackageCheck} title={t('nothingToBuy')} />;
  return (
    <FlashList
      key={list.contentHash}
      tabIndex={0}
      data={rows}
      ListHeaderComponent={
        list.order === null && batch.revision > 1 ? (
          <Stack padding="lg">
            <Notice tone="warning" message={t('replannedBeforeOrder')} />
          </Stack>
        ) : null
      }
      renderItem={({ item: { section, line } }) => (
        <>
          {line === section.lines[0] && <SectionHeading section={section} />}
          <PurchaseRow line={line} />
        </>
      )}
    />
  );
}

export function PurchaseListView({ batch }: { batch: Batch }): ReactNode {
  const query = usePurchaseList(batch);
  return <QueryView query={query}>{(list) => <PurchaseLines batch={batch} list={list} />}</QueryView>;
}

import { workshopRoutes } from '@pergola/api/routes/workshop';
import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import { describeCoating } from '@pergola/domain/descriptions';
import { sumBarWeightsKg, type PurchaseLine } from '@pergola/domain/workshop';
import { formatDecimal, formatSize, getLocalizedName, unitTerms } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';

import { EmptyState, QueryView, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { GroupHeading, RuledRow } from '../../cut-list/ruled-row';
import { useApi } from '../../session';
import { useLiveQuery, WORKSHOP_KEY } from '../workshop-queries';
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

function PurchaseLines({ lines }: { lines: PurchaseLine[] }): ReactNode {
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const barWeight = t('kg', { weightKg: sumBarWeightsKg(lines) });
  if (lines.length === 0) return <EmptyState icon={PackageCheck} title={t('nothingToBuy')} />;
  return (
    <FlashList
      tabIndex={0}
      data={lines}
      renderItem={({ item: line, index }) => (
        <>
          {line.kind !== lines[index - 1]?.kind && (
            <GroupHeading
              title={tProduction(line.kind)}
              details={line.kind === 'bars' ? barWeight : undefined}
            />
          )}
          <PurchaseRow line={line} />
        </>
      )}
    />
  );
}

export function PurchaseList({ batchId }: { batchId: string }): ReactNode {
  const api = useApi();
  const query = useLiveQuery({
    queryKey: [WORKSHOP_KEY, 'purchases', batchId],
    queryFn: () => api.call(workshopRoutes.listBatchPurchases, { params: { id: batchId } }),
  });
  return <QueryView query={query}>{({ items }) => <PurchaseLines lines={items} />}</QueryView>;
}

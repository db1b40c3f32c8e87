import { workshopRoutes } from '@pergola/api/routes/workshop';
import { productionTexts } from '@pergola/documents/saw-list';
import { isOrderOutdated, type Batch, type PurchaseList } from '@pergola/domain/workshop';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services';
import { ErrorNotice, Row, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useApi, useFormatters } from '../../session';
import { usePurchaseList } from '../workshop-queries';
import { MarkOrderedDialog } from './mark-ordered-dialog';
import { batchTexts } from './texts';

const FORMATS = ['xlsx', 'pdf'] as const;

function canMarkOrdered({ items, order }: PurchaseList): boolean {
  return order === null ? items.length > 0 : isOrderOutdated(order);
}

export function PurchaseFooter({ batch }: { batch: Batch }): ReactNode {
  const { id, number, orderedAt } = batch;
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const language = useLanguage();
  const api = useApi();
  const { sharing } = useServices();
  const offlineReason = useOfflineReason();
  const { formatDate } = useFormatters();
  const { data: list } = usePurchaseList(batch);
  const [listToMark, setListToMark] = useState<PurchaseList | null>(null);
  const exportList = useMutation({
    async mutationFn(format: (typeof FORMATS)[number]) {
      const file = await api.call(workshopRoutes.exportBatchPurchases, {
        params: { id },
        query: { format, language },
      });
      await sharing.exportFile({
        ...file,
        name: `${tProduction('purchaseList')} - ${tProduction('batch', { number })}.${format}`,
      });
      // An exported list usually goes to the supplier, and only a marked list is watched for changes.
      if (list && canMarkOrdered(list)) setListToMark(list);
    },
  });
  return (
    <Stack gap="sm">
      <ErrorNotice error={exportList.error} />
      <Row gap="sm" justify="flex-end" wrap>
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {offlineReason ??
            (orderedAt ? t('orderedHint', { date: formatDate(orderedAt) }) : t('purchaseHint'))}
        </Text>
        {list && canMarkOrdered(list) && (
          <RequestButton
            label={t(list.order ? 'confirmChanges' : 'markOrdered')}
            onPress={() => setListToMark(list)}
          />
        )}
        {FORMATS.map((format) => (
          <RequestButton
            key={format}
            variant={format === 'pdf' ? 'primary' : 'secondary'}
            label={t(`export-${format}`)}
            isBusy={exportList.isPending && exportList.variables === format}
            onPress={() => exportList.mutate(format)}
          />
        ))}
      </Row>
      {listToMark && <MarkOrderedDialog batchId={id} list={listToMark} onClose={() => setListToMark(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ hint: { flexGrow: 1, flexShrink: 0, flexBasis: 320, maxWidth: '100%' } });

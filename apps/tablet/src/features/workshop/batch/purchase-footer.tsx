import { workshopRoutes } from '@pergola/api/routes/workshop';
import { productionTexts } from '@pergola/documents/saw-list';
import type { Batch } from '@pergola/domain/workshop';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services';
import { ErrorNotice, Row, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useApi } from '../../session';
import { batchTexts } from './texts';

const FORMATS = ['xlsx', 'pdf'] as const;

export function PurchaseFooter({ batch: { id, number } }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const language = useLanguage();
  const api = useApi();
  const { sharing } = useServices();
  const offlineReason = useOfflineReason();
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
    },
  });
  return (
    <Stack gap="sm">
      <ErrorNotice error={exportList.error} />
      <Row gap="sm" justify="flex-end" wrap>
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {offlineReason ?? t('purchaseHint')}
        </Text>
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
    </Stack>
  );
}

const styles = StyleSheet.create({ hint: { flexGrow: 1, flexShrink: 0, flexBasis: 320, maxWidth: '100%' } });

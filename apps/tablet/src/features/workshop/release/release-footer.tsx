import type { ReleaseDraft } from '@pergola/api/routes/workshop-work-orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, ErrorNotice, Row, Stack, Text, useLayout, useTexts } from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useFormatters } from '../../session';
import { releaseTexts } from './texts';

interface ReleaseFooterProps {
  deposit: ReleaseDraft['deposit'];
  revision: number;
  isBlocked: boolean;
  request: { isPending: boolean; error: unknown; mutate: () => void };
}

export function ReleaseFooter({ deposit, revision, isBlocked, request }: ReleaseFooterProps): ReactNode {
  const t = useTexts(releaseTexts);
  const { formatMoney } = useFormatters();
  const { isPhone } = useLayout();
  const offlineReason = useOfflineReason();

  function describeDeposit(): string {
    if (deposit.isPaid) return t('depositPaid');
    if (deposit.unpaidAmount === null) return t('depositUnpaid');
    return t('depositUnpaidAmount', { amount: formatMoney(deposit.unpaidAmount) });
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={request.error} />
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="sm" wrap style={styles.status}>
          <Badge tone={deposit.isPaid ? 'success' : 'warning'} label={describeDeposit()} />
          <Text variant="label" color="textMuted">
            {offlineReason ?? t('priceStays')}
          </Text>
        </Row>
        <RequestButton
          variant="primary"
          label={revision === 1 ? t('release') : t('reissue', { revision })}
          grow={isPhone}
          disabled={isBlocked}
          isBusy={request.isPending}
          onPress={request.mutate}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });

import {
  getOutstandingAmount,
  LEDGER_ENTRY_KINDS,
  quoteFieldTexts,
  type LedgerEntryKind,
  type QuoteDetails,
} from '@pergola/domain/quotes';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel, Row, Stack, Text, useTexts } from '../../../ui';
import { OfflineText } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useFormatters, usePermission } from '../../session';
import { useIsOnline } from '../../sync';
import { LedgerEntryDialog } from './ledger-entry-dialog';
import { LedgerEntryRow } from './ledger-entry-row';
import { ledgerTexts } from './ledger-texts';

export function LedgerPanel({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(ledgerTexts);
  const tField = useTexts(quoteFieldTexts);
  const { formatMoney } = useFormatters();
  const canRecord = usePermission('quotes.invoice');
  const isOnline = useIsOnline();
  const [newEntryKind, setNewEntryKind] = useState<LedgerEntryKind | null>(null);
  const { balance, ledgerEntries } = quote;
  const refundDue = getOutstandingAmount(balance, 'refund');
  const figures = [
    ...(['agreed', 'invoiced', 'received'] as const).map((key) => ({
      key,
      label: tField(key),
      amount: balance[key],
    })),
    { key: 'owed', label: refundDue ? t('refundDue') : tField('owed'), amount: refundDue ?? balance.owed },
  ];
  const isDue = {
    invoice: quote.status === 'accepted' && refundDue === null,
    payment: false,
    refund: refundDue !== null,
  };
  const hasPayment = ledgerEntries.some((entry) => entry.kind === 'payment');

  return (
    <>
      <Panel title={t('title')} isList>
        <Row padding="lg" wrap>
          {figures.map(({ key, label, amount }) => (
            <Stack key={key} gap="none" style={styles.figure}>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text variant="heading" testID={`balance-${key}`}>
                {formatMoney(amount)}
              </Text>
            </Stack>
          ))}
        </Row>
        {ledgerEntries.map((entry) => (
          <LedgerEntryRow key={entry.id} quoteId={quote.id} entry={entry} canRemove={canRecord && isOnline} />
        ))}
        {canRecord && (
          <Row gap="sm" padding="lg" wrap>
            {LEDGER_ENTRY_KINDS.filter((kind) => kind !== 'refund' || hasPayment).map((kind) => (
              <RequestButton
                key={kind}
                label={t(`${kind}Action`)}
                variant={isDue[kind] ? 'primary' : 'secondary'}
                onPress={() => setNewEntryKind(kind)}
              />
            ))}
            <OfflineText />
          </Row>
        )}
      </Panel>
      {newEntryKind && (
        <LedgerEntryDialog quote={quote} kind={newEntryKind} onClose={() => setNewEntryKind(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: 120 } });

import { quoteRoutes } from '@pergola/api/routes/quotes';
import {
  getOutstandingAmount,
  LEDGER_ENTRY_KINDS,
  quoteFieldTexts,
  type LedgerEntry,
  type LedgerEntryKind,
  type QuoteDetails,
} from '@pergola/domain/quotes';
import { commonTexts, formatCalendarDate, isolateText } from '@pergola/locale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ConfirmDialog,
  IconButton,
  ListRow,
  Panel,
  Row,
  Stack,
  Text,
  useLanguage,
  useTexts,
} from '../../../ui';
import { useFormatters, usePermission } from '../../session';
import { useIsOnline } from '../../sync';
import { useQuoteMutation } from '../use-quote-mutation';
import { LedgerEntryDialog } from './ledger-entry-dialog';
import { ledgerTexts } from './ledger-texts';

function LedgerEntryRow({
  quoteId,
  entry,
  canRemove,
}: {
  quoteId: string;
  entry: LedgerEntry;
  canRemove: boolean;
}): ReactNode {
  const t = useTexts(ledgerTexts);
  const tCommon = useTexts(commonTexts);
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useQuoteMutation((api) =>
    api.call(quoteRoutes.removeLedgerEntry, { params: { id: quoteId, entryId: entry.id } }),
  );
  const name = entry.reference === '' ? t(entry.kind) : `${t(entry.kind)} ${isolateText(entry.reference)}`;
  const date = formatCalendarDate(entry.date, language);
  return (
    <>
      <ListRow
        title={name}
        subtitle={
          entry.allocationNumber ? `${date} · ${t('allocation', { number: entry.allocationNumber })}` : date
        }
        trailing={
          <>
            <Text variant="strong">
              {formatMoney(entry.kind === 'refund' ? `-${entry.amount}` : entry.amount)}
            </Text>
            {canRemove && (
              <IconButton icon={Trash} label={t('remove', { name })} onPress={() => setIsConfirming(true)} />
            )}
          </>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('remove', { name })}
          message={t('removeMessage')}
          confirmLabel={tCommon('remove')}
          isDestructive
          isBusy={remove.isPending}
          error={remove.error}
          onConfirm={remove.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function LedgerPanel({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(ledgerTexts);
  const tField = useTexts(quoteFieldTexts);
  const tCommon = useTexts(commonTexts);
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
              <Button
                key={kind}
                label={t(`${kind}Action`)}
                variant={isDue[kind] ? 'primary' : 'secondary'}
                disabled={!isOnline}
                onPress={() => setNewEntryKind(kind)}
              />
            ))}
            {!isOnline && <Text color="textMuted">{tCommon('needsConnection')}</Text>}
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

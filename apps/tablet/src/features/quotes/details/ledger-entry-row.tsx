import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { LedgerEntry } from '@pergola/domain/quotes';
import { commonTexts, formatCalendarDate, isolateText } from '@pergola/locale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, IconButton, ListRow, Text, useLanguage, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { useQuoteMutation } from '../use-quote-mutation';
import { ledgerTexts } from './ledger-texts';

interface LedgerEntryRowProps {
  quoteId: string;
  entry: LedgerEntry;
  canRemove: boolean;
}

export function LedgerEntryRow({ quoteId, entry, canRemove }: LedgerEntryRowProps): ReactNode {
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

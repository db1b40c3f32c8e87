import { workshopRoutes } from '@pergola/api/routes/workshop';
import { listSurplusBars, type PurchaseList } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';

import { Notice, Text, Toggle, useTexts } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { useSync } from '../../sync';
import { useWorkshopMutation } from '../workshop-queries';
import { batchTexts } from './texts';

interface MarkOrderedDialogProps {
  batchId: string;
  /** As the user saw it. The server refuses it if it has changed since. */
  list: PurchaseList;
  onClose: () => void;
}

export function MarkOrderedDialog({
  batchId,
  list: { order, contentHash },
  onClose,
}: MarkOrderedDialogProps): ReactNode {
  const t = useTexts(batchTexts);
  const { sendChanges } = useSync();
  const [addsSurplusToRack, setAddsSurplusToRack] = useState(true);
  const markOrdered = useWorkshopMutation(async (api) => {
    // Queued ticks go first, so that a bar already cut is not added to the rack as surplus.
    await sendChanges();
    await api.call(workshopRoutes.markBatchOrdered, {
      params: { id: batchId },
      body: { contentHash, addsSurplusToRack },
    });
  }, onClose);
  const label = t(order ? 'confirmChanges' : 'markOrdered');
  return (
    <RequestDialog
      title={label}
      submitLabel={label}
      request={markOrdered}
      onSubmit={markOrdered.mutate}
      onClose={onClose}
    >
      {order && order.missing.length > 0 && <Notice tone="warning" message={t('orderMissingFirst')} />}
      <Text>{t(order ? 'confirmChangesMessage' : 'markOrderedMessage')}</Text>
      {listSurplusBars(order).length > 0 && (
        <Toggle
          label={t('addSurplus')}
          description={t('addSurplusHint')}
          value={addsSurplusToRack}
          onChange={setAddsSurplusToRack}
        />
      )}
    </RequestDialog>
  );
}

import { workshopRoutes } from '@pergola/api/routes/workshop';
import { isBatchOpen, type Batch } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Text, useTexts } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { usePermission } from '../../session';
import { useSync } from '../../sync';
import { useWorkshopMutation } from '../workshop-queries';
import { batchTexts } from './texts';

/** Renders nothing for a closed batch, or without `manufacturing.delete`. */
export function CancelBatchButton({ batch }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  const { sendChanges } = useSync();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useWorkshopMutation(async (api) => {
    await sendChanges();
    await api.call(workshopRoutes.cancelBatch, { params: { id: batch.id } });
  });
  if (!usePermission('manufacturing.delete') || !isBatchOpen(batch)) return null;
  return (
    <>
      <Button label={t('cancel')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RequestDialog
          title={t('cancel')}
          submitLabel={t('cancel')}
          isDestructive
          request={cancel}
          onSubmit={cancel.mutate}
          onClose={() => setIsConfirming(false)}
        >
          {batch.orderedAt !== null && <Notice tone="warning" message={t('cancelOrderedMessage')} />}
          <Text>{t('cancelMessage')}</Text>
        </RequestDialog>
      )}
    </>
  );
}

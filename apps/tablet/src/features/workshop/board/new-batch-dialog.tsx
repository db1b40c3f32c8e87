import { workshopRoutes } from '@pergola/api/routes/workshop';
import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import { canJoinBatch, MAX_BATCH_JOB_COUNT, type Job } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import { Divider, Notice, Text, Toggle, useLanguage, useTexts } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { useSync } from '../../sync';
import { describeDates } from '../describe-dates';
import { useWorkshopMutation } from '../workshop-queries';
import { boardTexts } from './texts';

export function NewBatchDialog({ jobs, onClose }: { jobs: Job[]; onClose: () => void }): ReactNode {
  const t = useTexts(boardTexts);
  const tProduction = useTexts(productionTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { sendChanges } = useSync();
  const [batchId] = useState(useServices().createId);
  const [candidates] = useState(() => jobs.filter(canJoinBatch));
  const [workOrderIds, setWorkOrderIds] = useState(
    candidates.slice(0, MAX_BATCH_JOB_COUNT).map((job) => job.workOrder.id),
  );
  const [usesOtherStockLengths, setUsesOtherStockLengths] = useState(false);
  const isSelectionValid = workOrderIds.length > 0 && workOrderIds.length <= MAX_BATCH_JOB_COUNT;

  const create = useWorkshopMutation(
    async (api) => {
      // Queued ticks go first, so that bars already cut are not planned again.
      await sendChanges();
      await api.call(workshopRoutes.createBatch, {
        body: { id: batchId, workOrderIds, usesOtherStockLengths },
      });
    },
    () => {
      onClose();
      navigation.navigate('Batch', { batchId });
    },
  );

  return (
    <RequestDialog
      title={t('cutTogether')}
      submitLabel={t('planBatch')}
      request={create}
      onSubmit={() => isSelectionValid && create.mutate()}
      onClose={onClose}
    >
      <Text color="textMuted">{t('chooseJobs')}</Text>
      {candidates.map(({ workOrder, ...job }) => (
        <Toggle
          key={workOrder.id}
          role="checkbox"
          label={joinDetails([job.projectName, job.customerName])}
          description={joinDetails([
            tProduction('workOrder', { number: workOrder.number }),
            t('pieceCount', { count: workOrder.unbatchedPieceCount }),
            ...describeDates(job, language),
          ])}
          value={workOrderIds.includes(workOrder.id)}
          onChange={(isSelected) =>
            setWorkOrderIds(
              isSelected ? [...workOrderIds, workOrder.id] : workOrderIds.filter((id) => id !== workOrder.id),
            )
          }
        />
      ))}
      {!isSelectionValid && (
        <Notice tone="warning" message={t('chooseOne', { limit: MAX_BATCH_JOB_COUNT })} />
      )}
      <Divider />
      <Toggle
        label={t('otherLengths')}
        description={t('otherLengthsHint')}
        value={usesOtherStockLengths}
        onChange={setUsesOtherStockLengths}
      />
    </RequestDialog>
  );
}

import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import { canJoinBatch, isBatchOpen, type BatchSummary } from '@pergola/domain/workshop';
import Factory from 'lucide-react-native/icons/factory';
import Layers from 'lucide-react-native/icons/layers';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../../navigation';
import {
  Badge,
  Button,
  CollapsiblePanel,
  EmptyState,
  ListRow,
  Panel,
  QueryView,
  RuledList,
  useLayout,
  useTexts,
} from '../../../ui';
import { useFormatters, usePermission } from '../../session';
import { BatchStatusBadge } from '../batch/batch-status-badge';
import { batchTexts } from '../batch/texts';
import { useBoard, usePrefetchedLists, type Board } from '../workshop-queries';
import { JobColumns } from './job-columns';
import { NewBatchDialog } from './new-batch-dialog';
import { boardTexts } from './texts';

function BatchRow({ batch }: { batch: BatchSummary }): ReactNode {
  const t = useTexts(productionTexts);
  const tBatch = useTexts(batchTexts);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      icon={Layers}
      title={t('batch', { number: batch.number })}
      subtitle={joinDetails([formatDate(batch.createdAt), ...batch.jobs.map((job) => job.projectName)])}
      trailing={
        batch.hasPurchaseChanges ? (
          <Badge tone="warning" label={tBatch('purchaseChanges')} />
        ) : (
          <BatchStatusBadge status={batch.status} />
        )
      }
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    />
  );
}

function BoardContent({ board }: { board: Board }): ReactNode {
  const t = useTexts(boardTexts);
  usePrefetchedLists(board);
  const activeBatches = board.batches.filter((batch) => isBatchOpen(batch) || batch.hasPurchaseChanges);
  const finishedBatches = board.batches.filter((batch) => !activeBatches.includes(batch));
  if (board.jobs.length === 0 && activeBatches.length === 0)
    return <EmptyState icon={Factory} title={t('empty')} message={t('emptyHint')} />;
  return (
    <>
      {activeBatches.length > 0 && (
        <Panel title={t('openBatches')} isList>
          {activeBatches.map((batch) => (
            <BatchRow key={batch.id} batch={batch} />
          ))}
        </Panel>
      )}
      <JobColumns jobs={board.jobs} />
      {finishedBatches.length > 0 && (
        <CollapsiblePanel title={t('finishedBatches')}>
          <RuledList>
            {finishedBatches.map((batch) => (
              <BatchRow key={batch.id} batch={batch} />
            ))}
          </RuledList>
        </CollapsiblePanel>
      )}
    </>
  );
}

export function BoardScreen(): ReactNode {
  const t = useTexts(boardTexts);
  const navigation = useAppNavigation();
  const query = useBoard();
  const canCreateBatch = usePermission('manufacturing.create') && query.data?.jobs.some(canJoinBatch);
  const [isCreatingBatch, setIsCreatingBatch] = useState(false);
  const { isPhone } = useLayout();
  const newBatchButton = canCreateBatch && (
    <Button variant="primary" label={t('cutTogether')} onPress={() => setIsCreatingBatch(true)} />
  );
  const actions = (
    <>
      <Button icon={Warehouse} label={t('rack')} onPress={() => navigation.navigate('Rack')} />
      {!isPhone && newBatchButton}
    </>
  );
  return (
    <Screen title={t('title')} layout="wide" actions={actions} footer={isPhone && newBatchButton}>
      <QueryView query={query}>{(board) => <BoardContent board={board} />}</QueryView>
      {isCreatingBatch && query.data && (
        <NewBatchDialog jobs={query.data.jobs} onClose={() => setIsCreatingBatch(false)} />
      )}
    </Screen>
  );
}

import { workshopRoutes } from '@pergola/api/routes/workshop';
import { joinDetails } from '@pergola/documents/details';
import { renderBatchHtml } from '@pergola/documents/production';
import { productionTexts } from '@pergola/documents/saw-list';
import { hasPurchaseList, type Batch } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, createOptions, ListRow, Notice, Panel, Stack, Text, useTexts } from '../../../ui';
import { TabBar } from '../../cut-list/tab-bar';
import { PendingScreen } from '../../requests/pending-screen';
import { useApi, useFormatters, usePermission } from '../../session';
import { FinishButton } from '../saw/finish-button';
import { SawFooter } from '../saw/saw-footer';
import { SawListView } from '../saw/saw-list-view';
import { useBatch } from '../workshop-queries';
import { BatchFigures } from './batch-figures';
import { BatchStatusBadge } from './batch-status-badge';
import { CancelBatchButton } from './cancel-batch-button';
import { PurchaseFooter } from './purchase-footer';
import { PurchaseListView } from './purchase-list-view';
import { batchTexts } from './texts';
import { UnplannedBatch } from './unplanned-batch';

type Tab = 'bars' | 'jobs' | 'purchases';

function BatchJobs({ batch }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const navigation = useAppNavigation();
  return (
    <ScrollView>
      <Stack padding="lg">
        <Text color="textMuted">{t('jobsHint')}</Text>
        <Panel isList>
          {batch.jobs.map(({ workOrderId, workOrderNumber, projectName, customerName }) => (
            <ListRow
              key={workOrderId}
              title={tProduction('workOrder', { number: workOrderNumber })}
              subtitle={joinDetails([projectName, customerName])}
              onPress={() => navigation.navigate('WorkOrder', { workOrderId })}
            />
          ))}
        </Panel>
      </Stack>
    </ScrollView>
  );
}

function BatchFooter({ batch, title }: { batch: Batch; title: string }): ReactNode {
  const t = useTexts(batchTexts);
  const api = useApi();
  const params = { id: batch.id };
  return (
    <SawFooter
      bars={batch.bars}
      fileStem={title}
      renderHtml={(input, bars) => renderBatchHtml({ ...input, batch: { ...batch, bars } })}
      fetchPdf={(query) => api.call(workshopRoutes.getBatchPdf, { params, query })}
    >
      {batch.status === 'ready' && (
        <FinishButton
          label={t('finish')}
          bars={batch.bars}
          finishList={() =>
            api.call(workshopRoutes.finishBatch, { params, body: { revision: batch.revision } })
          }
        />
      )}
    </SawFooter>
  );
}

function BatchView({ batch }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  const tProduction = useTexts(productionTexts);
  const { formatDate } = useFormatters();
  const canPurchase = usePermission('manufacturing.create');
  const tabs: Tab[] = canPurchase ? ['bars', 'jobs', 'purchases'] : ['bars', 'jobs'];
  const [tab, setTab] = useState<Tab>('bars');
  const { id, number, status, bars, items, jobs } = batch;
  const header = {
    title: tProduction('batch', { number }),
    subtitle: joinDetails([tProduction('jobCount', { count: jobs.length }), formatDate(batch.createdAt)]),
    actions: <CancelBatchButton batch={batch} />,
  };

  if (status === 'cancelled' && hasPurchaseList(batch) && canPurchase) {
    return (
      <Screen {...header} layout="list" footer={<PurchaseFooter batch={batch} />}>
        <Notice tone={batch.hasPurchaseChanges ? 'warning' : 'info'} message={t('cancelledAfterOrder')} />
        <PurchaseListView batch={batch} />
      </Screen>
    );
  }
  if (status !== 'ready' && status !== 'finished') {
    return (
      <Screen {...header}>
        <UnplannedBatch batch={batch} />
      </Screen>
    );
  }
  const jobsAwaitingReissue = jobs.filter((job) => job.needsReissue && status === 'ready');
  const footer =
    tab === 'purchases' ? (
      <PurchaseFooter batch={batch} />
    ) : (
      <BatchFooter batch={batch} title={header.title} />
    );
  return (
    <Screen {...header} layout="list" footer={footer}>
      {jobsAwaitingReissue.map(({ workOrderNumber }) => (
        <Notice
          key={workOrderNumber}
          tone="warning"
          message={t('changeOrder', { number: workOrderNumber })}
        />
      ))}
      {batch.hasPurchaseChanges && (
        <Notice tone="warning" message={t('purchaseChangesMessage')}>
          {canPurchase && tab !== 'purchases' && (
            <Button label={t('showChanges')} onPress={() => setTab('purchases')} />
          )}
        </Notice>
      )}
      <TabBar options={createOptions(tabs, t)} value={tab} onChange={setTab}>
        {status === 'finished' && <BatchStatusBadge status={status} />}
      </TabBar>
      {tab === 'bars' && (
        <SawListView
          owner={{ kind: 'batch', id, number }}
          bars={bars}
          items={items}
          isOpen={status === 'ready'}
          header={<BatchFigures batch={batch} />}
        />
      )}
      {tab === 'jobs' && <BatchJobs batch={batch} />}
      {tab === 'purchases' && <PurchaseListView batch={batch} />}
    </Screen>
  );
}

export function BatchScreen({ batchId }: ScreenProps<'Batch'>): ReactNode {
  const t = useTexts(batchTexts);
  const query = useBatch(batchId);
  return query.data ? (
    <BatchView key={batchId} batch={query.data} />
  ) : (
    <PendingScreen title={t('title')} query={query} />
  );
}

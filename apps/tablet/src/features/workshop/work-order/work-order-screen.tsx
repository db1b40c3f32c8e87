import { workshopRoutes } from '@pergola/api/routes/workshop';
import { joinDetails } from '@pergola/documents/details';
import { renderWorkOrderHtml } from '@pergola/documents/production';
import { productionTexts } from '@pergola/documents/saw-list';
import { findPendingBatch, type WorkOrder } from '@pergola/domain/workshop';
import { useMemo, type ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, Notice, useTexts } from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { useApi, usePermission } from '../../session';
import { FinishButton } from '../saw/finish-button';
import { SawFooter } from '../saw/saw-footer';
import { useWorkOrder } from '../workshop-queries';
import { workOrderTexts } from './texts';
import { WorkOrderMenu } from './work-order-menu';
import { WorkOrderTabs } from './work-order-tabs';

function WorkOrderView({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const t = useTexts(workOrderTexts);
  const tProduction = useTexts(productionTexts);
  const api = useApi();
  const navigation = useAppNavigation();
  const canRelease = usePermission('manufacturing.release');
  const { number, revision, status, projectId, projectName, needsReissue } = workOrder;
  const ownBars = useMemo(() => workOrder.bars.filter((bar) => bar.batchId === null), [workOrder.bars]);
  const params = { id: workOrder.id };
  const title = tProduction('workOrder', { number });
  const revisionName = tProduction('revision', { revision });
  const subtitle = joinDetails([projectName, workOrder.customerName, revisionName]);
  const fileStem = `${title} - ${revisionName} - ${projectName}`;

  if (status === 'cancelled') {
    return (
      <Screen title={title} subtitle={subtitle}>
        <Notice tone="danger" message={t('cancelled')} />
      </Screen>
    );
  }

  const pendingBatch = findPendingBatch(workOrder);
  const footer = (
    <SawFooter
      bars={ownBars}
      fileStem={fileStem}
      renderHtml={(input, bars) => renderWorkOrderHtml({ ...input, workOrder: { ...workOrder, bars } })}
      fetchPdf={(query) => api.call(workshopRoutes.getWorkOrderPdf, { params, query })}
    >
      {pendingBatch && !needsReissue && (
        <Button
          variant="primary"
          label={t('openBatch', { number: pendingBatch.number })}
          onPress={() => navigation.navigate('Batch', { batchId: pendingBatch.id })}
        />
      )}
      {status === 'in_production' && !pendingBatch && !needsReissue && (
        <FinishButton
          label={t('finish')}
          bars={ownBars}
          finishList={() => api.call(workshopRoutes.finishWorkOrder, { params, body: { revision } })}
        />
      )}
    </SawFooter>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      layout="list"
      actions={<WorkOrderMenu workOrder={workOrder} title={title} fileStem={fileStem} />}
      footer={footer}
    >
      {needsReissue && (
        <Notice tone="warning" message={t('changeOrder')}>
          {canRelease && (
            <Button
              variant="primary"
              label={t('reissue')}
              onPress={() => navigation.navigate('Release', { projectId })}
            />
          )}
        </Notice>
      )}
      <WorkOrderTabs workOrder={workOrder} ownBars={ownBars} />
    </Screen>
  );
}

export function WorkOrderScreen({ workOrderId }: ScreenProps<'WorkOrder'>): ReactNode {
  const t = useTexts(workOrderTexts);
  const query = useWorkOrder(workOrderId);
  return query.data ? (
    <WorkOrderView key={workOrderId} workOrder={query.data} />
  ) : (
    <PendingScreen title={t('title')} query={query} />
  );
}

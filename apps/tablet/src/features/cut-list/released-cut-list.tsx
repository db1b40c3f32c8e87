import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { ReactNode } from 'react';

import { useTexts } from '../../ui';
import { PendingScreen } from '../requests/pending-screen';
import { useApi } from '../session';
import { WorkOrderScreen } from '../workshop/work-order/work-order-screen';
import { useBoard, useLiveQuery, WORKSHOP_KEY } from '../workshop/workshop-queries';
import { cutListTexts } from './texts';

/** A released project's cut list is its work order, because the live design may have changed since. */
export function ReleasedCutList({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(cutListTexts);
  const api = useApi();
  const query = useLiveQuery({
    queryKey: [WORKSHOP_KEY, 'project', projectId],
    queryFn: () => api.call(workshopRoutes.getProjectWorkOrderId, { params: { id: projectId } }),
  });
  // Offline, the cached board may still name the work order.
  const job = useBoard().data?.jobs.find((candidate) => candidate.projectId === projectId);
  const workOrderId = query.data?.workOrderId ?? job?.workOrder?.id;
  return workOrderId ? (
    <WorkOrderScreen workOrderId={workOrderId} />
  ) : (
    <PendingScreen title={t('title')} query={query} />
  );
}

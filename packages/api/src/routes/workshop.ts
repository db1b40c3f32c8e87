import { batchRoutes } from './workshop-batches';
import { rackRoutes } from './workshop-rack';
import { workOrderRoutes } from './workshop-work-orders';

export const workshopRoutes = { ...workOrderRoutes, ...batchRoutes, ...rackRoutes };

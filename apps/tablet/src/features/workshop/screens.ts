import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    Release: { projectId: string };
    WorkOrder: { workOrderId: string };
    Batch: { batchId: string };
    Rack: undefined;
  }
}

export const workshopScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Workshop',
    path: 'workshop',
    section: 'Workshop',
    permission: 'manufacturing.view',
  }),
  defineScreen({
    name: 'Release',
    path: 'workshop/release/:projectId',
    section: 'Workshop',
    permission: 'manufacturing.release',
  }),
  defineScreen({
    name: 'WorkOrder',
    path: 'workshop/work-orders/:workOrderId',
    section: 'Workshop',
    permission: 'manufacturing.view',
  }),
  defineScreen({
    name: 'Batch',
    path: 'workshop/batches/:batchId',
    section: 'Workshop',
    permission: 'manufacturing.view',
  }),
  defineScreen({
    name: 'Rack',
    path: 'workshop/rack',
    section: 'Workshop',
    permission: 'manufacturing.view',
  }),
  defineScreen({
    name: 'CutList',
    path: 'projects/:projectId/cut-list',
    section: 'Projects',
    permission: 'manufacturing.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
  }),
];

import { defineScreen, type ScreenDefinition } from '../../navigation';
import type * as ScreenComponents from './screen-components';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    Release: { projectId: string };
    WorkOrder: { workOrderId: string };
    Batch: { batchId: string };
    Rack: undefined;
  }
}

type Components = typeof ScreenComponents;

/** The screens load as one chunk, because Metro loads a module that two chunks share at start. */
async function loadScreen<Name extends keyof Components>(name: Name): Promise<{ default: Components[Name] }> {
  const components: Components = await import('./screen-components');
  return { default: components[name] };
}

export const workshopScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Workshop',
    path: 'workshop',
    section: 'Workshop',
    permission: 'manufacturing.view',
    load: () => loadScreen('BoardScreen'),
  }),
  defineScreen({
    name: 'Release',
    path: 'workshop/release/:projectId',
    section: 'Workshop',
    permission: 'manufacturing.release',
    load: () => loadScreen('ReleaseScreen'),
  }),
  defineScreen({
    name: 'WorkOrder',
    path: 'workshop/work-orders/:workOrderId',
    section: 'Workshop',
    permission: 'manufacturing.view',
    load: () => loadScreen('WorkOrderScreen'),
  }),
  defineScreen({
    name: 'Batch',
    path: 'workshop/batches/:batchId',
    section: 'Workshop',
    permission: 'manufacturing.view',
    load: () => loadScreen('BatchScreen'),
  }),
  defineScreen({
    name: 'Rack',
    path: 'workshop/rack',
    section: 'Workshop',
    permission: 'manufacturing.view',
    load: () => loadScreen('RackScreen'),
  }),
  defineScreen({
    name: 'CutList',
    path: 'projects/:projectId/cut-list',
    section: 'Projects',
    permission: 'manufacturing.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
    load: () => loadScreen('CutListScreen'),
  }),
];

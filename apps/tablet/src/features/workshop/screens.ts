import { defineScreen, type ScreenDefinition } from '../../navigation';

export const workshopScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'CutList',
    path: 'projects/:projectId/cut-list',
    section: 'Projects',
    permission: 'manufacturing.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
    load: () => import('../cut-list/cut-list-screen'),
  }),
];

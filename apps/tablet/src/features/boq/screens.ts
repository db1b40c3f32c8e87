import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const boqScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Boq',
    path: 'projects/:projectId/boq',
    section: 'Projects',
    permission: 'boq.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
  }),
];

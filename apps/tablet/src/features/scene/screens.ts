import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';
import type { ScreenTarget } from '../../navigation/screen-params';

function getParent({ projectId }: { projectId: string }): ScreenTarget {
  return { name: 'ProjectEditor', params: { projectId } };
}

export const sceneScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Viewer',
    path: 'projects/:projectId/3d',
    section: 'Projects',
    permission: 'design.view',
    getParent,
  }),
  defineScreen({
    name: 'Ar',
    path: 'projects/:projectId/ar',
    section: 'Projects',
    permission: 'design.ar',
    getParent,
  }),
];

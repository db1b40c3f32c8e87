import { defineScreen, type ScreenDefinition } from '../../navigation';

export const galleryScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Gallery',
    path: 'projects/:projectId/gallery',
    section: 'Projects',
    permission: 'design.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
  }),
];

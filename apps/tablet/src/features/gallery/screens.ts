import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const galleryScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Gallery',
    path: 'projects/:projectId/gallery',
    section: 'Projects',
    permission: 'design.view',
    getParent: ({ projectId }) => ({ name: 'ProjectEditor', params: { projectId } }),
  }),
];

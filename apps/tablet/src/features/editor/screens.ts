import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const editorScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'NewProject',
    path: 'projects/new',
    section: 'Projects',
    permission: 'project.create',
  }),
  defineScreen({
    name: 'ProjectEditor',
    path: 'projects/:projectId',
    section: 'Projects',
    permission: 'project.view',
  }),
];

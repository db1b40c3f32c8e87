import { defineScreen, type ScreenDefinition } from '../../navigation';

export const editorScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'NewProject',
    path: 'projects/new',
    section: 'Projects',
    permission: 'project.create',
    load: () => import('./new-project-screen'),
  }),
  defineScreen({
    name: 'ProjectEditor',
    path: 'projects/:projectId',
    section: 'Projects',
    permission: 'project.view',
    load: () => import('./project-editor-screen'),
  }),
];

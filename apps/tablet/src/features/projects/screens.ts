import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const projectsScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Projects',
    path: 'projects',
    section: 'Projects',
    permission: 'project.view',
  }),
];

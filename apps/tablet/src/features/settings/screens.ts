import { defineScreen, type ScreenDefinition } from '../../navigation';

export const settingsScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Settings',
    path: 'settings',
    section: 'Settings',
  }),
];

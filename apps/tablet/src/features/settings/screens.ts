import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const settingsScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Settings',
    path: 'settings',
    section: 'Settings',
  }),
];

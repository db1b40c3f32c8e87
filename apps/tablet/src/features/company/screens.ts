import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

export const companyScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'CompanyProfile',
    path: 'settings/company',
    section: 'Settings',
    permission: 'team.manage',
  }),
];

import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    Role: { roleId: string };
    NewRole: { sourceRoleId?: string };
  }
}

const ACCESS = { section: 'Settings', permission: 'team.manage' } as const;

export const teamScreens: ScreenDefinition[] = [
  defineScreen({
    ...ACCESS,
    name: 'Team',
    path: 'settings/team',
  }),
  defineScreen({
    ...ACCESS,
    name: 'NewRole',
    path: 'settings/team/new-role',
    getParent: () => ({ name: 'Team' }),
  }),
  defineScreen({
    ...ACCESS,
    name: 'Role',
    path: 'settings/team/roles/:roleId',
    getParent: () => ({ name: 'Team' }),
  }),
];

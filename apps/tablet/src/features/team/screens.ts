import { defineScreen, type ScreenDefinition } from '../../navigation';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    Role: { roleId: string };
    NewRole: { sourceRoleId?: string };
  }
}

const ACCESS = { section: 'Settings', permission: 'team.manage' } as const;

// The three screens load as one chunk, which keeps their shared code out of the first screen's script.
export const teamScreens: ScreenDefinition[] = [
  defineScreen({
    ...ACCESS,
    name: 'Team',
    path: 'settings/team',
    load: async () => ({ default: (await import('./screen-components')).TeamScreen }),
  }),
  defineScreen({
    ...ACCESS,
    name: 'NewRole',
    path: 'settings/team/new-role',
    getParent: () => ({ name: 'Team' }),
    load: async () => ({ default: (await import('./screen-components')).NewRoleScreen }),
  }),
  defineScreen({
    ...ACCESS,
    name: 'Role',
    path: 'settings/team/roles/:roleId',
    getParent: () => ({ name: 'Team' }),
    load: async () => ({ default: (await import('./screen-components')).RoleScreen }),
  }),
];

import { PERMISSIONS, PERMISSIONS_BY_AREA, type Permission } from './permissions';

export const SYSTEM_ROLE_KEYS = ['owner', 'sales', 'production', 'bookkeeper'] as const;
export type SystemRoleKey = (typeof SYSTEM_ROLE_KEYS)[number];

export const SYSTEM_ROLES: Record<SystemRoleKey, { name: string; permissions: Permission[] }> = {
  owner: { name: 'Owner', permissions: PERMISSIONS },
  sales: {
    name: 'Sales',
    permissions: [
      ...PERMISSIONS_BY_AREA.project,
      ...PERMISSIONS_BY_AREA.design,
      ...PERMISSIONS_BY_AREA.boq.filter((permission) => permission !== 'boq.pricelist'),
      ...PERMISSIONS_BY_AREA.quotes.filter((permission) => permission !== 'quotes.invoice'),
      'manufacturing.view',
    ],
  },
  production: {
    name: 'Production',
    permissions: ['project.view', 'design.view', 'boq.view', ...PERMISSIONS_BY_AREA.manufacturing],
  },
  bookkeeper: { name: 'Bookkeeper', permissions: ['project.view', 'quotes.view', 'quotes.invoice'] },
};

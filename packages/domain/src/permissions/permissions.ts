export const PERMISSIONS_BY_AREA = {
  project: ['project.view', 'project.create', 'project.edit', 'project.delete', 'project.archive'],
  design: ['design.view', 'design.create', 'design.edit', 'design.delete', 'design.ar'],
  boq: ['boq.view', 'boq.create', 'boq.edit', 'boq.delete', 'boq.pricelist'],
  quotes: ['quotes.view', 'quotes.create', 'quotes.edit', 'quotes.delete', 'quotes.invoice'],
  manufacturing: [
    'manufacturing.view',
    'manufacturing.create',
    'manufacturing.edit',
    'manufacturing.delete',
    'manufacturing.release',
  ],
  team: ['team.view', 'team.create', 'team.edit', 'team.delete', 'team.manage'],
} as const;

export type PermissionArea = keyof typeof PERMISSIONS_BY_AREA;
export type Permission = (typeof PERMISSIONS_BY_AREA)[PermissionArea][number];

export const PERMISSIONS: Permission[] = Object.values(PERMISSIONS_BY_AREA).flat();

import { EMPTY_ADJUSTMENTS } from '@pergola/engine/model';

import type { Permission } from '../permissions';
import { listChangedFields, type ChangedField } from './changed-fields';
import { getChanges } from './changes';
import type { Project, ProjectContent, ProjectStatus } from './records';

/** The statuses at which every member with `project.view` sees a project. */
export const APPROVED_STATUSES: ProjectStatus[] = ['approved', 'in_production', 'done'];

/** Every permission that `getRequiredPermissions` can return. */
export const PROJECT_EDIT_PERMISSIONS = [
  'project.edit',
  'design.create',
  'design.edit',
  'design.delete',
  'boq.create',
  'boq.edit',
  'boq.delete',
] as const;

const PRICE_PERMISSIONS: Permission[] = ['boq.view', 'quotes.view'];
// Bills of quantities, quotes and cut lists are calculated on the device from the designs.
const DESIGN_PERMISSIONS: Permission[] = ['design.view', 'manufacturing.view', ...PRICE_PERMISSIONS];

const PERMISSION_BY_LINE_CHANGE = {
  added: 'boq.create',
  changed: 'boq.edit',
  removed: 'boq.delete',
} as const;

/** Other members see only their own projects and those with one of `APPROVED_STATUSES`. */
export function canViewAllProjects(permissions: readonly Permission[]): boolean {
  return permissions.includes('project.edit') || permissions.includes('quotes.view');
}

export function canViewProject(
  { userId, permissions }: { userId: string; permissions: readonly Permission[] },
  { status, createdBy }: Project,
): boolean {
  return canViewAllProjects(permissions) || APPROVED_STATUSES.includes(status) || createdBy === userId;
}

/** Empties the prices and designs that `permissions` do not cover. */
export function redactProject(project: Project, permissions: readonly Permission[]): Project {
  const canViewPrices = PRICE_PERMISSIONS.some((permission) => permissions.includes(permission));
  const canViewDesigns = DESIGN_PERMISSIONS.some((permission) => permissions.includes(permission));
  return {
    ...project,
    designs: canViewDesigns ? project.designs : [],
    adjustments: canViewPrices ? project.adjustments : EMPTY_ADJUSTMENTS,
  };
}

function getFieldPermission(field: ChangedField): Permission {
  switch (field.kind) {
    case 'detail':
      return 'project.edit';
    case 'design':
      return field.change === 'added' ? 'design.create' : 'design.delete';
    case 'design-field':
      return 'design.edit';
    case 'adjustment':
      return field.list === 'services' || field.list === 'freeLines'
        ? PERMISSION_BY_LINE_CHANGE[field.change]
        : 'boq.edit';
  }
}

/** The permissions that a member needs, all of them, to turn `before` into `after`. */
export function getRequiredPermissions(before: ProjectContent, after: ProjectContent): Permission[] {
  const fields = listChangedFields(before, after);
  const permissions = new Set(fields.map(getFieldPermission));
  // A list that differs without a changed field was reordered.
  const { designs, adjustments } = getChanges(before, after);
  if (designs && !fields.some((field) => 'designId' in field)) permissions.add('design.edit');
  if (adjustments && !fields.some((field) => field.kind === 'adjustment')) permissions.add('boq.edit');
  return [...permissions];
}

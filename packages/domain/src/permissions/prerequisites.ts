import { PERMISSIONS, type Permission, type PermissionArea } from './permissions';

/** Every other permission that `permission` needs, directly or through another. */
function getPrerequisites(permission: Permission): Permission[] {
  const area = permission.split('.')[0] as PermissionArea;
  const prerequisites: Permission[] = [`${area}.view`];
  if (area !== 'team') prerequisites.push('project.view');
  if (area === 'team' && permission !== 'team.view') prerequisites.push('team.manage');
  if (permission === 'quotes.create') prerequisites.push('boq.view');
  return prerequisites.filter((prerequisite) => prerequisite !== permission);
}

export function getMissingPrerequisites(permissions: readonly Permission[]): Permission[] {
  const required = permissions.flatMap(getPrerequisites);
  return PERMISSIONS.filter(
    (permission) => required.includes(permission) && !permissions.includes(permission),
  );
}

/** Adds `permission` and its prerequisites. */
export function addPermission(permissions: readonly Permission[], permission: Permission): Permission[] {
  const granted = [...permissions, permission, ...getPrerequisites(permission)];
  return PERMISSIONS.filter((candidate) => granted.includes(candidate));
}

/** Removes `permission` and the permissions that need it. */
export function removePermission(permissions: readonly Permission[], permission: Permission): Permission[] {
  return permissions.filter(
    (candidate) => candidate !== permission && !getPrerequisites(candidate).includes(permission),
  );
}

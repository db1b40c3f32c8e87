import { getRoleName, type Role } from '@pergola/domain/accounts';
import { PERMISSIONS, type Permission } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../navigation';
import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  Row,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useTexts,
} from '../../ui';
import { useSession } from '../session';
import { PermissionMark } from './capabilities';
import { PermissionGrid } from './permission-grid';
import { RoleEditor } from './role-editor';
import { useTeam } from './team-queries';
import { teamTexts } from './team-texts';

const NEW_ROLE_PERMISSIONS: Permission[] = ['project.view'];

function useRole(roleId: string | undefined): Role | undefined {
  return useTeam().data?.roles.find(({ id }) => id === roleId);
}

/** While the team loads, if it fails to, and if it has no such role. */
function UnavailableRole(): ReactNode {
  const t = useTexts(teamTexts);
  return (
    <Screen title={t('role')}>
      <QueryView query={useTeam()}>{() => <ErrorNotice error={new ProblemError('not-found')} />}</QueryView>
    </Screen>
  );
}

function BuiltInRole({ role }: { role: Role }): ReactNode {
  const t = useTexts(teamTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={getRoleName(role, language)}
      subtitle={t('permissionCount', { granted: role.permissions.length, total: PERMISSIONS.length })}
      layout="wide"
    >
      <Notice message={t('builtInExplanation')}>
        <Button
          icon={Copy}
          label={t('duplicate')}
          onPress={() => navigation.replace('NewRole', { sourceRoleId: role.id })}
        />
      </Notice>
      <PermissionGrid>
        {(permission, label) => (
          <Row style={{ minHeight: TOUCH_TARGET }}>
            <PermissionMark name={label} isAllowed={role.permissions.includes(permission)} />
            <Text aria-hidden color={role.permissions.includes(permission) ? 'text' : 'textMuted'} grow>
              {label}
            </Text>
          </Row>
        )}
      </PermissionGrid>
    </Screen>
  );
}

export function RoleScreen({ roleId }: ScreenProps<'Role'>): ReactNode {
  const role = useRole(roleId);
  if (role === undefined) return <UnavailableRole />;
  return role.isSystem ? (
    <BuiltInRole role={role} />
  ) : (
    <RoleEditor savedRole={role} initialPermissions={role.permissions} />
  );
}

export function NewRoleScreen({ sourceRoleId }: ScreenProps<'NewRole'>): ReactNode {
  const sourceRole = useRole(sourceRoleId);
  const ownPermissions = useSession().role.permissions;
  if (sourceRoleId !== undefined && sourceRole === undefined) return <UnavailableRole />;
  const permissions = sourceRole?.permissions ?? NEW_ROLE_PERMISSIONS;
  return (
    <RoleEditor
      initialPermissions={permissions.filter((permission) => ownPermissions.includes(permission))}
    />
  );
}

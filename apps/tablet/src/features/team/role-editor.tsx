import { teamRoutes } from '@pergola/api/routes/team';
import type { Role } from '@pergola/domain/accounts';
import { addPermission, PERMISSIONS, removePermission, type Permission } from '@pergola/domain/permissions';
import { isolateText } from '@pergola/locale';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Screen, useAppNavigation } from '../../navigation';
import { FormField, IconButton, Text, Toggle, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { SaveBar } from '../requests/save-bar';
import { useSession } from '../session';
import { PermissionGrid } from './permission-grid';
import { useTeamMutation } from './team-queries';
import { teamTexts } from './team-texts';

interface RoleEditorProps {
  /** Undefined for a new role. */
  savedRole?: Role;
  initialPermissions: Permission[];
}

export function RoleEditor({ savedRole, initialPermissions }: RoleEditorProps): ReactNode {
  const t = useTexts(teamTexts);
  const navigation = useAppNavigation();
  const editablePermissions = [...useSession().role.permissions, ...(savedRole?.permissions ?? [])];
  const { control, formState, getValues, handleSubmit } = useSchemaForm(teamRoutes.createRole.body, {
    name: savedRole?.name ?? '',
    permissions: initialPermissions,
  });
  const { value: permissions, onChange: setPermissions } = useController({
    control,
    name: 'permissions',
  }).field;

  const request = useTeamMutation((api) =>
    savedRole === undefined
      ? api.call(teamRoutes.createRole, { body: getValues() })
      : api.call(teamRoutes.updateRole, { params: { roleId: savedRole.id }, body: getValues() }),
  );
  const hasUnsavedChanges = formState.isDirty && !request.isSuccess;
  // An effect, so that the screen has stopped guarding unsaved changes by the time it closes.
  useEffect(() => {
    if (request.isSuccess) navigation.popTo('Team');
  }, [request.isSuccess, navigation]);

  function renderToggle(permission: Permission, label: string): ReactNode {
    const isEditable = editablePermissions.includes(permission);
    return (
      <Toggle
        label={label}
        description={isEditable ? undefined : t('permissionNotHeld')}
        disabled={!isEditable}
        value={permissions.includes(permission)}
        onChange={(isOn) =>
          setPermissions((isOn ? addPermission : removePermission)(permissions, permission))
        }
      />
    );
  }

  return (
    <Screen
      submitsOnEnter
      title={savedRole?.name ?? t('newRole')}
      subtitle={t('permissionCount', { granted: permissions.length, total: PERMISSIONS.length })}
      layout="wide"
      actions={savedRole && !hasUnsavedChanges && <DeleteRoleButton role={savedRole} />}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={
        <SaveBar
          request={request}
          hasUnsavedChanges={hasUnsavedChanges}
          onSave={handleSubmit(() => request.mutate())}
        />
      }
    >
      <FormField control={control} name="name" label={t('roleName')} />
      <Text color="textMuted">{t('prerequisiteHint')}</Text>
      <PermissionGrid>{renderToggle}</PermissionGrid>
      <Text color="textMuted">{t('visibilityRule')}</Text>
    </Screen>
  );
}

function DeleteRoleButton({ role }: { role: Role }): ReactNode {
  const t = useTexts(teamTexts);
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Leaves before the team reloads, after which this screen would have no role to show.
  const request = useTeamMutation(async (api) => {
    await api.call(teamRoutes.deleteRole, { params: { roleId: role.id } });
    setIsConfirming(false);
    navigation.popTo('Team');
  });
  return (
    <>
      <IconButton icon={Trash} label={t('deleteRole')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RequestDialog
          title={t('deleteRole')}
          submitLabel={t('deleteRole')}
          isDestructive
          request={request}
          onSubmit={request.mutate}
          onClose={() => setIsConfirming(false)}
        >
          <Text>{t('deleteRoleEffect', { name: isolateText(role.name) })}</Text>
        </RequestDialog>
      )}
    </>
  );
}

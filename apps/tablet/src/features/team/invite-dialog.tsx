import { teamRoutes } from '@pergola/api/routes/team';
import type { Role } from '@pergola/domain/accounts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormChoiceGroup, useLanguage, useSchemaForm, useTexts } from '../../ui';
import { EmailField } from '../account/credential-fields';
import { LANGUAGE_OPTIONS } from '../account/language-switch';
import { RequestDialog } from '../requests/request-dialog';
import { RolePicker } from './role-picker';
import { useTeamMutation } from './team-queries';
import { teamTexts } from './team-texts';

interface InviteDialogProps {
  roles: Role[];
  initialEmail: string;
  onClose: () => void;
}

export function InviteDialog({ roles, initialEmail, onClose }: InviteDialogProps): ReactNode {
  const t = useTexts(teamTexts);
  const { control, formState, getValues, handleSubmit } = useSchemaForm(teamRoutes.inviteMember.body, {
    email: initialEmail,
    roleId: '',
    language: useLanguage(),
  });
  const roleId = useController({ control, name: 'roleId' });
  const request = useTeamMutation((api) => api.call(teamRoutes.inviteMember, { body: getValues() }), onClose);

  return (
    <RequestDialog
      title={t('inviteTitle')}
      submitLabel={t('sendInvitation')}
      request={request}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit(() => request.mutate())}
      onClose={onClose}
    >
      <EmailField control={control} name="email" autoComplete="off" />
      <RolePicker
        label={t('role')}
        roles={roles}
        roleId={roleId.field.value}
        error={roleId.fieldState.error && t('chooseRole')}
        onChange={roleId.field.onChange}
      />
      <FormChoiceGroup
        control={control}
        name="language"
        label={t('invitationLanguage')}
        options={LANGUAGE_OPTIONS}
      />
    </RequestDialog>
  );
}

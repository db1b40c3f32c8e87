import { teamRoutes } from '@pergola/api/routes/team';
import { getRoleName, isOwnerRole } from '@pergola/domain/accounts';
import { defineTexts, isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';

import { FormSelect, Notice, QueryView, Text, useLanguage, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useTeam, useTeamMutation, type Team } from './team-queries';

export const ownershipTexts = defineTexts({
  title: { en: 'Hand over ownership', he: 'העברת בעלות' },
  effect: {
    en: 'The new owner gets every permission, and only they can hand ownership back. A store subscription is still billed to whoever bought it.',
    he: 'הבעלים החדשים יקבלו את כל ההרשאות, ורק הם יוכלו להחזיר את הבעלות. החיוב על מנוי שנרכש בחנות נשאר אצל מי שרכש אותו.',
  },
  newOwner: { en: 'New owner', he: 'הבעלים החדשים' },
  ownRole: { en: 'Your role afterwards', he: 'התפקיד שלך לאחר ההעברה' },
  noSuccessor: {
    en: 'Nobody else has joined the team yet. Invite the new owner first.',
    he: 'עדיין אין חברי צוות נוספים. הזמינו תחילה את הבעלים החדשים.',
  },
});

export function TransferOwnershipDialog({
  memberId = '',
  onClose,
}: {
  memberId?: string;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(ownershipTexts);
  const language = useLanguage();
  const team = useTeam();
  const { control, getValues, handleSubmit } = useSchemaForm(teamRoutes.transferOwnership.body, {
    memberId,
    formerOwnerRoleId: '',
  });
  const request = useTeamMutation(
    (api) => api.call(teamRoutes.transferOwnership, { body: getValues() }),
    onClose,
  );

  function renderFields({ members, roles }: Team): ReactNode {
    const successorOptions = members
      .filter(({ status, role }) => status === 'active' && !isOwnerRole(role))
      .map(({ id, name, email }) => ({ value: id, label: name ?? email, description: isolateLtr(email) }));
    const roleOptions = roles
      .filter((role) => !isOwnerRole(role))
      .map((role) => ({ value: role.id, label: getRoleName(role, language) }));
    if (successorOptions.length === 0) return <Notice message={t('noSuccessor')} />;
    return (
      <>
        <FormSelect control={control} name="memberId" label={t('newOwner')} options={successorOptions} />
        <FormSelect control={control} name="formerOwnerRoleId" label={t('ownRole')} options={roleOptions} />
      </>
    );
  }

  return (
    <RequestDialog
      title={t('title')}
      submitLabel={t('title')}
      isDestructive
      request={request}
      onSubmit={handleSubmit(() => request.mutate())}
      onClose={onClose}
    >
      <Text>{t('effect')}</Text>
      <QueryView query={team}>{renderFields}</QueryView>
    </RequestDialog>
  );
}

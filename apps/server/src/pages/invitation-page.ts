import { accountRoutes, newPasswordSchema, userNameSchema } from '@pergola/api/routes/account';
import { html } from '@pergola/documents/html';
import { getRoleName, MAX_NAME_LENGTH } from '@pergola/domain/accounts';
import { isolateLtr, isolateText, type Language } from '@pergola/locale';

import { hashPassword } from '../features/auth/passwords';
import { acceptInvitation } from '../features/team/accept-invitation';
import { loadInvitationByToken, type OpenInvitation } from '../features/team/find-invitation';
import { handlePublic, type FileResponse } from '../http/handle';
import { accountPageTexts } from './account-page-texts';
import { renderAccountEmailField, renderField, renderNewPasswordField } from './form-fields';
import { renderOutcomePage, withExpiredLinkPage } from './link-pages';
import { renderPage } from './render-page';

const EMPTY_FORM = { name: '', isNameInvalid: false, isPasswordInvalid: false };

function renderFormPage(language: Language, invitation: OpenInvitation, form = EMPTY_FORM): FileResponse {
  const t = accountPageTexts[language];
  const { email, companyName, roleName, systemKey, existingUserId } = invitation;
  const newUserFields = [
    renderAccountEmailField(language, email),
    renderField({
      id: 'name',
      label: t('name'),
      attributes: html`name="name" value="${form.name}" dir="auto" autocomplete="name"
      maxlength="${MAX_NAME_LENGTH}" required`,
      note: form.isNameInvalid ? t('nameRequired') : undefined,
      isInvalid: form.isNameInvalid,
    }),
    renderNewPasswordField(language, form.isPasswordInvalid),
  ];
  const existingUserNote = html`<p>${t('existingAccount', { email: isolateLtr(email) })}</p>`;
  return renderPage(
    language,
    t('joinTitle', { company: isolateText(companyName) }),
    html`<p>${t('role')} <strong>${getRoleName({ name: roleName, systemKey }, language)}</strong></p>
      <form method="post">
        ${existingUserId === null ? newUserFields : existingUserNote}
        <button class="button">${t('join')}</button>
      </form>`,
  );
}

function renderJoinedPage(
  language: Language,
  { email, companyName, existingUserId }: OpenInvitation,
): FileResponse {
  const t = accountPageTexts[language];
  return renderOutcomePage(language, t('joinedTitle', { company: isolateText(companyName) }), [
    t('signInHint', { email: isolateLtr(email) }),
    ...(existingUserId === null ? [] : [t('switchCompanyHint')]),
  ]);
}

export const invitationPageHandlers = [
  // Opening the link changes nothing, because mail scanners open links too.
  handlePublic(
    accountRoutes.getInvitationPage,
    withExpiredLinkPage('expiredInvitation', async ({ services, params, query }) =>
      renderFormPage(query.language, await loadInvitationByToken(services, params.token)),
    ),
  ),

  handlePublic(
    accountRoutes.submitInvitationPage,
    withExpiredLinkPage(
      'expiredInvitation',
      async ({ services, params, query: { language }, body, reply }) => {
        const invitation = await loadInvitationByToken(services, params.token);
        if (invitation.existingUserId !== null) {
          await acceptInvitation(services, invitation, null);
          return renderJoinedPage(language, invitation);
        }

        const { name = '', password = '' } = body;
        const isNameInvalid = userNameSchema.validate(name).error !== undefined;
        const isPasswordInvalid = newPasswordSchema.validate(password).error !== undefined;
        if (isNameInvalid || isPasswordInvalid) {
          reply.status(400);
          return renderFormPage(language, invitation, { name, isNameInvalid, isPasswordInvalid });
        }

        const passwordHash = await hashPassword(password);
        await acceptInvitation(services, invitation, { name: name.trim(), language, passwordHash });
        return renderJoinedPage(language, invitation);
      },
    ),
  ),
];

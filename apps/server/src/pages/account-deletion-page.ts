import { accountRoutes } from '@pergola/api/routes/account';
import { html } from '@pergola/documents/html';
import { accountDeletionTexts, MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH } from '@pergola/domain/accounts';
import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';

import { deleteAccount } from '../features/account/delete-account';
import { verifyCredentials } from '../features/auth/verify-credentials';
import { handlePublic, type FileResponse } from '../http/handle';
import { accountPageTexts } from './account-page-texts';
import { renderField } from './form-fields';
import { renderPage } from './render-page';

function renderFormPage(language: Language, email = '', error?: ProblemError): FileResponse {
  const t = accountPageTexts[language];
  const fields = [
    renderField({
      id: 'email',
      label: t('email'),
      attributes: html`name="email" type="email" value="${email}" dir="ltr" autocomplete="username"
      maxlength="${MAX_EMAIL_LENGTH}" required`,
    }),
    renderField({
      id: 'password',
      label: t('password'),
      attributes: html`name="password" type="password" dir="ltr" autocomplete="current-password"
      maxlength="${MAX_PASSWORD_LENGTH}" required`,
    }),
  ];
  return renderPage(
    language,
    t('deletionTitle'),
    html`<p>${accountDeletionTexts[language]('effect')}</p>
      <p>${accountDeletionTexts[language]('subscription')}</p>
      <form method="post">
        ${fields} ${error && html`<p class="alert" role="alert">${getErrorMessage(error, language)}</p>`}
        <button class="button destructive">${t('deleteAccount')}</button>
      </form>`,
  );
}

/** Google Play requires this page. It also serves a user with no company, who cannot enter the app. */
export const accountDeletionPageHandlers = [
  handlePublic(accountRoutes.getAccountDeletionPage, async ({ query }) => renderFormPage(query.language)),

  handlePublic(accountRoutes.submitAccountDeletionPage, async (context) => {
    const {
      services,
      query: { language },
      body,
      reply,
    } = context;
    try {
      const userId = await verifyCredentials(context, body);
      if (userId === null) throw new ProblemError('invalid-credentials');
      await deleteAccount(services.database, userId);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      reply.status(error.status);
      return renderFormPage(language, body.email, error);
    }
    const reminder = html`<p>${accountDeletionTexts[language]('subscription')}</p>`;
    return renderPage(language, accountPageTexts[language]('deletedTitle'), reminder);
  }),
];

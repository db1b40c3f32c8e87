import { accountRoutes, newPasswordSchema } from '@pergola/api/routes/account';
import { html } from '@pergola/documents/html';
import { isolateLtr, type Language } from '@pergola/locale';

import { loadPasswordReset, resetPassword } from '../features/auth/reset-password';
import { handlePublic, type FileResponse } from '../http/handle';
import { accountPageTexts } from './account-page-texts';
import { renderAccountEmailField, renderNewPasswordField } from './form-fields';
import { renderOutcomePage, withExpiredLinkPage } from './link-pages';
import { renderPage } from './render-page';

function renderFormPage(
  language: Language,
  { email, isPasswordInvalid }: { email: string; isPasswordInvalid: boolean },
): FileResponse {
  const t = accountPageTexts[language];
  return renderPage(
    language,
    t('resetTitle'),
    html`<p>${t('resetEffect')}</p>
      <form method="post">
        ${renderAccountEmailField(language, email)} ${renderNewPasswordField(language, isPasswordInvalid)}
        <button class="button">${t('savePassword')}</button>
      </form>`,
  );
}

export const passwordResetPageHandlers = [
  handlePublic(
    accountRoutes.getPasswordResetPage,
    withExpiredLinkPage('expiredPasswordReset', async ({ services, params, query }) => {
      const { email } = await loadPasswordReset(services, params.token);
      return renderFormPage(query.language, { email, isPasswordInvalid: false });
    }),
  ),

  handlePublic(
    accountRoutes.submitPasswordResetPage,
    withExpiredLinkPage(
      'expiredPasswordReset',
      async ({ services, params, query: { language }, body, reply }) => {
        const passwordReset = await loadPasswordReset(services, params.token);
        const { email } = passwordReset;
        if (newPasswordSchema.validate(body.password).error !== undefined) {
          reply.status(400);
          return renderFormPage(language, { email, isPasswordInvalid: true });
        }

        await resetPassword(services, passwordReset, body.password);
        const t = accountPageTexts[language];
        return renderOutcomePage(language, t('passwordSavedTitle'), [
          t('signInHint', { email: isolateLtr(email) }),
        ]);
      },
    ),
  ),
];

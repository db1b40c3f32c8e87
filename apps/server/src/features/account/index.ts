import { accountRoutes } from '@pergola/api/routes/account';

import { handleUser } from '../../http/handle';
import { sendMailJob } from '../../mail/send-mail';
import { accountDeletionPageHandlers } from '../../pages/account-deletion-page';
import { invitationPageHandlers } from '../../pages/invitation-page';
import { pageFontHandler } from '../../pages/page-font';
import { passwordResetPageHandlers } from '../../pages/password-reset-page';
import { loadUser } from '../auth/load-account';
import { hashPassword } from '../auth/passwords';
import { replacePassword } from '../auth/replace-password';
import type { Feature } from '../feature';
import { confirmPassword } from './confirm-password';
import { deleteAccount } from './delete-account';

export const accountFeature: Feature = {
  handlers: [
    handleUser(accountRoutes.updateUser, async ({ services: { database }, session, body }) => {
      const { name, language } = { ...(await loadUser(database, session.userId)), ...body };
      await database
        .updateTable('users')
        .set({ name: name.trim(), language })
        .where('id', '=', session.userId)
        .execute();
    }),

    handleUser(accountRoutes.changePassword, async (context) => {
      const { userId, sessionId } = context.session;
      await confirmPassword(context, userId, context.body.currentPassword);
      const passwordHash = await hashPassword(context.body.newPassword);
      await context.services.database
        .transaction()
        .execute((transaction) =>
          replacePassword(transaction, { userId, passwordHash, keptSessionId: sessionId }),
        );
    }),

    handleUser(accountRoutes.endAllSessions, async ({ services, session }) => {
      await services.database.deleteFrom('sessions').where('userId', '=', session.userId).execute();
    }),

    handleUser(accountRoutes.deleteAccount, async (context) => {
      await confirmPassword(context, context.session.userId, context.body.password);
      await deleteAccount(context.services.database, context.session.userId);
    }),

    ...invitationPageHandlers,
    ...passwordResetPageHandlers,
    ...accountDeletionPageHandlers,
    pageFontHandler,
  ],
  jobs: [sendMailJob],
};

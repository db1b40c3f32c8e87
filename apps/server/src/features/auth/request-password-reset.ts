import { normalizeIP } from '@fastify/rate-limit';
import { accountRoutes } from '@pergola/api/routes/account';
import { normalizeEmail } from '@pergola/domain/accounts';
import { defineTexts, isolateLtr } from '@pergola/locale';
import { addHours } from 'date-fns/addHours';

import type { RequestContext } from '../../http/handle';
import { enqueueJob, type Job } from '../../jobs/job';
import { sendMail } from '../../mail/send-mail';
import { createLink } from './link-tokens';
import { countAttempt, getThrottle } from './throttle';

const LINK_LIFETIME_HOURS = 1;

const texts = defineTexts({
  subject: { en: 'Reset your Pergola password', he: 'איפוס הסיסמה באפליקציית פרגולה' },
  reason: {
    en: 'We received a request to reset the password of {{email}}.',
    he: 'קיבלנו בקשה לאפס את הסיסמה של {{email}}.',
  },
  action: { en: 'Choose a new password', he: 'בחירת סיסמה חדשה' },
  footnote: {
    en: 'The link works once, for one hour. If you did not ask for it, your password stays as it is.',
    he: 'הקישור חד־פעמי ותקף לשעה. אם לא ביקשתם אותו, הסיסמה תישאר כפי שהיא.',
  },
});

/** The token is made here, so that the queue never holds it. */
export const sendPasswordResetJob: Job<{ email: string }> = {
  name: 'send_password_reset',
  async run({ email }, services) {
    const { database, settings } = services;
    const user = await database
      .selectFrom('users')
      .select(['id', 'language'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (user === undefined) return;

    const { url, tokenHash } = createLink(
      settings.publicUrl,
      accountRoutes.getPasswordResetPage,
      user.language,
    );
    const expiresAt = addHours(services.getCurrentTime(), LINK_LIFETIME_HOURS).toISOString();
    await database.insertInto('passwordResets').values({ tokenHash, userId: user.id, expiresAt }).execute();

    const t = texts[user.language];
    await sendMail(services, {
      to: email,
      language: user.language,
      subject: t('subject'),
      paragraphs: [t('reason', { email: isolateLtr(email) })],
      action: { label: t('action'), url },
      footnote: t('footnote'),
    });
  },
};

/** The job looks the user up, so neither the response nor its timing shows whether `typedEmail` is known. */
export async function requestPasswordReset(
  { services, request }: RequestContext,
  typedEmail: string,
): Promise<void> {
  const email = normalizeEmail(typedEmail);
  await countAttempt(services, [
    getThrottle('resetRequestsByAddress', normalizeIP(request.ip)),
    getThrottle('resetRequestsByEmail', email),
  ]);
  await enqueueJob(services.database, sendPasswordResetJob, { email });
}

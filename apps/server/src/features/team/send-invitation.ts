import { accountRoutes } from '@pergola/api/routes/account';
import { getRoleName, INVITATION_LIFETIME_DAYS } from '@pergola/domain/accounts';
import { defineTexts, isolateText, type Language } from '@pergola/locale';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Job } from '../../jobs/job';
import { sendMail } from '../../mail/send-mail';
import { createLink } from '../auth/link-tokens';
import { findInvitation, type InvitationKey } from './find-invitation';

const texts = defineTexts({
  subject: { en: 'Join {{company}} on Pergola', he: 'הזמנה להצטרף לצוות של {{company}}' },
  invitedByMember: {
    en: '{{inviter}} invited you to join {{company}} on Pergola, the app for designing, quoting and making pergolas.',
    he: 'קיבלת הזמנה מאת {{inviter}} להצטרף לצוות של {{company}} בפרגולה, האפליקציה לתכנון, לתמחור ולייצור פרגולות.',
  },
  invitedByOperator: {
    en: 'The account of {{company}} is ready on Pergola, the app for designing, quoting and making pergolas.',
    he: 'החשבון של {{company}} מוכן בפרגולה, האפליקציה לתכנון, לתמחור ולייצור פרגולות.',
  },
  role: { en: 'Your role: {{role}}', he: 'התפקיד שלך: {{role}}' },
  action: { en: 'Accept the invitation', he: 'אישור ההזמנה' },
  footnote: {
    en: 'The link works once, for {{days}} days. If you did not expect it, you can ignore this message.',
    he: 'הקישור חד־פעמי ותקף ל־{{days}} ימים. אם לא ציפיתם להזמנה, אפשר להתעלם ממנה.',
  },
});

/** Adds a link to the invitation and returns its address. */
export async function addInvitationLink(
  database: Database,
  { companyId, id, language }: InvitationKey & { language: Language },
  publicUrl: string,
): Promise<string> {
  const { url, tokenHash } = createLink(publicUrl, accountRoutes.getInvitationPage, language);
  await database
    .updateTable('invitations')
    .set({ tokenHashes: sql`array_append(token_hashes, ${tokenHash})` })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return url;
}

/** The token is made here, so that the queue never holds it. */
export const sendInvitationJob: Job<InvitationKey> = {
  name: 'send_invitation',
  async run(key, services) {
    const invitation = await findInvitation(services, key);
    // It was accepted, withdrawn or replaced while the job waited.
    if (invitation === undefined) return;

    const { language, companyName, inviterName, roleName, systemKey } = invitation;
    const url = await addInvitationLink(services.database, invitation, services.settings.publicUrl);
    const t = texts[language];
    const company = isolateText(companyName);
    await sendMail(services, {
      to: invitation.email,
      language,
      subject: t('subject', { company: companyName }),
      paragraphs: [
        inviterName === null
          ? t('invitedByOperator', { company })
          : t('invitedByMember', { company, inviter: isolateText(inviterName) }),
        t('role', { role: getRoleName({ name: roleName, systemKey }, language) }),
      ],
      action: { label: t('action'), url },
      footnote: t('footnote', { days: INVITATION_LIFETIME_DAYS }),
    });
  },
};

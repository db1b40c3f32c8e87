import type { Project } from '@pergola/domain/projects';
import { defineTexts, isolateText } from '@pergola/locale';

import { enqueueMail } from '../../mail/send-mail';
import type { QuoteContext } from './quote-context';
import type { QuoteRow } from './quote-rows';

interface CustomerAnswer {
  quote: QuoteRow;
  project: Project;
  answer: 'accepted' | 'declined';
  /** The signer's name, or the reason for declining. */
  detail?: string;
}

const texts = defineTexts({
  acceptedSubject: { en: 'Quote {{number}} was accepted', he: 'הצעת מחיר {{number}} אושרה' },
  declinedSubject: { en: 'Quote {{number}} was declined', he: 'הצעת מחיר {{number}} נדחתה' },
  acceptedDetail: { en: 'Signed by: {{detail}}', he: 'נחתמה על ידי: {{detail}}' },
  declinedDetail: { en: 'Reason: {{detail}}', he: 'הסיבה: {{detail}}' },
  project: { en: 'Project: {{name}}', he: 'פרויקט: {{name}}' },
  customer: { en: 'Customer: {{name}}', he: 'לקוח: {{name}}' },
  open: { en: 'Open the quote', he: 'פתיחת ההצעה' },
});

/** Mails whoever generated the quote, while they are still an active member. */
export async function enqueueRepMail(
  { transaction, services }: QuoteContext,
  { quote, project, answer, detail }: CustomerAnswer,
): Promise<void> {
  const rep = await transaction
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.email', 'users.language'])
    .where('users.id', '=', quote.repUserId)
    .where('members.status', '=', 'active')
    .executeTakeFirst();
  if (rep === undefined) return;

  const t = texts[rep.language];
  await enqueueMail(transaction, {
    to: rep.email,
    language: rep.language,
    subject: t(`${answer}Subject`, { number: String(quote.number) }),
    paragraphs: [
      t('project', { name: isolateText(project.name) }),
      ...(project.customerName ? [t('customer', { name: isolateText(project.customerName) })] : []),
      ...(detail ? [t(`${answer}Detail`, { detail: isolateText(detail) })] : []),
    ],
    action: { label: t('open'), url: `${services.settings.publicUrl}/app/quotes/${quote.id}` },
  });
}

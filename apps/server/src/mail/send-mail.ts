import type { Database } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import type { Services } from '../services';
import { renderMailHtml, renderMailText, type MailContent } from './render-mail';

interface Mail extends MailContent {
  /** One email address. */
  to: string;
}

/** Call this only from a job, so that a failed delivery is retried. */
export async function sendMail({ mailer }: Services, mail: Mail): Promise<void> {
  await mailer.sendMail({
    // As an object, the address is not parsed as a list of recipients.
    to: { name: '', address: mail.to },
    subject: mail.subject,
    text: renderMailText(mail),
    html: renderMailHtml(mail),
    headers: { 'Content-Language': mail.language, 'Auto-Submitted': 'auto-generated' },
  });
}

export const sendMailJob: Job<Mail> = {
  name: 'send_mail',
  run: (mail, services) => sendMail(services, mail),
};

/** Queues `mail` with the write in `transaction`. The queue stores it in clear, so it must hold no secret link. */
export function enqueueMail(transaction: Database, mail: Mail): Promise<void> {
  return enqueueJob(transaction, sendMailJob, mail);
}

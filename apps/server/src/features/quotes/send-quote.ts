import { ProblemError } from '@pergola/domain/problems';
import type { SendMode } from '@pergola/domain/quotes';
import { sql } from 'kysely';

import { enqueueJob } from '../../jobs/job';
import { closeOtherQuotes } from './close-quotes';
import { lockQuote } from './lock-quote';
import { ensureQuoteDraft } from './project-hooks';
import { refreshProjectStatus } from './project-status';
import type { QuoteContext } from './quote-context';
import { ensureQuotePdfJob } from './quote-pdf';
import { updateQuote } from './update-quote';

/** How long a device has to upload its PDF before the server renders one. */
const PDF_UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Whether a quote that is not rejected has the project's current designs and price adjustments. */
async function isProjectContentQuoted({ transaction }: QuoteContext, projectId: string): Promise<boolean> {
  const { rows } = await sql`
    select 1 from quotes join projects on projects.id = quotes.project_id
    where projects.id = ${projectId} and quotes.status <> 'rejected'
      and copy #> '{content,designs}' = designs and copy #> '{content,adjustments}' = adjustments
    limit 1`.execute(transaction);
  return rows.length > 0;
}

/** Does nothing for a quote that is past being a draft, since a device may report a share late. */
export async function sendQuote(
  context: QuoteContext,
  quoteId: string,
  { mode = 'replace', lastKnownNumber }: { mode?: SendMode; lastKnownNumber?: number },
): Promise<void> {
  const { quote, project } = await lockQuote(context, quoteId);
  if (quote.number === null) throw new ProblemError('quote-not-numbered');
  if (quote.status !== 'draft') return;

  await updateQuote(context, quote, {
    action: 'quote.sent',
    columns: { status: 'sent', sentAt: context.now.toISOString() },
  });
  if (mode === 'replace')
    await closeOtherQuotes(context, quote, {
      statuses: ['sent'],
      reason: 'replaced',
      maxNumber: lastKnownNumber,
    });
  await refreshProjectStatus(context, project);
  // An edit that followed an offline share can arrive before the share does.
  if (!(await isProjectContentQuoted(context, project.id))) await ensureQuoteDraft(context, project.id);

  if (quote.pdfPath === null) {
    const key = { companyId: context.member.companyId, quoteId };
    // The job queue runs on the database's clock, not on `context.now`.
    await enqueueJob(
      context.transaction,
      ensureQuotePdfJob,
      key,
      new Date(Date.now() + PDF_UPLOAD_TIMEOUT_MS),
    );
  }
}

import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import {
  getQuoteSettings,
  QUOTE_COPY_FORMAT_VERSION,
  type QuoteContent,
  type QuoteCopy,
  type QuoteSettings,
} from '@pergola/domain/quotes';
import { buildQuoteContent, hashQuoteContent } from '@pergola/domain/quotes/content';
import { calculateValidity } from '@pergola/domain/quotes/dates';
import { resolveQuoteSnapshotId } from '@pergola/domain/snapshots/pictured-design';
import { CALC_VERSION } from '@pergola/engine';

import { getCompanyFilePath } from '../../files/file-store';
import type { MemberContext } from '../../http/handle';
import { lockCompany } from '../company/load-company';
import { listSnapshots } from '../snapshots/list-snapshots';
import { readSnapshotImage } from '../snapshots/read-snapshot-image';
import { lockQuote } from './lock-quote';
import { priceDraft } from './price-draft';
import { loadQuoteDefaults } from './quote-defaults';
import { createLinkToken } from './quote-links';
import { updateQuote } from './update-quote';

interface NumberingInput {
  quoteId: string;
  contentHash?: string;
  calcVersion?: string;
}

async function buildQuotableContent(
  context: MemberContext,
  project: Project,
  settings: QuoteSettings,
): Promise<QuoteContent> {
  if (project.archivedAt !== null) throw new ProblemError('quote-project-archived');
  const { pricing, order } = await priceDraft(context, project);
  const { problems, lines } = pricing.calculation;
  if (problems.length > 0) throw new ProblemError('project-not-quotable', { problems });
  if (lines.some((line) => line.override?.isStale)) throw new ProblemError('quote-overrides-stale');

  // The lock keeps the currency from changing before this quote commits.
  const company = await lockCompany(context);
  const { defaults } = await loadQuoteDefaults(context.transaction);
  return buildQuoteContent({ project, pricing, company, defaults, settings, order });
}

/** The quote keeps its own file, because a snapshot can be deleted. */
async function storePicture(context: MemberContext, quoteId: string, picture: Buffer): Promise<string> {
  const path = getCompanyFilePath(context.member.companyId, 'quotes', `${quoteId}.jpg`);
  await context.services.fileStore.write(path, picture);
  return path;
}

/** The company's row stays locked until commit, so no number is skipped or taken twice. */
async function takeNextNumber({ transaction, member }: MemberContext): Promise<number> {
  const { nextQuoteNo } = await transaction
    .updateTable('companies')
    .set((expression) => ({ nextQuoteNo: expression('nextQuoteNo', '+', 1) }))
    .where('id', '=', member.companyId)
    .returning('nextQuoteNo')
    .executeTakeFirstOrThrow();
  return nextQuoteNo - 1;
}

/** Numbers a draft and freezes its copy. Returns the number, which is the same when asked again. */
export async function numberQuote(context: MemberContext, input: NumberingInput): Promise<number> {
  const { quote, project } = await lockQuote(context, input.quoteId);
  if (quote.number !== null) return quote.number;
  if ((input.calcVersion ?? CALC_VERSION).localeCompare(CALC_VERSION, 'en', { numeric: true }) < 0) {
    throw new ProblemError('app-update-required');
  }

  const snapshots = await listSnapshots(context.transaction, project.id);
  const snapshotId = resolveQuoteSnapshotId(quote.snapshotId, snapshots, project.designs);
  const picture =
    snapshotId === null ? null : await readSnapshotImage(context, { projectId: project.id, snapshotId });
  const settings = { ...getQuoteSettings(quote), snapshotId: picture === null ? null : snapshotId };
  const content = await buildQuotableContent(context, project, settings);
  const contentHash = hashQuoteContent(content);
  if (input.contentHash !== undefined && input.contentHash !== contentHash) {
    throw new ProblemError('quote-content-changed', { content });
  }

  const picturePath = picture === null ? null : await storePicture(context, quote.id, picture);
  const number = await takeNextNumber(context);
  const { expiresAt, ...dates } = calculateValidity(context.now, quote.validDays, content.company.timeZone);
  const copy: QuoteCopy = { formatVersion: QUOTE_COPY_FORMAT_VERSION, issue: { number, ...dates }, content };
  await updateQuote(
    context,
    { ...quote, number },
    {
      action: 'quote.numbered',
      details: { amount: content.totals.total },
      columns: {
        number,
        copy: JSON.stringify(copy),
        contentHash,
        subtotal: content.totals.subtotal,
        total: content.totals.total,
        createdAt: context.now.toISOString(),
        isAutomatic: false,
        validUntil: dates.validUntil,
        expiresAt,
        replacesQuoteId: content.replacedOrder?.quoteId ?? null,
        snapshotId: settings.snapshotId,
        picturePath,
        repUserId: context.member.userId,
        linkToken: createLinkToken(),
      },
    },
  );
  return number;
}

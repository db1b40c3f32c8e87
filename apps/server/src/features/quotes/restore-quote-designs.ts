import { isDeepStrictEqual } from 'node:util';

import { ProblemError } from '@pergola/domain/problems';

import { replaceProjectDesigns } from '../projects/update-project-as-server';
import { lockQuote } from './lock-quote';
import type { QuoteContext } from './quote-context';
import { updateQuote } from './update-quote';

/** Overwrites the project's designs and price adjustments, and keeps the overwritten ones with the quote. */
export async function restoreQuoteDesigns(
  context: QuoteContext,
  quoteId: string,
  source: 'quoted' | 'displaced',
): Promise<void> {
  const { quote, project } = await lockQuote(context, quoteId);
  const { copy, displacedDesigns } = await context.transaction
    .selectFrom('quotes')
    .select(['copy', 'displacedDesigns'])
    .where('id', '=', quoteId)
    .executeTakeFirstOrThrow();
  const stored = source === 'quoted' ? copy?.content : displacedDesigns;
  if (!stored) throw new ProblemError('not-found');

  const restored = { designs: stored.designs, adjustments: stored.adjustments };
  const current = { designs: project.designs, adjustments: project.adjustments };
  if (isDeepStrictEqual(restored, current)) return;

  await replaceProjectDesigns(context, project.id, restored);
  // The quoted designs need no second copy.
  const isCurrentQuoted = isDeepStrictEqual(current, {
    designs: copy?.content.designs,
    adjustments: copy?.content.adjustments,
  });
  await updateQuote(context, quote, {
    action: `quote.${source}-designs-restored`,
    columns: { displacedDesigns: isCurrentQuoted ? null : JSON.stringify(current) },
  });
}

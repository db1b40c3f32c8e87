import type { HistoryEntry } from '@pergola/api/routes/quotes';

import type { MemberContext } from '../../http/handle';
import { loadProject } from '../projects/load-project';

const PAGE_SIZE = 200;

/** Entries about quotes carry amounts, so they need `quotes.view`. */
export async function listProjectHistory(
  context: MemberContext,
  projectId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<{ items: HistoryEntry[]; nextCursor: number | null }> {
  const project = await loadProject(context, projectId);
  const entries = await context.transaction
    .selectFrom('historyEntries')
    .leftJoin('users', 'users.id', 'historyEntries.userId')
    .select(['historyEntries.id', 'action', 'users.name as userName', 'details', 'createdAt'])
    .where('projectId', '=', project.id)
    .where('historyEntries.id', '<=', cursor)
    .$if(!context.member.permissions.includes('quotes.view'), (query) =>
      query.where('action', 'not like', 'quote.%'),
    )
    .orderBy('historyEntries.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return { items: entries.slice(0, PAGE_SIZE), nextCursor: entries[PAGE_SIZE]?.id ?? null };
}

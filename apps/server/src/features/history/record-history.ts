import type { Transaction } from '../../db/database';
import type { Actor } from '../actor';

interface HistoryEvent {
  /** `<subject>.<past participle>`, such as `quote.sent`. */
  action: string;
  projectId?: string;
  /** Never a cost or a margin. */
  details?: Record<string, unknown>;
}

/** Every write calls this inside its own transaction. */
export async function recordHistory(
  { transaction, member }: { transaction: Transaction; member: Actor },
  { action, projectId, details = {} }: HistoryEvent,
): Promise<void> {
  await transaction
    .insertInto('historyEntries')
    .values({
      companyId: member.companyId,
      userId: member.userId,
      projectId,
      action,
      details: JSON.stringify(details),
    })
    .execute();
}

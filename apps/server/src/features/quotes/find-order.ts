import { ORDER_STATUSES, type QuoteStatus } from '@pergola/domain/quotes';
import type { Order } from '@pergola/domain/quotes/content';
import type { NotNull } from 'kysely';

import type { Transaction } from '../../db/database';

export interface OrderRow extends Order {
  status: QuoteStatus;
}

/** The project's accepted quote. */
export function findOrder(transaction: Transaction, projectId: string): Promise<OrderRow | undefined> {
  return transaction
    .selectFrom('quotes')
    .select(['id', 'status', 'copy'])
    .where('projectId', '=', projectId)
    .where('status', 'in', ORDER_STATUSES)
    .$narrowType<{ copy: NotNull }>()
    .executeTakeFirst();
}

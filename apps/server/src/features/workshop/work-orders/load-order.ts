import { ProblemError } from '@pergola/domain/problems';
import { ORDER_STATUSES, type QuoteCopy, type QuoteStatus } from '@pergola/domain/quotes';
import type { NotNull } from 'kysely';

import type { WorkshopContext } from '../lock-workshop';

export interface Order {
  id: string;
  status: QuoteStatus;
  copy: QuoteCopy;
}

/** The project's accepted quote. */
export function loadOrder({ transaction }: WorkshopContext, projectId: string): Promise<Order> {
  return transaction
    .selectFrom('quotes')
    .select(['id', 'status', 'copy'])
    .where('projectId', '=', projectId)
    .where('status', 'in', ORDER_STATUSES)
    .$narrowType<{ copy: NotNull }>()
    .executeTakeFirstOrThrow(() => new ProblemError('no-order'));
}

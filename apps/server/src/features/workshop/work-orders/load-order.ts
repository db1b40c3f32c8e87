import { ProblemError } from '@pergola/domain/problems';

import { findOrder, type OrderRow } from '../../quotes/find-order';
import type { WorkshopContext } from '../lock-workshop';

export async function loadOrder({ transaction }: WorkshopContext, projectId: string): Promise<OrderRow> {
  const order = await findOrder(transaction, projectId);
  if (order === undefined) throw new ProblemError('no-order');
  return order;
}

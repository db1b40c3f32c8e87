import type { ReleaseDraft } from '@pergola/api/routes/workshop-work-orders';
import { removePrices } from '@pergola/domain/catalog';
import { calculateBalance } from '@pergola/domain/quotes';
import {
  calculateDeposit,
  carryOverMeasurements,
  type Deposit,
  type WorkOrder,
} from '@pergola/domain/workshop';
import type { Design } from '@pergola/engine';
import { sql } from 'kysely';

import type { MemberContext } from '../../../http/handle';
import type { OrderRow } from '../../quotes/find-order';
import { loadLedgerEntries } from '../../quotes/load-quotes';
import { loadJobDetails } from './job-details';
import { loadOrder } from './load-order';
import { findProjectWorkOrder, loadWorkOrder } from './load-work-order';

async function loadDeposit(
  { transaction, member }: MemberContext,
  { id, status, copy }: OrderRow,
): Promise<Deposit> {
  const entries = await loadLedgerEntries(transaction, [id]);
  const { received } = calculateBalance({ status, total: copy.content.totals.total }, entries);
  const deposit = calculateDeposit(copy.content, received);
  return member.permissions.includes('quotes.view') ? deposit : { ...deposit, unpaidAmount: null };
}

async function loadReissueDesigns(
  { transaction }: MemberContext,
  order: OrderRow,
  workOrder: WorkOrder,
): Promise<Design[]> {
  const { agreedDesigns } = await transaction
    .selectFrom('workOrders')
    .innerJoin('quotes', 'quotes.id', 'workOrders.quoteId')
    .select(sql<Design[]>`copy #> '{content,designs}'`.as('agreedDesigns'))
    .where('workOrders.id', '=', workOrder.id)
    .executeTakeFirstOrThrow();
  return carryOverMeasurements(order.copy.content.designs, {
    agreedDesigns,
    releasedDesigns: workOrder.content.designs,
  });
}

export async function loadReleaseDraft(context: MemberContext, projectId: string): Promise<ReleaseDraft> {
  const order = await loadOrder(context, projectId);
  const { content, issue } = order.copy;
  const row = await findProjectWorkOrder(context, projectId);
  const workOrder = row ? await loadWorkOrder(context, row.id) : null;
  return {
    ...(await loadJobDetails(context, order.id)),
    quoteId: order.id,
    quoteNumber: issue.number,
    agreedDesigns: content.designs,
    designs: workOrder ? await loadReissueDesigns(context, order, workOrder) : content.designs,
    catalog: removePrices(content.priceList),
    deposit: await loadDeposit(context, order),
    workOrder,
  };
}

import type { BarPlan, SawBar } from '@pergola/domain/workshop';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../../db/tables';
import type { WorkshopContext } from '../lock-workshop';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_CHUNK_SIZE = 2000;

export function selectBars({ transaction }: WorkshopContext): SelectQueryBuilder<Tables, 'sawBars', SawBar> {
  return transaction
    .selectFrom('sawBars')
    .select(['id', 'status', 'batchId', 'itemId', 'coating', 'source', 'rackItemId'])
    .select(['stockMm', 'endTrimMm', 'pieces', 'isRecut'])
    .orderBy('sequence');
}

/** Every bar that holds a piece of the work order and is not withdrawn. */
export function listWorkOrderBars(
  context: WorkshopContext,
  { id, number }: { id: string; number: number },
): Promise<SawBar[]> {
  return selectBars(context)
    .where(
      sql<boolean>`(work_order_id = ${id}
        or batch_id = any(array(select batch_id from batch_work_orders where work_order_id = ${id})))`,
    )
    .where(sql<boolean>`pieces @> ${JSON.stringify([{ workOrderNumber: number }])}`)
    .where('status', '!=', 'withdrawn')
    .execute();
}

export async function insertBars(
  { transaction, member }: WorkshopContext,
  owner: { workOrderId: string } | { batchId: string },
  bars: BarPlan[],
): Promise<void> {
  const rows = bars.map((bar) => ({
    ...bar,
    ...owner,
    companyId: member.companyId,
    coating: JSON.stringify(bar.coating),
    pieces: JSON.stringify(bar.pieces),
  }));
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_CHUNK_SIZE) {
    await transaction
      .insertInto('sawBars')
      .values(rows.slice(startIndex, startIndex + INSERT_CHUNK_SIZE))
      .execute();
  }
}

/** Stores the status and pieces of each bar. */
export async function updateBars({ transaction }: WorkshopContext, bars: SawBar[]): Promise<void> {
  await sql`
    update saw_bars set status = changed.status, pieces = changed.pieces
    from jsonb_to_recordset(${JSON.stringify(bars)}) as changed (id uuid, status text, pieces jsonb)
    where saw_bars.id = changed.id`.execute(transaction);
}

export function withdrawBars(context: WorkshopContext, bars: SawBar[]): Promise<void> {
  return updateBars(
    context,
    bars.map((bar) => ({ ...bar, status: 'withdrawn' })),
  );
}

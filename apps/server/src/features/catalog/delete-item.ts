import { ProblemError } from '@pergola/domain/problems';
import { listSeriesItemIds } from '@pergola/engine';
import { sql } from 'kysely';
import pg from 'pg';

import { FOREIGN_KEY_VIOLATION } from '../../db/error-codes';
import type { MemberContext } from '../../http/handle';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { loadPriceList } from './load-price-list';

/** Designs name items inside JSON, where no foreign key protects them. */
async function isNamedByDesign({ transaction }: MemberContext, itemId: string): Promise<boolean> {
  const { rows } = await sql`
    select 1 from projects where strpos(designs::text || adjustments::text, ${itemId}) > 0
    union all
    select 1 from design_templates where strpos(design::text, ${itemId}) > 0
    limit 1
  `.execute(transaction);
  return rows.length > 0;
}

export async function deleteItem(context: MemberContext, itemId: string): Promise<void> {
  await lockPriceList(context);
  const { items, series } = await loadPriceList(context);
  const item = items.find(({ id }) => id === itemId);
  if (item === undefined) throw new ProblemError('not-found');
  if (series.flatMap(listSeriesItemIds).includes(itemId) || (await isNamedByDesign(context, itemId))) {
    throw new ProblemError('item-in-use');
  }

  try {
    await context.transaction.deleteFrom('catalogItems').where('id', '=', itemId).execute();
  } catch (error) {
    const isReferenced = error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
    throw isReferenced ? new ProblemError('item-in-use') : error;
  }
  await recordPriceListChange(context, 'item.deleted', { code: item.code });
}

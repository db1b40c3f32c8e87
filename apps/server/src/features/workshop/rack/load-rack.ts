import type { Rack } from '@pergola/domain/workshop';
import { DEFAULT_MIN_OFFCUT_MM, findItem } from '@pergola/engine';

import { loadCatalog } from '../../catalog/load-price-list';
import type { WorkshopContext } from '../lock-workshop';

export async function loadMinOffcutMm({ transaction }: WorkshopContext): Promise<number> {
  const settings = await transaction.selectFrom('rackSettings').select('minOffcutMm').executeTakeFirst();
  return settings?.minOffcutMm ?? DEFAULT_MIN_OFFCUT_MM;
}

export async function loadReservedCounts({
  transaction,
}: WorkshopContext): Promise<Map<string | null, number>> {
  const rows = await transaction
    .selectFrom('sawBars')
    .select((eb) => ['rackItemId', eb.fn.countAll<number>().as('barCount')])
    .where('status', 'in', ['planned', 'cut'])
    .groupBy('rackItemId')
    .execute();
  return new Map(rows.map((row) => [row.rackItemId, row.barCount]));
}

export async function loadRack(context: WorkshopContext): Promise<Rack> {
  const catalog = await loadCatalog(context);
  const reservedCounts = await loadReservedCounts(context);
  const rows = await context.transaction
    .selectFrom('rackItems')
    .select(['id', 'itemId', 'code', 'nameHe', 'nameEn', 'coating', 'lengthMm', 'isOffcut', 'count'])
    .where('count', '>', 0)
    .orderBy('code')
    .orderBy('coating')
    .orderBy('lengthMm', 'desc')
    .orderBy('isOffcut')
    .execute();
  const items = rows.map((row) => {
    const { code, nameHe, nameEn } = findItem(catalog.items, row.itemId) ?? row;
    return { ...row, code, nameHe, nameEn, reservedCount: reservedCounts.get(row.id) ?? 0 };
  });
  return { items, minOffcutMm: await loadMinOffcutMm(context) };
}

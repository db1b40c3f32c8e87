import { getMaterialKey, groupByKey, type RackItem } from '@pergola/domain/workshop';

import type { WorkshopContext } from '../lock-workshop';

/** Adds to the counts of identical rack items, and creates the others. */
export async function storeRackStock(
  { transaction, member }: WorkshopContext,
  stock: Omit<RackItem, 'id' | 'reservedCount'>[],
): Promise<void> {
  if (stock.length === 0) return;
  const groups = groupByKey(stock, (entry) => `${getMaterialKey(entry)}:${entry.lengthMm}:${entry.isOffcut}`);
  const rows = groups.map((group) => {
    const [{ itemId, code, nameHe, nameEn, coating, lengthMm, isOffcut }] = group;
    const count = group.reduce((sum, entry) => sum + entry.count, 0);
    return {
      companyId: member.companyId,
      itemId,
      code,
      nameHe,
      nameEn,
      coating: JSON.stringify(coating),
      lengthMm,
      isOffcut,
      count,
    };
  });
  await transaction
    .insertInto('rackItems')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'itemId', 'coating', 'lengthMm', 'isOffcut'])
        .doUpdateSet((eb) => ({ count: eb('rackItems.count', '+', eb.ref('excluded.count')) })),
    )
    .execute();
}

import type { PricedSeries } from '@pergola/engine';

import type { CatalogContext } from './load-price-list';

export async function upsertSeries(
  { transaction, member: { companyId } }: CatalogContext,
  seriesList: PricedSeries[],
): Promise<void> {
  await transaction
    .insertInto('series')
    .values(
      seriesList.map(({ id, code, nameHe, nameEn, isRetired, ...definition }) => ({
        companyId,
        id,
        code,
        nameHe,
        nameEn,
        isRetired,
        definition: JSON.stringify(definition),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'id']).doUpdateSet(({ ref }) => ({
        code: ref('excluded.code'),
        nameHe: ref('excluded.nameHe'),
        nameEn: ref('excluded.nameEn'),
        isRetired: ref('excluded.isRetired'),
        definition: ref('excluded.definition'),
      })),
    )
    .execute();
}

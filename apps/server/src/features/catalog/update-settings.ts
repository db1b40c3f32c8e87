import type { CatalogSettings } from '@pergola/engine';

import type { MemberContext } from '../../http/handle';
import { recordPriceListChange } from './change-price-list';

export async function updateSettings(context: MemberContext, settings: CatalogSettings): Promise<void> {
  await context.transaction
    .updateTable('priceLists')
    .set(settings)
    .where('companyId', '=', context.member.companyId)
    .execute();
  await recordPriceListChange(context, 'catalog-settings.updated', { ...settings });
}

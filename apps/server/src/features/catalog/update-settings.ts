import { mergeEdit, type Edit } from '@pergola/domain/edits';
import type { CatalogSettings } from '@pergola/engine';

import type { MemberContext } from '../../http/handle';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { loadPriceList } from './load-price-list';

export async function updateSettings(context: MemberContext, edit: Edit<CatalogSettings>): Promise<void> {
  await lockPriceList(context);
  const { settings } = await loadPriceList(context);
  const changes = mergeEdit(settings, edit);
  await context.transaction
    .updateTable('priceLists')
    .set({ ...settings, ...changes })
    .where('companyId', '=', context.member.companyId)
    .execute();
  await recordPriceListChange(context, 'catalog-settings.updated', changes);
}

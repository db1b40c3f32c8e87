import type { ItemCost } from '@pergola/domain/catalog';

import { assertAccess } from '../../http/guard';
import type { MemberContext } from '../../http/handle';

export function listItemCosts({ transaction, member }: MemberContext): Promise<ItemCost[]> {
  assertAccess(member, 'boq.pricelist');
  return transaction.selectFrom('itemCosts').select(['itemId', 'unitCost']).execute();
}

import {
  getCodeKey,
  isCuttable,
  listProfileItemIds,
  MAX_ITEM_COUNT,
  type CostedItem,
} from '@pergola/domain/catalog';
import { mergeEdit, type Edit } from '@pergola/domain/edits';
import { ProblemError } from '@pergola/domain/problems';
import type { PriceList } from '@pergola/engine';

import type { MemberContext } from '../../http/handle';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { cleanNames } from './clean-text';
import { upsertCostedItems } from './costed-items';
import { loadPriceList } from './load-price-list';

async function storeItem(context: MemberContext, priceList: PriceList, item: CostedItem): Promise<void> {
  const { id, code } = item;
  if (priceList.items.some((other) => other.id !== id && getCodeKey(other.code) === getCodeKey(code))) {
    throw new ProblemError('code-in-use', { code });
  }
  if (!isCuttable(item) && priceList.series.flatMap(listProfileItemIds).includes(id)) {
    throw new ProblemError('profile-required', { code });
  }
  await upsertCostedItems(context, JSON.stringify([item]));
}

export async function createItem(context: MemberContext, item: CostedItem): Promise<void> {
  await lockPriceList(context);
  const priceList = await loadPriceList(context);
  if (priceList.items.some(({ id }) => id === item.id)) throw new ProblemError('already-exists');
  if (priceList.items.length >= MAX_ITEM_COUNT)
    throw new ProblemError('price-list-full', { limit: MAX_ITEM_COUNT });
  await storeItem(context, priceList, cleanNames(item));
  await recordPriceListChange(context, 'item.created', { code: item.code });
}

export async function updateItem(
  context: MemberContext,
  itemId: string,
  edit: Edit<CostedItem>,
): Promise<void> {
  await lockPriceList(context);
  const priceList = await loadPriceList(context);
  const item = priceList.items.find(({ id }) => id === itemId);
  if (item === undefined) throw new ProblemError('not-found');
  const cost = await context.transaction
    .selectFrom('itemCosts')
    .select('unitCost')
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  const costedItem = { ...item, unitCost: cost?.unitCost ?? null };
  const changes = mergeEdit(costedItem, edit);
  await storeItem(context, priceList, cleanNames({ ...costedItem, ...changes }));
  await recordPriceListChange(context, 'item.updated', { code: item.code, fields: Object.keys(changes) });
}

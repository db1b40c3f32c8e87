import {
  completeCutAllowances,
  getCodeKey,
  isCuttable,
  listProfileItemIds,
  MAX_SERIES_COUNT,
} from '@pergola/domain/catalog';
import { mergeEdit, type Edit } from '@pergola/domain/edits';
import { ProblemError } from '@pergola/domain/problems';
import { listSeriesItemIds, type PricedSeries, type PriceList } from '@pergola/engine';

import type { MemberContext } from '../../http/handle';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { cleanNames } from './clean-text';
import { loadPriceList } from './load-price-list';
import { upsertSeries } from './upsert-series';

function assertItemsUsable(series: PricedSeries, { items }: PriceList): void {
  const itemById = new Map(items.map((item) => [item.id, item]));
  const profileItemIds = listProfileItemIds(series);
  for (const itemId of listSeriesItemIds(series)) {
    const item = itemById.get(itemId);
    if (item === undefined) throw new ProblemError('not-found');
    if (profileItemIds.includes(itemId) && !isCuttable(item)) {
      throw new ProblemError('profile-required', { code: item.code });
    }
  }
}

async function storeSeries(
  context: MemberContext,
  priceList: PriceList,
  series: PricedSeries,
): Promise<void> {
  const otherSeries = priceList.series.filter(({ id }) => id !== series.id);
  if (otherSeries.some(({ code }) => getCodeKey(code) === getCodeKey(series.code))) {
    throw new ProblemError('code-in-use', { code: series.code });
  }
  if ([series, ...otherSeries].every(({ isRetired }) => isRetired)) throw new ProblemError('last-series');
  assertItemsUsable(series, priceList);
  await upsertSeries(context, [series]);
}

export async function createSeries(context: MemberContext, series: PricedSeries): Promise<void> {
  await lockPriceList(context);
  const priceList = await loadPriceList(context);
  if (priceList.series.some(({ id }) => id === series.id)) throw new ProblemError('already-exists');
  if (priceList.series.length >= MAX_SERIES_COUNT) {
    throw new ProblemError('price-list-full', { limit: MAX_SERIES_COUNT });
  }
  await storeSeries(context, priceList, cleanNames(series));
  await recordPriceListChange(context, 'series.created', { code: series.code });
}

export async function updateSeries(
  context: MemberContext,
  seriesId: string,
  edit: Edit<PricedSeries>,
): Promise<void> {
  await lockPriceList(context);
  const priceList = await loadPriceList(context);
  const series = priceList.series.find(({ id }) => id === seriesId);
  if (series === undefined) throw new ProblemError('not-found');
  const changes = mergeEdit(completeCutAllowances(series), edit);
  await storeSeries(context, priceList, cleanNames({ ...series, ...changes }));
  await recordPriceListChange(context, 'series.updated', { code: series.code, fields: Object.keys(changes) });
}

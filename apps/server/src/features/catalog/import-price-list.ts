import type { ImportOptions, ImportPreview } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';
import { listSeriesItemIds } from '@pergola/engine';

import type { LongRunningContext, MemberContext } from '../../http/handle';
import { loadCompany } from '../company/load-company';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { selectCostedItemsJson, upsertCostedItems } from './costed-items';
import type { PriceListSnapshot } from './import/stored-items';
import { loadPriceList } from './load-price-list';

async function loadSnapshot(context: MemberContext): Promise<PriceListSnapshot> {
  const { revision, itemsJson } = await selectCostedItemsJson(context);
  const { series } = await loadPriceList(context);
  return { revision, itemsJson, seriesItemIds: series.flatMap(listSeriesItemIds) };
}

export async function previewPriceListImport(
  { runTransaction, services }: LongRunningContext,
  file: Uint8Array,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { snapshot, company } = await runTransaction(async (context) => ({
    snapshot: await loadSnapshot(context),
    company: await loadCompany(context),
  }));
  const { currency, defaultVatPct } = company;
  return services.workerPool.run('previewImport', {
    file,
    snapshot,
    options: { ...options, currency, defaultVatPct },
  });
}

export async function applyPriceListImport(
  { runTransaction, services }: LongRunningContext,
  file: Uint8Array,
  revision: string,
): Promise<{ addedCount: number; changedCount: number }> {
  const snapshot = await runTransaction(loadSnapshot);
  if (snapshot.revision !== revision) throw new ProblemError('price-list-changed');
  const { itemsJson, ...counts } = await services.workerPool.run('mergeImportedItems', { file, snapshot });
  await runTransaction(async (context) => {
    await lockPriceList(context, revision);
    await upsertCostedItems(context, itemsJson);
    await recordPriceListChange(context, 'price-list.imported', counts);
  });
  return counts;
}

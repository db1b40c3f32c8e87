import { catalogRoutes } from '@pergola/api/routes/catalog';
import { removeRates } from '@pergola/domain/catalog';

import { handle, handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { applyBulkChange } from './apply-bulk-change';
import { selectCostedItemsJson } from './costed-items';
import { deleteItem } from './delete-item';
import { applyPriceListImport, previewPriceListImport } from './import-price-list';
import { listItemCosts } from './list-item-costs';
import { loadCatalog, loadPriceList } from './load-price-list';
import { createItem, updateItem } from './save-item';
import { createSeries, updateSeries } from './save-series';
import { completeSetupStep, loadCatalogStatus } from './setup-steps';
import { updateSettings } from './update-settings';

export const catalogFeature: Feature = {
  handlers: [
    handle(catalogRoutes.getCatalogStatus, loadCatalogStatus),
    handle(catalogRoutes.completeSetupStep, (context) => completeSetupStep(context, context.params.step)),
    handle(catalogRoutes.getCatalog, loadCatalog),
    handle(catalogRoutes.getPriceList, loadPriceList),
    handle(catalogRoutes.updateCatalogSettings, (context) => updateSettings(context, context.body)),

    handle(catalogRoutes.listItems, async (context) => {
      const { items } = await loadPriceList(context);
      return { items: items.map((item) => ({ ...item, companyId: context.member.companyId })) };
    }),
    handle(catalogRoutes.listItemCosts, async (context) => ({ items: await listItemCosts(context) })),
    handle(catalogRoutes.createItem, (context) => createItem(context, context.body)),
    handle(catalogRoutes.updateItem, (context) => updateItem(context, context.params.itemId, context.body)),
    handle(catalogRoutes.deleteItem, (context) => deleteItem(context, context.params.itemId)),
    handle(catalogRoutes.applyBulkChange, (context) => applyBulkChange(context, context.body)),

    handleLongRunning(catalogRoutes.previewImport, (context) =>
      previewPriceListImport(context, context.file, context.query),
    ),
    handleLongRunning(catalogRoutes.applyImport, (context) =>
      applyPriceListImport(context, context.file, context.query.revision),
    ),
    handleLongRunning(catalogRoutes.exportPriceList, async ({ runTransaction, services, member, query }) => {
      const { itemsJson } = await runTransaction(selectCostedItemsJson);
      const includesCosts = member.permissions.includes('boq.pricelist');
      return services.workerPool.run('writePriceListFile', { ...query, itemsJson, includesCosts });
    }),

    handle(catalogRoutes.listSeries, async (context) => {
      const { series } = await loadPriceList(context);
      return { items: context.member.permissions.includes('boq.view') ? series : series.map(removeRates) };
    }),
    handle(catalogRoutes.createSeries, (context) => createSeries(context, context.body)),
    handle(catalogRoutes.updateSeries, (context) =>
      updateSeries(context, context.params.seriesId, context.body),
    ),
  ],
};

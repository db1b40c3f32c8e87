import {
  MAX_IMPORT_BYTES,
  SETUP_STEPS,
  type CatalogStatus,
  type ImportPreview,
  type ItemCost,
  type WithRevision,
} from '@pergola/domain/catalog';
import type { Catalog, PricedSeries, PriceList, Series } from '@pergola/engine';

import { defineRoute } from '../route';
import * as s from '../schema';
import {
  priceSchema,
  bulkChangeSchema,
  catalogSettingsFields,
  costedItemFields,
  importOptionsSchema,
  pricedItemFields,
} from './catalog-schemas';
import { createEditSchema } from './edit-schema';
import { seriesFields } from './series-fields';
import { spreadsheetFields } from './spreadsheet-fields';

const itemParams = s.object({ itemId: s.uuid() });

export const catalogRoutes = {
  getCatalogStatus: defineRoute({
    method: 'GET',
    path: '/catalog/status',
    summary: 'The revision of the price list, and the first-run steps that are complete',
    access: 'member',
    response: s.record<CatalogStatus>({
      revision: s.uuid(),
      completedSetupSteps: s.array(s.oneOf(SETUP_STEPS)),
    }),
  }),
  completeSetupStep: defineRoute({
    method: 'PUT',
    path: '/catalog/setup-steps/:step',
    summary: 'Complete a first-run step. `prices` needs boq.pricelist, and the others team.manage',
    access: { anyOf: ['boq.pricelist', 'team.manage'] },
    params: s.object({ step: s.oneOf(SETUP_STEPS) }),
  }),
  getCatalog: defineRoute({
    method: 'GET',
    path: '/catalog/geometry',
    summary: 'All that the engine needs to assemble a design, without prices',
    access: 'member',
    response: s.described<WithRevision<Catalog>>('The revision, items, series and settings'),
  }),
  getPriceList: defineRoute({
    method: 'GET',
    path: '/catalog/price-list',
    summary: 'All that the engine needs to price a design',
    access: 'boq.view',
    response: s.described<WithRevision<PriceList>>('The revision, items, series and settings'),
  }),
  updateCatalogSettings: defineRoute({
    method: 'PATCH',
    path: '/catalog/settings',
    summary: 'Change the end trim or the permit thresholds',
    access: 'boq.pricelist',
    body: createEditSchema(catalogSettingsFields),
  }),

  listItems: defineRoute({
    method: 'GET',
    path: '/catalog',
    summary: 'The items with their selling prices, by code',
    access: 'boq.view',
    response: s.itemList(s.object({ id: s.uuid(), companyId: s.uuid(), ...pricedItemFields })),
  }),
  listItemCosts: defineRoute({
    method: 'GET',
    path: '/catalog/costs',
    summary: 'The cost of each item that has one',
    access: 'boq.pricelist',
    response: s.itemList(s.record<ItemCost>({ itemId: s.uuid(), unitCost: priceSchema })),
  }),
  createItem: defineRoute({
    method: 'POST',
    path: '/catalog/items',
    summary: 'Add an item',
    access: 'boq.pricelist',
    acceptsIdempotencyKey: true,
    body: s.object({ id: s.uuid(), ...costedItemFields }),
  }),
  updateItem: defineRoute({
    method: 'PATCH',
    path: '/catalog/items/:itemId',
    summary: 'Change, retire or restore an item',
    access: 'boq.pricelist',
    params: itemParams,
    body: createEditSchema(costedItemFields),
  }),
  deleteItem: defineRoute({
    method: 'DELETE',
    path: '/catalog/items/:itemId',
    summary: 'Delete an item that nothing uses',
    access: 'boq.pricelist',
    params: itemParams,
  }),
  applyBulkChange: defineRoute({
    method: 'POST',
    path: '/catalog/bulk-changes',
    summary: 'Change many prices at once. 409 unless `revision` is current',
    access: 'boq.pricelist',
    acceptsIdempotencyKey: true,
    body: s.object({
      revision: s.uuid(),
      change: bulkChangeSchema,
      excludedItemIds: s.optional(s.array(s.uuid(), 1000)),
    }),
    response: s.object({ changedCount: s.integer() }),
  }),

  previewImport: defineRoute({
    method: 'POST',
    path: '/catalog/import/preview',
    summary: 'Read an xlsx, CSV or Unicode text file and compare it with the price list. Writes nothing',
    access: 'boq.pricelist',
    maxUploadBytes: MAX_IMPORT_BYTES,
    query: importOptionsSchema,
    response: s.described<ImportPreview>(
      '`items`, `problems`, the status of each row, and the column mapping',
    ),
  }),
  applyImport: defineRoute({
    method: 'POST',
    path: '/catalog/import',
    summary:
      "Store a preview's `items`, uploaded as a JSON file, all or nothing. 409 unless `revision` is current",
    access: 'boq.pricelist',
    maxUploadBytes: MAX_IMPORT_BYTES * 3,
    query: s.object({ revision: s.uuid() }),
    response: s.object({ addedCount: s.integer(), changedCount: s.integer() }),
  }),
  exportPriceList: defineRoute({
    method: 'GET',
    path: '/catalog/export',
    summary: 'The items as a spreadsheet. It has a cost column only with boq.pricelist',
    access: 'boq.view',
    query: s.object(spreadsheetFields),
    response: 'file',
  }),

  listSeries: defineRoute({
    method: 'GET',
    path: '/series',
    summary: 'The profile series',
    access: 'member',
    response: s.itemList(s.described<Series | PricedSeries>('A series. It has `rates` only with boq.view')),
  }),
  createSeries: defineRoute({
    method: 'POST',
    path: '/series',
    summary: 'Add a series',
    access: 'boq.pricelist',
    acceptsIdempotencyKey: true,
    body: s.object({ id: s.uuid(), ...seriesFields }),
  }),
  updateSeries: defineRoute({
    method: 'PATCH',
    path: '/series/:seriesId',
    summary: 'Change, retire or restore a series. Without `base`, each given field is replaced whole',
    access: 'boq.pricelist',
    params: s.object({ seriesId: s.uuid() }),
    body: createEditSchema(seriesFields),
  }),
};

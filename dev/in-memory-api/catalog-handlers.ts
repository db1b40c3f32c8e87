import { calculationRoutes } from '@pergola/api/routes/calculations';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { calculateDesign } from '@pergola/domain/calculations';
import { removePrices, removeRates } from '@pergola/domain/catalog';

import { handle } from './handler';

export const catalogHandlers = [
  handle(catalogRoutes.getCatalogStatus, ({ tables }) => ({
    revision: tables.priceList.revision,
    completedSetupSteps: [],
  })),

  handle(catalogRoutes.getCatalog, ({ tables: { priceList } }) => ({
    ...removePrices(priceList),
    revision: priceList.revision,
  })),

  handle(catalogRoutes.getPriceList, ({ tables }) => tables.priceList),

  handle(catalogRoutes.listItems, ({ tables }) => ({
    items: tables.priceList.items.map((item) => ({ ...item, companyId: tables.company.id })),
  })),

  handle(catalogRoutes.listSeries, ({ tables: { priceList }, role }) => ({
    items: role.permissions.includes('boq.view') ? priceList.series : priceList.series.map(removeRates),
  })),

  handle(calculationRoutes.calculateDesign, ({ tables, body }) =>
    calculateDesign(body.design, tables.priceList),
  ),
];

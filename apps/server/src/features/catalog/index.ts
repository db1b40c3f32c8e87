import { catalogRoutes } from '@pergola/api/routes/catalog';

import { handle } from '../../http/handle';
import type { Feature } from '../feature';
import { loadCatalog, loadPriceList } from './load-price-list';
import { loadCatalogStatus } from './setup-steps';

export const catalogFeature: Feature = {
  handlers: [
    handle(catalogRoutes.getCatalogStatus, loadCatalogStatus),
    handle(catalogRoutes.getCatalog, loadCatalog),
    handle(catalogRoutes.getPriceList, loadPriceList),
  ],
};

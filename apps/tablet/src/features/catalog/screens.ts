import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    SeriesEditor: { seriesId: string };
    PriceListImport: undefined;
  }
}

export const catalogScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'PriceList',
    path: 'prices',
    section: 'PriceList',
    permission: 'boq.view',
  }),
  defineScreen({
    name: 'SeriesEditor',
    path: 'prices/series/:seriesId',
    section: 'PriceList',
    permission: 'boq.pricelist',
  }),
  defineScreen({
    name: 'PriceListImport',
    path: 'prices/import',
    section: 'PriceList',
    permission: 'boq.pricelist',
  }),
];

import { defineScreen, type ScreenDefinition } from '../../navigation';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    SeriesEditor: { seriesId: string };
    PriceListImport: undefined;
  }
}

// The screens share one lazy module, because a module shared by two of them would load at start.
export const catalogScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'PriceList',
    path: 'prices',
    section: 'PriceList',
    permission: 'boq.view',
    load: async () => ({ default: (await import('./lazy-screens')).PriceListScreen }),
  }),
  defineScreen({
    name: 'SeriesEditor',
    path: 'prices/series/:seriesId',
    section: 'PriceList',
    permission: 'boq.pricelist',
    load: async () => ({ default: (await import('./lazy-screens')).SeriesEditorScreen }),
  }),
  defineScreen({
    name: 'PriceListImport',
    path: 'prices/import',
    section: 'PriceList',
    permission: 'boq.pricelist',
    load: async () => ({ default: (await import('./lazy-screens')).ImportScreen }),
  }),
];

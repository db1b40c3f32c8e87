export { ImportScreen } from './import/import-screen';
export { PriceListScreen } from './price-list/price-list-screen';
export { SeriesEditorScreen } from './series/series-editor-screen';

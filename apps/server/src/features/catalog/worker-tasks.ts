export { mergeImportedItems } from './import/merge-imported-items';
export { previewImport } from './import/preview-import';
export { writePriceListFile } from './write-price-list-file';

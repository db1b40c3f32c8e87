import type { ImportPreview } from '@pergola/domain/catalog';

import { mergeImportedItems, type MergedItems, type MergeInput } from './import/merge-imported-items';
import { previewImport, type PreviewInput } from './import/preview-import';
import { captureResult, type TaskResult } from './task-result';

export { writePriceListFile } from './write-price-list-file';

export function readImportFile(input: PreviewInput): Promise<TaskResult<ImportPreview>> {
  return captureResult(() => previewImport(input));
}

export function mergeImportFile(input: MergeInput): Promise<TaskResult<MergedItems>> {
  return captureResult(() => mergeImportedItems(input));
}

import type { RouteInput } from '@pergola/api';
import type { calculationRoutes } from '@pergola/api/routes/calculations';

import type { LongRunningContext } from '../../http/handle';
import type { SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';
import { loadPriceList } from '../catalog/load-price-list';
import { loadProject } from '../projects/load-project';
import type { ProjectSheetKind } from './worker-tasks';

export async function exportProjectSheet(
  {
    runTransaction,
    services,
    params,
    query,
  }: LongRunningContext & RouteInput<typeof calculationRoutes.exportBoq>,
  kind: ProjectSheetKind,
): Promise<SpreadsheetFile> {
  const records = await runTransaction(async (context) => ({
    project: await loadProject(context, params.id),
    priceList: await loadPriceList(context),
  }));
  return services.workerPool.run('writeProjectSheet', { ...records, ...query, kind });
}

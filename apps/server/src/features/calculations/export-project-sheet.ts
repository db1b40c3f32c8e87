import type { RouteInput } from '@pergola/api';
import type { calculationRoutes } from '@pergola/api/routes/calculations';
import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { calculateProject, type Calculation } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import type { MemberContext } from '../../http/handle';
import type { Sheet } from '../../spreadsheets/sheet';
import { writeSpreadsheet, type SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';
import { loadPriceList } from '../catalog/load-price-list';
import { loadProject } from '../projects/load-project';

export async function exportProjectSheet<Row>(
  context: MemberContext & RouteInput<typeof calculationRoutes.exportBoq>,
  createSheet: (project: Project, calculation: Calculation, language: Language) => Sheet<Row>,
): Promise<SpreadsheetFile> {
  const project = await loadProject(context, context.params.id);
  const calculation = calculateProject(project, await loadPriceList(context));
  if (calculation.problems.length > 0) throw new ProblemError('export-blocked');
  return writeSpreadsheet(createSheet(project, calculation, context.query.language), context.query.format);
}

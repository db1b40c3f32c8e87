import type { SpreadsheetFormat } from '@pergola/api/routes/spreadsheet-fields';
import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { calculateProject, type PriceList } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import { writeSpreadsheet, type SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';
import { createBoqSheet } from './create-boq-sheet';
import { createCutListSheet } from './create-cut-list-sheet';

export type ProjectSheetKind = 'boq' | 'cut-list';

interface ProjectSheetInput {
  kind: ProjectSheetKind;
  project: Project;
  priceList: PriceList;
  language: Language;
  format: SpreadsheetFormat;
}

export function writeProjectSheet({
  kind,
  project,
  priceList,
  language,
  format,
}: ProjectSheetInput): Promise<SpreadsheetFile> {
  const calculation = calculateProject(project, priceList);
  if (calculation.problems.length > 0) throw new ProblemError('export-blocked');
  return kind === 'boq'
    ? writeSpreadsheet(createBoqSheet(project, calculation, language), format)
    : writeSpreadsheet(createCutListSheet(project, calculation, language), format);
}

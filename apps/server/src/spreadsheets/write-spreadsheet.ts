import type { SpreadsheetFormat } from '@pergola/api/routes/spreadsheet-fields';

import type { Sheet } from './sheet';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export interface SpreadsheetFile {
  bytes: Uint8Array;
  contentType: string;
  fileName: string;
}

/** The result is the response of a `file` route. Text that looks like a formula stays text. */
export async function writeSpreadsheet<Row>(
  sheet: Sheet<Row>,
  format: SpreadsheetFormat,
): Promise<SpreadsheetFile> {
  return {
    bytes: format === 'csv' ? writeCsv(sheet) : await writeXlsx(sheet),
    contentType: CONTENT_TYPES[format],
    // Content-Disposition keeps only what follows a path separator.
    fileName: `${sheet.title.replace(/[/\\]/g, '-')}.${format}`,
  };
}

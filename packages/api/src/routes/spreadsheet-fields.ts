import { LANGUAGES } from '@pergola/locale';

import * as s from '../schema';

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

/** The query fields of every route that answers with a spreadsheet. */
export const spreadsheetFields = { format: s.oneOf(SPREADSHEET_FORMATS), language: s.oneOf(LANGUAGES) };

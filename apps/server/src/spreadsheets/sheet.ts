import type { Language } from '@pergola/locale';

export interface SheetColumn<Row> {
  heading: string;
  /** `number` and `money` take a number or a decimal string, and `date` takes YYYY-MM-DD. */
  type: 'text' | 'number' | 'money' | 'date';
  getValue(row: Row): string | number | null | undefined;
}

export interface Sheet<Row> {
  /** The file name without its extension. It may hold users' text. */
  title: string;
  /** A Hebrew workbook runs right to left. */
  language: Language;
  columns: SheetColumn<Row>[];
  rows: Row[];
}

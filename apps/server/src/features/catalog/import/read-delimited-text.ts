import { isUtf8 } from 'node:buffer';

import { MAX_IMPORT_ROWS } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';

import { unescapeFormula } from '../../../spreadsheets/formula-escape';
import { findHeaderRow, HEADER_SEARCH_ROWS } from './find-header-row';
import type { Table } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Leaves room for an empty row after each item. */
const MAX_LINE_COUNT = MAX_IMPORT_ROWS * 3;

/** The delimiter under which the file has a header row. Without one, Papa Parse guesses. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS, fastMode: false });
    return findHeaderRow(data) !== null;
  });
}

export function readDelimitedText(bytes: Buffer): Table {
  const decodedText = decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1255' });
  if (decodedText.includes('\0')) throw new ProblemError('import-unsupported-format');

  const text = decodedText.replace(/\r\r?\n|\r/g, '\n');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    preview: MAX_LINE_COUNT,
    transform: unescapeFormula,
  });
  if (meta.truncated) throw new ProblemError('import-too-many-rows', { limit: MAX_IMPORT_ROWS });

  // An unclosed quote merges the rows after it into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new ProblemError('import-unclosed-quote', { rowNumber: (quoteError.row ?? 0) + 1 });
  return { name: '', rows: data };
}

import { buffer } from 'node:stream/consumers';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';

import { assertColumnCount, type Table } from './table';

/** Across all sheets, and counting empty rows: about twice the height of a sheet in Excel. */
const MAX_ROW_EXTENT = 2_100_000;
const MAX_CELL_EXTENT = 12_000_000;
const ROW_NUMBER = /<(?:\w{1,20}:)?row\s[^<>]*?\br\s*=\s*["']([^"'<>]*)/g;
const FILLED_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]+)(\d+)["'](?![^<>]{0,100}\/>)/g;

/** yauzl fails an entry as soon as it unpacks beyond its declared size. */
async function unpackXmlFiles(bytes: Buffer): Promise<Map<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  const files = new Map<string, Buffer>();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_IMPORT_BYTES) {
      throw new ProblemError('import-unpacked-too-large', { limitMb: MAX_IMPORT_BYTES / 1024 ** 2 });
    }
    if (/\.(xml|rels)$/.test(entry.fileName)) {
      files.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
    }
  }
  return files;
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The parser allocates every row and cell up to the furthest one, however few of them hold a value. */
function assertSheetExtents(files: Iterable<Buffer>): void {
  let rowExtent = 0;
  let cellExtent = 0;
  for (const file of files) {
    const xml = file.toString('latin1');
    if (!xml.includes('sheetData')) continue;
    let [lastRow, lastColumn] = [0, 0];
    for (const [, rowNumber] of xml.matchAll(ROW_NUMBER)) lastRow = Math.max(lastRow, Number(rowNumber));
    for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_ADDRESS)) {
      lastRow = Math.max(lastRow, Number(rowNumber));
      lastColumn = Math.max(lastColumn, getColumnNumber(letters));
    }
    assertColumnCount(lastColumn);
    rowExtent += lastRow;
    cellExtent += lastRow * lastColumn;
  }
  const isWithinLimits = rowExtent <= MAX_ROW_EXTENT && cellExtent <= MAX_CELL_EXTENT;
  if (!isWithinLimits) throw new ProblemError('import-too-many-rows', { limit: MAX_IMPORT_ROWS });
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    const files = await unpackXmlFiles(bytes);
    assertSheetExtents(files.values());
    // Repacked, so that the parser reads exactly the bytes that passed the limits.
    const sheets = await readXlsxFile(zipSync(Object.fromEntries(files), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (cause) {
    throw cause instanceof ProblemError
      ? cause
      : new ProblemError('import-unsupported-format', {}, { cause });
  }
}

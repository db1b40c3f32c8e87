import type { DecimalSeparator } from '@pergola/domain/catalog';
import type { ParsedDecimal } from '@pergola/locale';

import { getCellText, type Cell } from './table';

const CURRENCY_PATTERNS = Object.entries({
  ILS: /₪|\b(nis|ils)\b|(?<![א-ת])ב?(ש(["״”]|'')?ח|שקלים)(?![א-ת])/i,
  USD: /\$|\busd\b|דולר/i,
  EUR: /€|\beur\b|יורו|אירו/i,
  GBP: /£|\bgbp\b/i,
});
const ANY_CURRENCY = new RegExp(CURRENCY_PATTERNS.map(([, pattern]) => pattern.source).join('|'), 'i');

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]\d\d?$/i;
const NUMBER_FORMATS = {
  point: {
    pattern: /^\+?(?=.*\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?$/,
    groupSeparator: /[+, '’]/g,
  },
  comma: {
    pattern: /^\+?(?=.*\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?$/,
    groupSeparator: /[+. '’]/g,
  },
} satisfies Record<DecimalSeparator, object>;

export function namesOtherCurrency(text: string, companyCurrency: string): boolean {
  return CURRENCY_PATTERNS.some(([currency, pattern]) => currency !== companyCurrency && pattern.test(text));
}

function readNumber(text: string, separator: DecimalSeparator): string | null {
  if (SCIENTIFIC_NOTATION.test(text)) return text.replace(',', '.');
  const { pattern, groupSeparator } = NUMBER_FORMATS[separator];
  return pattern.test(text) ? text.replace(groupSeparator, '').replace(',', '.') : null;
}

function listReadings(cell: string): Record<DecimalSeparator, string | null> {
  const text = getCellText(cell).replace(ANY_CURRENCY, '').trim();
  return { point: readNumber(text, 'point'), comma: readNumber(text, 'comma') };
}

/** The separator that the unambiguous numbers among `cells` agree on, if any. */
export function detectDecimalSeparator(cells: (Cell | undefined)[]): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const cell of cells) {
    if (typeof cell !== 'string') continue;
    const { point, comma } = listReadings(cell);
    if ((point === null) !== (comma === null)) separators.add(point === null ? 'comma' : 'point');
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** Reads a non-negative number. `separator` decides only a cell that reads both ways, such as "1,234". */
export function parseNumber(cell: Cell | undefined, separator: DecimalSeparator | undefined): ParsedDecimal {
  if (typeof cell === 'number' && Number.isFinite(cell) && cell >= 0) return { value: getCellText(cell) };
  if (typeof cell !== 'string') return { error: 'invalid' };

  const { point, comma } = listReadings(cell);
  if (point !== null && comma !== null && point !== comma) {
    return separator === undefined
      ? { error: 'ambiguous' }
      : { value: separator === 'point' ? point : comma };
  }
  const value = point ?? comma;
  return value === null ? { error: 'invalid' } : { value };
}

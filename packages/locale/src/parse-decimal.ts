import Big from 'big.js';

import { stripBidiMarks } from './bidi';

export type ParsedDecimal = { value: string } | { error: 'empty' | 'invalid' | 'ambiguous' };

const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;
const DECIMAL_POINT = /^-?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;
const DECIMAL_COMMA = /^-?((\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?|,\d+)$/;

/**
 * Reads a typed number: "12,5", "1,234.50", "1.234,50", "₪ 90", "18%".
 * "1,234" is ambiguous, unless `maxDecimalPlaces` is under 3 and so rules out 1.234.
 */
export function parseDecimal(text: string, maxDecimalPlaces: number): ParsedDecimal {
  const compact = stripBidiMarks(text)
    .replace(/[\s₪$€£%]/g, '')
    .replace('−', '-');
  if (compact === '') return { error: 'empty' };
  if (maxDecimalPlaces >= 3 && AMBIGUOUS_COMMA.test(compact)) return { error: 'ambiguous' };

  let plain: string;
  if (DECIMAL_POINT.test(compact)) plain = compact.replaceAll(',', '');
  else if (DECIMAL_COMMA.test(compact)) plain = compact.replaceAll('.', '').replace(',', '.');
  else return { error: 'invalid' };

  // Counted as typed, so that a price of "14.000" is refused instead of read as 14.
  const decimalPlaces = plain.split('.')[1]?.length ?? 0;
  return decimalPlaces > maxDecimalPlaces ? { error: 'invalid' } : { value: new Big(plain).toFixed() };
}

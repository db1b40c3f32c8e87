import Big from 'big.js';

import { stripBidiMarks } from './bidi';
import { parseDecimal } from './parse-decimal';

export type ParsedLength = { lengthMm: number } | { error: 'empty' | 'invalid' };

const METRE_EXPONENT = 3;

/** A unit is 10 ** `exponent` millimetres. The start of a name is enough, and the first match wins. */
const UNITS = [
  { exponent: METRE_EXPONENT, names: ['metres', 'meters', 'מטרים'] },
  { exponent: 1, names: ['cm', 'centimetres', 'centimeters', 'סמ', 'סנטימטרים'] },
  { exponent: 0, names: ['mm', 'millimetres', 'millimeters', 'ממ', 'מילימטרים'] },
];
const NUMBER_AND_UNIT = /^([\d.,]+)(?:([a-zא-ת][a-zא-ת'"׳״’‘”“]*)\.?)?$/;
const BARE_METRES = /^\d{0,2}[.,]\d{0,3}$/;

function getUnitExponent(digits: string, unit: string | undefined): number | undefined {
  if (unit === undefined) return BARE_METRES.test(digits) ? METRE_EXPONENT : 0;
  const unitName = unit.replace(/[^a-zא-ת]/g, '');
  return UNITS.find(({ names }) => names.some((name) => name.startsWith(unitName)))?.exponent;
}

/**
 * Reads a typed length as whole millimetres: "4200", "4,200", "4.2m", "420 ס״מ".
 * With no unit, a whole number is millimetres and a decimal under 100 is metres.
 * A fraction of a millimetre is refused, not rounded.
 */
export function parseLength(text: string): ParsedLength {
  const trimmed = stripBidiMarks(text).trim().toLowerCase();
  if (trimmed === '') return { error: 'empty' };

  // A space may group thousands or precede the unit; "4 20" is not a length.
  const [, digits, unit] = NUMBER_AND_UNIT.exec(trimmed.replace(/\s+(?=\d{3}(?!\d)|\D)/g, '')) ?? [];
  if (digits === undefined) return { error: 'invalid' };
  const exponent = getUnitExponent(digits, unit);
  if (exponent === undefined) return { error: 'invalid' };

  // In metres a comma is always decimal, so "4,200" is 4200 mm on either reading.
  const parsed = parseDecimal(exponent === METRE_EXPONENT ? digits.replace(',', '.') : digits, exponent);
  if ('error' in parsed) return { error: 'invalid' };
  return { lengthMm: new Big(parsed.value).times(10 ** exponent).toNumber() };
}

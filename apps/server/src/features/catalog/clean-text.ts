import { ProblemError } from '@pergola/domain/problems';
import { stripBidiMarks } from '@pergola/locale';

const NEEDS_CLEANING = /[^\x20-\x7eא-ת]| {2}/;

/** Removes invisible characters and collapses white space. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return stripBidiMarks(text)
    .replace(/\s+/g, ' ')
    .replace(/[\p{Control}\p{Surrogate}\u00ad\u200b]/gu, '')
    .normalize()
    .trim();
}

/** Typed names are stored as imported ones are read, so that an export imports again unchanged. */
export function cleanNames<Value extends { code: string; nameHe: string; nameEn: string }>(
  value: Value,
): Value {
  const names = {
    code: cleanText(value.code),
    nameHe: cleanText(value.nameHe),
    nameEn: cleanText(value.nameEn),
  };
  if (Object.values(names).includes('')) {
    throw new ProblemError('invalid-request', {
      reason: 'code, nameHe and nameEn must have visible characters',
    });
  }
  return { ...value, ...names };
}

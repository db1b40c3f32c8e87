import { CATEGORIES, sumDecimals, type BoqLine, type Category, type DecimalString } from '@pergola/engine';

export type BoqListRow =
  | { kind: 'category'; key: string; category: Category; total: DecimalString }
  | { kind: 'line'; key: string; line: BoqLine };

/** The lines by category, each category after a heading row with its total. */
export function listRows(lines: BoqLine[]): BoqListRow[] {
  return CATEGORIES.flatMap((category): BoqListRow[] => {
    const categoryLines = lines.filter((line) => line.category === category);
    if (categoryLines.length === 0) return [];
    const total = sumDecimals(categoryLines.map((line) => line.lineTotal)).toFixed(2);
    return [
      { kind: 'category', key: category, category, total },
      ...categoryLines.map((line): BoqListRow => ({ kind: 'line', key: line.key, line })),
    ];
  });
}

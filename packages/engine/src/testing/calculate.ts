import {
  calculateProject,
  completeDesign,
  EMPTY_ADJUSTMENTS,
  type Assembly,
  type Design,
  type PartRole,
  type PricedItem,
  type PricedSeries,
  type PriceList,
  type PricingAdjustments,
} from '..';
import { createStarterPriceList } from '../starter';

let idCount = 0;

/** The starter price list with the same ids on every run. */
export const PRICE_LIST = createStarterPriceList(
  () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
);
export const [PLAIN_SERIES, DOUBLE_T_SERIES] = PRICE_LIST.series as [PricedSeries, PricedSeries];

export function getItemId(code: string): string {
  return PRICE_LIST.items.find((item) => item.code === code)!.id;
}

export function changeSeries(changes: Partial<PricedSeries>): PriceList {
  return { ...PRICE_LIST, series: [{ ...PLAIN_SERIES, ...changes }] };
}

export function changeItem(code: string, changes: Partial<PricedItem>): PriceList {
  return {
    ...PRICE_LIST,
    items: PRICE_LIST.items.map((item) => (item.code === code ? { ...item, ...changes } : item)),
  };
}

/** Calculates a project of one design, which differs from the default one by `fields`. */
export function calculateDesign(
  fields: Partial<Design> = {},
  {
    priceList = PRICE_LIST,
    adjustments = {},
  }: { priceList?: PriceList; adjustments?: Partial<PricingAdjustments> } = {},
) {
  const design = completeDesign(fields, priceList);
  const calculation = calculateProject(
    { designs: [design], adjustments: { ...EMPTY_ADJUSTMENTS, ...adjustments } },
    priceList,
  );
  return { ...calculation, design, assembly: calculation.assemblies[0]! };
}

/** Piece counts by role and length, such as `{ slat: { 940: 128 } }`. */
export function countPieces({ parts }: Assembly): Partial<Record<PartRole, Record<number, number>>> {
  const counts: Partial<Record<PartRole, Record<number, number>>> = {};
  for (const { role, lengthMm, count } of parts) {
    const countsByLength = (counts[role] ??= {});
    countsByLength[lengthMm] = (countsByLength[lengthMm] ?? 0) + count;
  }
  return counts;
}

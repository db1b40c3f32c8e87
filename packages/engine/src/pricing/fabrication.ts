import Big from 'big.js';

import type { Assembly } from '../model/assembly';
import type { PriceList } from '../model/catalog';
import type { Design } from '../model/design';
import type { BoqLine, BoqQuantity, PricingAdjustments } from '../model/pricing';
import type { Advice } from '../model/problems';
import type { RoofRate } from '../model/series';
import { roundMoney, sumDecimals } from './money';
import { priceLine } from './price-line';

/** The series' rate for the design's roof, with the project's own rate per m² if it has one. */
export function findRoofRate(
  design: Design,
  adjustments: PricingAdjustments,
  priceList: PriceList,
): RoofRate | null {
  const rate =
    priceList.series.find((series) => series.id === design.seriesId)?.rates[design.roofType] ?? null;
  const override = adjustments.rateOverrides.find(({ designId }) => designId === design.id);
  return override ? { ratePerM2: override.ratePerM2, minimum: rate?.minimum ?? '0' } : rate;
}

/** The line that brings the bare structure up to its price by area. `lines` must not be overridden yet. */
export function priceFabrication(
  { designId, areaM2 }: Assembly,
  { ratePerM2, minimum }: RoofRate,
  lines: BoqLine[],
): { line: BoqLine; advice: Advice[] } {
  const priceByArea = new Big(ratePerM2).times(areaM2);
  const targetTotal = roundMoney(priceByArea.gt(minimum) ? priceByArea : new Big(minimum));
  const materialTotal = sumDecimals(
    lines.filter((line) => line.scope === 'structure').map((line) => line.lineTotal),
  );
  const exceedsRate = materialTotal.gt(targetTotal);
  const totals = { price: targetTotal.toFixed(2), structureTotal: materialTotal.toFixed(2) };
  const quantity: BoqQuantity = {
    key: `${designId}:fabrication`,
    designId,
    scope: 'fabrication',
    itemId: null,
    itemCode: null,
    nameHe: 'ייצור והתקנה',
    nameEn: 'Fabrication and installation',
    category: 'services',
    unit: 'set',
    coating: null,
    qty: '1',
    explanation: { kind: 'fabrication', areaM2, ratePerM2, minimum, ...totals },
  };
  return {
    line: priceLine(quantity, exceedsRate ? '0' : targetTotal.minus(materialTotal).toFixed(2)),
    advice: exceedsRate ? [{ code: 'materials-exceed-rate', ...totals, designId, fixes: [] }] : [],
  };
}

import Big from 'big.js';

import type { Assembly } from '../model/assembly';
import type { PriceList } from '../model/catalog';
import type { Design } from '../model/design';
import type { BoqLine, BoqQuantity, PricingAdjustments, RateOverride } from '../model/pricing';
import type { Advice } from '../model/problems';
import type { RoofRate } from '../model/series';
import { roundMoney, sumDecimals } from './money';
import { priceLine } from './price-line';

interface Fabrication {
  line: BoqLine;
  advice: Advice[];
}

export function getFabricationKey(designId: string): string {
  return `${designId}:fabrication`;
}

function findSeriesRate(design: Design, priceList: PriceList): RoofRate | null {
  return priceList.series.find((series) => series.id === design.seriesId)?.rates[design.roofType] ?? null;
}

/** The series' rate for the design's roof, with the project's own rate per m² if it has one. */
export function findRoofRate(
  design: Design,
  adjustments: PricingAdjustments,
  priceList: PriceList,
): RoofRate | null {
  const rate = findSeriesRate(design, priceList);
  const override = adjustments.rateOverrides.find(({ designId }) => designId === design.id);
  return override ? { ratePerM2: override.ratePerM2, minimum: rate?.minimum ?? '0' } : rate;
}

function priceAtRate(
  { designId, areaM2 }: Assembly,
  { ratePerM2, minimum }: RoofRate,
  lines: BoqLine[],
): Fabrication {
  const priceByArea = new Big(ratePerM2).times(areaM2);
  const targetTotal = roundMoney(priceByArea.gt(minimum) ? priceByArea : new Big(minimum));
  const materialTotal = sumDecimals(
    lines.filter((line) => line.scope === 'structure').map((line) => line.lineTotal),
  );
  const exceedsRate = materialTotal.gt(targetTotal);
  const totals = { price: targetTotal.toFixed(2), structureTotal: materialTotal.toFixed(2) };
  const quantity: BoqQuantity = {
    key: getFabricationKey(designId),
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

function isRateStale({ replaced }: RateOverride, seriesRate: RoofRate | null): boolean {
  return !new Big(replaced ?? 0).eq(seriesRate?.ratePerM2 ?? 0);
}

/**
 * The line that brings the bare structure up to its price by area; null without a rate. `lines` must not be
 * overridden yet. The line is stale when the design's own rate replaced another rate than today's.
 */
export function priceFabrication(
  { design, assembly }: { design: Design; assembly: Assembly },
  lines: BoqLine[],
  adjustments: PricingAdjustments,
  priceList: PriceList,
): Fabrication | null {
  const rate = findRoofRate(design, adjustments, priceList);
  if (rate === null || assembly.parts.length === 0) return null;
  const { line, advice } = priceAtRate(assembly, rate, lines);

  const seriesRate = findSeriesRate(design, priceList);
  const rateOverride = adjustments.rateOverrides.find(({ designId }) => designId === design.id);
  if (rateOverride === undefined || !isRateStale(rateOverride, seriesRate)) return { line, advice };
  const override = {
    calculatedQty: line.qty,
    calculatedUnitPrice: seriesRate ? priceAtRate(assembly, seriesRate, lines).line.unitPrice : '0.00',
    isStale: true,
    keptRate: { designId: design.id, ratePerM2: rate.ratePerM2, replaced: seriesRate?.ratePerM2 ?? null },
  };
  return { line: { ...line, override }, advice };
}

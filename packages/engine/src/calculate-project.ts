import type { AssembledDesign } from './assemble-design';
import { assembleDesigns, combineDesigns } from './assemble-project';
import { findItem } from './assembly/find-item';
import type { Calculation, ProjectInput } from './model/calculation';
import type { PriceList } from './model/catalog';
import type { BoqLine, BoqQuantity, PricingAdjustments } from './model/pricing';
import type { Advice } from './model/problems';
import { priceFreeLine, priceService } from './pricing/added-lines';
import { priceFabrication } from './pricing/fabrication';
import { sumDecimals } from './pricing/money';
import { applyOverride, priceLine } from './pricing/price-line';

interface PricedDesign {
  adjustments: PricingAdjustments;
  lines: BoqLine[];
  advice: Advice[];
}

// An assembled design belongs to one price list, so only the adjustments can make its prices stale.
const pricedDesignCache = new WeakMap<AssembledDesign, PricedDesign>();

function priceQuantity(quantity: BoqQuantity, priceList: PriceList): BoqLine {
  const item = quantity.itemId === null ? undefined : findItem(priceList.items, quantity.itemId);
  if (item === undefined) throw new Error(`Line ${quantity.key} refers to an item outside priceList`);
  return priceLine(quantity, item.unitPrice);
}

function priceDesign(
  result: AssembledDesign,
  adjustments: PricingAdjustments,
  priceList: PriceList,
): PricedDesign {
  const cached = pricedDesignCache.get(result);
  if (cached?.adjustments === adjustments) return cached;

  const lines = result.quantities.map((quantity) => priceQuantity(quantity, priceList));
  const fabrication = priceFabrication(result, lines, adjustments, priceList);
  if (fabrication !== null) lines.push(fabrication.line);
  const priced = { adjustments, lines, advice: fabrication?.advice ?? [] };
  pricedDesignCache.set(result, priced);
  return priced;
}

/** Assembles and prices a project. For input that the schemas accept it returns problems and never throws. */
export function calculateProject({ designs, adjustments }: ProjectInput, priceList: PriceList): Calculation {
  const results = assembleDesigns(designs, priceList);
  const assembled = combineDesigns(results);
  const problems = [...assembled.problems];
  const advice = [...assembled.advice];
  const calculatedLines: BoqLine[] = [];

  for (const result of results) {
    const priced = priceDesign(result, adjustments, priceList);
    calculatedLines.push(...priced.lines);
    advice.push(...priced.advice);
  }

  for (const service of adjustments.services) {
    const line = priceService(service, priceList);
    if (line === null) problems.push({ code: 'unknown-item', designId: null, field: null, fixes: [] });
    else calculatedLines.push(line);
  }
  calculatedLines.push(...adjustments.freeLines.map(priceFreeLine));

  const lines = calculatedLines.map((line) => {
    const override = adjustments.lineOverrides.find(({ lineKey }) => lineKey === line.key);
    return override ? applyOverride(line, override) : line;
  });
  const subtotal = sumDecimals(lines.map((line) => line.lineTotal)).toFixed(2);
  return { ...assembled, problems, advice, lines, subtotal };
}

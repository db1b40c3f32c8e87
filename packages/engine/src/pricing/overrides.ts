import Big from 'big.js';

import type { DecimalString } from '../model/item';
import type { BoqLine, OverriddenValue, PricingAdjustments } from '../model/pricing';
import { getFabricationKey } from './fabrication';

function createOverriddenValue(value: DecimalString, calculated: DecimalString): OverriddenValue | null {
  return new Big(value).eq(calculated) ? null : { value, replaced: calculated };
}

function removeLineOverride(adjustments: PricingAdjustments, lineKey: string): PricingAdjustments {
  const lineOverrides = adjustments.lineOverrides.filter((override) => override.lineKey !== lineKey);
  return { ...adjustments, lineOverrides };
}

/** Returns a line to the price list, so a fabrication line also loses its pergola's own rate. */
export function resetOverride(adjustments: PricingAdjustments, lineKey: string): PricingAdjustments {
  const rateOverrides = adjustments.rateOverrides.filter(
    ({ designId }) => getFabricationKey(designId) !== lineKey,
  );
  return { ...removeLineOverride(adjustments, lineKey), rateOverrides };
}

/** An omitted value stays as `line` shows it. A value equal to the calculated one is no override. */
export function overrideLine(
  adjustments: PricingAdjustments,
  line: BoqLine,
  values: { qty?: DecimalString; unitPrice?: DecimalString },
): PricingAdjustments {
  const qty = createOverriddenValue(values.qty ?? line.qty, line.override?.calculatedQty ?? line.qty);
  const unitPrice = createOverriddenValue(
    values.unitPrice ?? line.unitPrice,
    line.override?.calculatedUnitPrice ?? line.unitPrice,
  );
  const others = removeLineOverride(adjustments, line.key);
  if (qty === null && unitPrice === null) return others;
  return { ...others, lineOverrides: [...others.lineOverrides, { lineKey: line.key, qty, unitPrice }] };
}

/** Confirms a stale override against the values that are calculated now. */
export function keepOverride(adjustments: PricingAdjustments, line: BoqLine): PricingAdjustments {
  const keptRate = line.override?.keptRate;
  const rateOverrides = adjustments.rateOverrides.map((override) =>
    override.designId === keptRate?.designId ? keptRate : override,
  );
  const hasLineOverride = adjustments.lineOverrides.some(({ lineKey }) => lineKey === line.key);
  return { ...(hasLineOverride ? overrideLine(adjustments, line, {}) : adjustments), rateOverrides };
}

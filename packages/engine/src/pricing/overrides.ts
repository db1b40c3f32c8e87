import Big from 'big.js';

import type { DecimalString } from '../model/item';
import type { BoqLine, OverriddenValue, PricingAdjustments } from '../model/pricing';

export const EMPTY_ADJUSTMENTS: PricingAdjustments = {
  services: [],
  freeLines: [],
  lineOverrides: [],
  rateOverrides: [],
};

function createOverriddenValue(value: DecimalString, calculated: DecimalString): OverriddenValue | null {
  return new Big(value).eq(calculated) ? null : { value, replaced: calculated };
}

export function resetOverride(adjustments: PricingAdjustments, lineKey: string): PricingAdjustments {
  const lineOverrides = adjustments.lineOverrides.filter((override) => override.lineKey !== lineKey);
  return { ...adjustments, lineOverrides };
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
  const others = resetOverride(adjustments, line.key);
  if (qty === null && unitPrice === null) return others;
  return { ...others, lineOverrides: [...others.lineOverrides, { lineKey: line.key, qty, unitPrice }] };
}

/** Confirms a stale override against the values that are calculated now. */
export function keepOverride(adjustments: PricingAdjustments, line: BoqLine): PricingAdjustments {
  return overrideLine(adjustments, line, {});
}

import {
  findItem,
  overrideLine,
  type BoqLine,
  type Catalog,
  type DecimalString,
  type FreeLine,
  type PricingAdjustments,
  type RateOverride,
  type ServiceLine,
} from '@pergola/engine';
import Big from 'big.js';

/** A service or a free line. The other lines are calculated from the designs. */
export function isAddedLine({ scope }: BoqLine): boolean {
  return scope === 'service' || scope === 'free';
}

export function addService(
  adjustments: PricingAdjustments,
  service: Omit<ServiceLine, 'qty'>,
): PricingAdjustments {
  return { ...adjustments, services: [...adjustments.services, { ...service, qty: '1' }] };
}

/** Replaces the free line that has `savedLine.id`, or appends `savedLine` if there is none. */
export function saveFreeLine(adjustments: PricingAdjustments, savedLine: FreeLine): PricingAdjustments {
  const freeLines = adjustments.freeLines.some(({ id }) => id === savedLine.id)
    ? adjustments.freeLines.map((line) => (line.id === savedLine.id ? savedLine : line))
    : [...adjustments.freeLines, savedLine];
  return { ...adjustments, freeLines };
}

export function removeAddedLine(adjustments: PricingAdjustments, lineKey: string): PricingAdjustments {
  return {
    ...adjustments,
    services: adjustments.services.filter(({ id }) => id !== lineKey),
    freeLines: adjustments.freeLines.filter(({ id }) => id !== lineKey),
  };
}

export function removeUnknownServices(
  adjustments: PricingAdjustments,
  { items }: Catalog,
): PricingAdjustments {
  return { ...adjustments, services: adjustments.services.filter(({ itemId }) => findItem(items, itemId)) };
}

/** For a calculated line or a service. A service's quantity is its own, so changing it is no override. */
export function editLine(
  adjustments: PricingAdjustments,
  line: BoqLine,
  { qty, unitPrice }: { qty: DecimalString; unitPrice: DecimalString },
): PricingAdjustments {
  if (line.scope !== 'service') return overrideLine(adjustments, line, { qty, unitPrice });
  const services = adjustments.services.map((service) =>
    service.id === line.key ? { ...service, qty } : service,
  );
  return overrideLine({ ...adjustments, services }, line, { unitPrice });
}

export function resetRate(adjustments: PricingAdjustments, designId: string): PricingAdjustments {
  const rateOverrides = adjustments.rateOverrides.filter((override) => override.designId !== designId);
  return { ...adjustments, rateOverrides };
}

/** A rate equal to the one that it replaces is no override. */
export function overrideRate(adjustments: PricingAdjustments, override: RateOverride): PricingAdjustments {
  const atListRate = resetRate(adjustments, override.designId);
  if (override.replaced !== null && new Big(override.ratePerM2).eq(override.replaced)) return atListRate;
  return { ...atListRate, rateOverrides: [...atListRate.rateOverrides, override] };
}

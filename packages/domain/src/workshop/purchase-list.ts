import type { BoqQuantity, CatalogItem, Coating, DecimalString, Unit } from '@pergola/engine';
import Big from 'big.js';

import { groupByKey } from './group-by-key';
import { getItem, getMaterialKey, measureLengths } from './materials';
import type { BarPlan, Material } from './saw-bar';

export const PURCHASE_KINDS = ['bars', 'cut-to-size', 'hardware'] as const;

export interface PurchaseLine extends Pick<CatalogItem, 'code' | 'nameHe' | 'nameEn'> {
  kind: (typeof PURCHASE_KINDS)[number];
  coating: Coating | null;
  /** Null for hardware. */
  lengthMm: number | null;
  qty: DecimalString;
  unit: Unit;
  /** Null when the price list gives no weight. */
  weightKg: DecimalString | null;
}

type Requirement = Material & Pick<PurchaseLine, 'kind' | 'lengthMm' | 'qty'>;

function listRequirements({ itemId, coating, qty, explanation }: BoqQuantity): Requirement[] {
  if (itemId === null) return [];
  if (explanation.kind === 'hardware') return [{ kind: 'hardware', itemId, coating, lengthMm: null, qty }];
  if (explanation.kind !== 'pieces') return [];
  return explanation.pieces.map(({ lengthMm, count }) => ({
    kind: 'cut-to-size',
    itemId,
    coating,
    lengthMm,
    qty: String(count),
  }));
}

function createLine(requirements: [Requirement, ...Requirement[]], items: CatalogItem[]): PurchaseLine {
  const [{ kind, itemId, coating, lengthMm }] = requirements;
  const item = getItem(items, itemId);
  const { code, nameHe, nameEn, unitWeightKg } = item;
  const qty = requirements.reduce((sum, requirement) => sum.plus(requirement.qty), new Big(0));
  const weightKg =
    unitWeightKg === null
      ? null
      : qty.times(lengthMm === null ? unitWeightKg : measureLengths(item, [lengthMm], 'kg')).toFixed(1);
  return {
    kind,
    code,
    nameHe,
    nameEn,
    coating,
    lengthMm,
    qty: qty.toFixed(),
    unit: lengthMm === null ? item.unit : 'pc',
    weightKg,
  };
}

/** The new bars among `bars`, then the cut-to-size items and hardware among `quantities`. */
export function listPurchases(
  bars: BarPlan[],
  quantities: BoqQuantity[],
  items: CatalogItem[],
): PurchaseLine[] {
  const barRequirements = bars
    .filter((bar) => bar.source === 'new')
    .map(({ itemId, coating, stockMm }): Requirement => ({
      kind: 'bars',
      itemId,
      coating,
      lengthMm: stockMm,
      qty: '1',
    }));
  const lines = groupByKey(
    [...barRequirements, ...quantities.flatMap(listRequirements)],
    (requirement) => `${requirement.kind}:${getMaterialKey(requirement)}:${requirement.lengthMm}`,
  ).map((group) => createLine(group, items));
  return PURCHASE_KINDS.flatMap((kind) =>
    groupByKey(
      lines.filter((line) => line.kind === kind),
      (line) => line.code,
    ).flat(),
  );
}

export function sumWeightsKg(lines: PurchaseLine[]): DecimalString {
  return lines.reduce((sum, line) => sum.plus(line.weightKg ?? 0), new Big(0)).toFixed(1);
}

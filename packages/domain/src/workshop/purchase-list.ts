import { sumDecimals, type CatalogItem, type DecimalString, type Unit } from '@pergola/engine';
import type Big from 'big.js';

import type { Batch } from './batch';
import { groupByKey } from './group-by-key';
import { getItem, getMaterialKey, getPanelWidthMm, measureLengths } from './materials';
import type { Material } from './saw-bar';
import type { WorkOrderContent } from './work-order';

export const PURCHASE_KINDS = ['bars', 'cut-to-size', 'hardware'] as const;

export interface PurchaseLine extends Material, Pick<CatalogItem, 'code' | 'nameHe' | 'nameEn'> {
  kind: (typeof PURCHASE_KINDS)[number];
  /** Omitted for hardware. */
  lengthMm?: number;
  /** Only sheets and zip screens have one. */
  widthMm?: number;
  qty: DecimalString;
  unit: Unit;
  /** Of one `unit`, unrounded. Both weights are null when the price list gives none. */
  unitWeightKg: DecimalString | null;
  weightKg: DecimalString | null;
}

type Requirement = Material & Pick<PurchaseLine, 'kind' | 'lengthMm' | 'widthMm' | 'qty'>;

function listJobRequirements({ assemblies, sawParts, quantities }: WorkOrderContent): Requirement[] {
  const sawnMarks = new Set(sawParts.map((part) => part.mark));
  const cutToSize = assemblies
    .flatMap((assembly) => assembly.parts)
    .filter((part) => !sawnMarks.has(part.mark))
    .map((part): Requirement => ({
      ...part,
      kind: 'cut-to-size',
      widthMm: getPanelWidthMm(part),
      qty: String(part.count),
    }));
  const hardware = quantities.flatMap(({ itemId, coating, qty, category, explanation }): Requirement[] =>
    itemId !== null && category !== 'services' && explanation.kind === 'hardware'
      ? [{ kind: 'hardware', itemId, coating, qty }]
      : [],
  );
  return [...cutToSize, ...hardware];
}

/** Lines with the same key are the same article to a supplier. */
export function getPurchaseKey({ kind, lengthMm, widthMm, ...material }: Requirement): string {
  return [kind, getMaterialKey(material), lengthMm, widthMm].join(':');
}

export function setLineQuantity(line: Omit<PurchaseLine, 'qty' | 'weightKg'>, qty: Big): PurchaseLine {
  const { unitWeightKg } = line;
  return { ...line, qty: qty.toFixed(), weightKg: unitWeightKg && qty.times(unitWeightKg).toFixed(1) };
}

function createLine(requirements: [Requirement, ...Requirement[]], items: CatalogItem[]): PurchaseLine {
  const [{ kind, itemId, coating, lengthMm, widthMm }] = requirements;
  const item = getItem(items, itemId);
  const { code, nameHe, nameEn, unit, unitWeightKg } = item;
  const qty = sumDecimals(requirements.map((requirement) => requirement.qty));
  const line = { kind, itemId, code, nameHe, nameEn, coating };
  if (lengthMm === undefined) return setLineQuantity({ ...line, unit, unitWeightKg }, qty);

  const pieceWeightKg = unitWeightKg && measureLengths(item, [lengthMm], 'kg', widthMm).toFixed();
  return setLineQuantity({ ...line, lengthMm, widthMm, unit: 'pc', unitWeightKg: pieceWeightKg }, qty);
}

/** A batch's new bars, then the cut-to-size items and hardware of `jobs`. */
export function listPurchases(
  batch: Pick<Batch, 'bars' | 'items'>,
  jobs: WorkOrderContent[],
): PurchaseLine[] {
  const items = [...batch.items, ...jobs.flatMap((job) => job.items)];
  const barRequirements = batch.bars
    .filter((bar) => bar.source === 'new')
    .map((bar): Requirement => ({ ...bar, kind: 'bars', lengthMm: bar.stockMm, qty: '1' }));
  const lines = groupByKey([...barRequirements, ...jobs.flatMap(listJobRequirements)], getPurchaseKey).map(
    (group) => createLine(group, items),
  );
  const linesByItem = groupByKey(lines, (line) => line.code).flat();
  return PURCHASE_KINDS.flatMap((kind) => linesByItem.filter((line) => line.kind === kind));
}

export function sumBarWeightsKg(lines: PurchaseLine[]): DecimalString {
  const barLines = lines.filter((line) => line.kind === 'bars');
  return sumDecimals(barLines.map((line) => line.weightKg ?? 0)).toFixed(1);
}

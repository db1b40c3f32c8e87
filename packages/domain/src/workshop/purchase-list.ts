import { sumDecimals, type CatalogItem, type Coating, type DecimalString, type Unit } from '@pergola/engine';

import type { Batch } from './batch';
import { groupByKey } from './group-by-key';
import { getItem, getMaterialKey, getPanelWidthMm, measureLengths } from './materials';
import type { Material } from './saw-bar';
import type { WorkOrderContent } from './work-order';

export const PURCHASE_KINDS = ['bars', 'cut-to-size', 'hardware'] as const;

export interface PurchaseLine extends Pick<CatalogItem, 'code' | 'nameHe' | 'nameEn'> {
  kind: (typeof PURCHASE_KINDS)[number];
  coating: Coating | null;
  /** Omitted for hardware. */
  lengthMm?: number;
  /** Only sheets and zip screens have one. */
  widthMm?: number;
  qty: DecimalString;
  unit: Unit;
  /** Null when the price list gives no weight. */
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

function createLine(requirements: [Requirement, ...Requirement[]], items: CatalogItem[]): PurchaseLine {
  const [{ kind, itemId, coating, lengthMm, widthMm }] = requirements;
  const item = getItem(items, itemId);
  const { code, nameHe, nameEn, unitWeightKg } = item;
  const qty = sumDecimals(requirements.map((requirement) => requirement.qty));
  const line = { kind, code, nameHe, nameEn, coating, qty: qty.toFixed() };
  if (lengthMm === undefined)
    return { ...line, unit: item.unit, weightKg: unitWeightKg && qty.times(unitWeightKg).toFixed(1) };

  const pieceWeightKg = measureLengths(item, [lengthMm], 'kg', widthMm);
  return {
    ...line,
    lengthMm,
    widthMm,
    unit: 'pc',
    weightKg: unitWeightKg && qty.times(pieceWeightKg).toFixed(1),
  };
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
  const lines = groupByKey(
    [...barRequirements, ...jobs.flatMap(listJobRequirements)],
    ({ kind, lengthMm, widthMm, ...material }) =>
      [kind, getMaterialKey(material), lengthMm, widthMm].join(':'),
  ).map((group) => createLine(group, items));
  const linesByItem = groupByKey(lines, (line) => line.code).flat();
  return PURCHASE_KINDS.flatMap((kind) => linesByItem.filter((line) => line.kind === kind));
}

export function sumBarWeightsKg(lines: PurchaseLine[]): DecimalString {
  const barLines = lines.filter((line) => line.kind === 'bars');
  return sumDecimals(barLines.map((line) => line.weightKg ?? 0)).toFixed(1);
}

import Big from 'big.js';

import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import type { Amount, Material } from '../cutting/materials';
import { divideUp } from '../geometry/fixed-point';
import type { CutDemand } from '../model/cutting';
import type { CatalogItem, Unit } from '../model/item';
import type { BoqQuantity } from '../model/pricing';
import { parseListedDecimal } from '../pricing/money';
import { createItemQuantity } from './item-quantity';

/** Whole bars. An oversize part counts the bars it would take once jointed, so the total stays realistic. */
function getBoughtAmount(material: Material): Amount {
  const { cutGroup, oversizeParts } = material;
  if (cutGroup === null) return material.installed;
  const { bars, stockMm, section } = cutGroup;
  const count = oversizeParts.reduce(
    (sum, part) => sum + part.count * divideUp(part.lengthMm, stockMm),
    bars.length,
  );
  return { count, lengthMm: count * stockMm, areaMm2: count * stockMm * section.widthMm };
}

/** @throws when `unit` is kg and `item` has no `unitWeightKg`. */
export function convertAmount(amount: Amount, item: CatalogItem, unit: Unit): Big {
  switch (unit) {
    case 'm':
      return new Big(`${amount.lengthMm}e-3`);
    case 'm2':
      return new Big(`${amount.areaMm2}e-6`);
    case 'pc':
    case 'set':
      return new Big(amount.count);
    case 'kg':
      if (item.unitWeightKg === null)
        throw new UnbuildableDesignError({ code: 'missing-weight', itemCode: item.code });
      return convertAmount(amount, item, item.unit === 'm2' ? 'm2' : 'm').times(
        parseListedDecimal(item.unitWeightKg),
      );
  }
}

/** How much of the material is bought, in `unit`. */
export function measureBought(material: Material, unit: Unit): Big {
  return convertAmount(getBoughtAmount(material), material.item, unit);
}

/** An item without a listed weight counts as weightless. */
export function getInstalledWeightKg(material: Material): Big {
  if (material.item.unitWeightKg === null) return new Big(0);
  return convertAmount(material.installed, material.item, 'kg');
}

function countPiecesByLength({ parts }: Material): CutDemand[] {
  const pieces: CutDemand[] = [];
  for (const { lengthMm, count } of parts) {
    const previous = pieces[pieces.length - 1];
    if (previous?.lengthMm === lengthMm) previous.count += count;
    else pieces.push({ lengthMm, count });
  }
  return pieces;
}

export function createMaterialQuantity(designId: string, material: Material): BoqQuantity {
  const { key, scope, item, coating, cutGroup } = material;
  const bought = getBoughtAmount(material);
  const pieces = countPiecesByLength(material);
  return createItemQuantity(item, convertAmount(bought, item, item.unit), {
    key,
    designId,
    scope,
    coating,
    explanation: cutGroup
      ? { kind: 'bars', pieces, barCount: bought.count, stockMm: cutGroup.stockMm }
      : { kind: 'pieces', pieces },
  });
}

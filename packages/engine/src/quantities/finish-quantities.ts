import Big from 'big.js';

import type { BuildContext } from '../assembly/build-context';
import { getSeriesItem } from '../assembly/profiles';
import type { Material } from '../cutting/materials';
import { isSameCoating, type Coating } from '../model/coating';
import type { DecimalString, Unit } from '../model/item';
import type { BoqQuantity } from '../model/pricing';
import type { Series } from '../model/series';
import { sumDecimals } from '../pricing/money';
import { createItemQuantity } from './item-quantity';
import { measureBought } from './material-quantities';

function findSurchargeItemId(series: Series, { finish, colorCode }: Coating): string | null {
  if (finish === 'woodgrain') return series.finishItemIds.woodgrain;
  return series.standardColorCodes.includes(colorCode) ? null : series.finishItemIds['special-ral'];
}

/** A finish is sold by the weight or length of the bars that are coated, by roof area, or once. */
function measureFinish(coated: Material[], unit: Unit, areaM2: DecimalString): Big {
  if (unit === 'kg' || unit === 'm')
    return sumDecimals(coated.map((material) => measureBought(material, unit)));
  return new Big(unit === 'm2' ? areaM2 : 1);
}

/** One line for each coating that carries a surcharge. */
export function listFinishQuantities(context: BuildContext, materials: Material[]): BoqQuantity[] {
  const { design, series, frame } = context;
  const quantities: BoqQuantity[] = [];
  for (const { coating } of materials) {
    const itemId = coating && findSurchargeItemId(series, coating);
    if (itemId === null || quantities.some((quantity) => isSameCoating(quantity.coating, coating))) continue;

    const item = getSeriesItem(context, itemId);
    const coated = materials.filter((material) => isSameCoating(material.coating, coating));
    const barCount = coated.reduce((sum, material) => sum + (material.cutGroup?.bars.length ?? 0), 0);
    // An override of the frame's finish must never pass to the roof's.
    const surface = isSameCoating(coating, design) ? 'frame' : 'roof';
    quantities.push(
      createItemQuantity(item, measureFinish(coated, item.unit, frame.areaM2), {
        key: `${design.id}:finish:${itemId}:${surface}`,
        designId: design.id,
        scope: 'finish',
        coating,
        explanation: { kind: 'finish', barCount },
      }),
    );
  }
  return quantities;
}

import {
  calculateProject,
  type AssembledProject,
  type BoqLine,
  type BoqQuantity,
  type Design,
} from '@pergola/engine';

import { removePrices } from '../catalog';
import { getConsumedQty } from '../catalog/consumed-qty';
import { ProblemError } from '../problems';
import type { QuoteContent } from '../quotes';
import { isRemeasurement } from './measurements';
import { WORK_ORDER_FORMAT_VERSION, type SawPart, type WorkOrderContent } from './work-order';

/** Leaves out the parts that are bought cut to size, such as sheets. */
export function listSawParts({ assemblies, cutList }: AssembledProject): SawPart[] {
  return assemblies.flatMap(({ designId, parts }) =>
    parts.flatMap(({ mark, role, itemId, coating, lengthMm, endAnglesDeg, count }) => {
      const group = cutList.find(
        (candidate) => candidate.designId === designId && candidate.itemId === itemId,
      );
      return group
        ? { mark, role, itemId, coating, lengthMm, endAnglesDeg, count, stockMm: group.stockMm }
        : [];
    }),
  );
}

/** Fabrication and finishes are calculated charges, with nothing to bring or order. */
function isWorkshopLine({ category, explanation }: BoqLine): boolean {
  return explanation.kind === 'manual' || (category !== 'services' && category !== 'finishes');
}

/** A service or a free line is picked like hardware. */
function toWorkshopQuantity(line: BoqLine): BoqQuantity {
  const { unitPrice, lineTotal, override, ...quantity } = line;
  return {
    ...quantity,
    qty: getConsumedQty(line),
    explanation:
      quantity.explanation.kind === 'manual' ? { kind: 'hardware', terms: [] } : quantity.explanation,
  };
}

/** Builds `designs` with the series and items in the quote's copy, so later price-list edits have no effect. */
export function buildWorkOrderContent(quote: QuoteContent, designs: Design[]): WorkOrderContent {
  if (!isRemeasurement(quote.designs, designs)) throw new ProblemError('release-needs-change-order');
  const calculation = calculateProject({ designs, adjustments: quote.adjustments }, quote.priceList);
  if (calculation.problems.length > 0) throw new ProblemError('release-blocked');

  const { items, settings } = removePrices(quote.priceList);
  const quantities = calculation.lines.filter(isWorkshopLine).map(toWorkshopQuantity);
  return {
    formatVersion: WORK_ORDER_FORMAT_VERSION,
    calcVersion: calculation.calcVersion,
    designs,
    assemblies: calculation.assemblies,
    quantities,
    sawParts: listSawParts(calculation),
    endTrimMm: settings.endTrimMm,
    items: items.filter(({ id }) => calculation.lines.some(({ itemId }) => itemId === id)),
  };
}

import { firstFitDecreasing, KERF_MM, type CutDemand } from '@pergola/engine';

import { groupByKey } from './group-by-key';
import { getMaterialKey } from './materials';
import { getRackTrimMm, type RackItem } from './rack';
import type { BarPlan, Material, Piece } from './saw-bar';
import type { PartCount, SawPart } from './work-order';

/** A bar before any piece is assigned to it. */
export type BarStock = Omit<BarPlan, 'pieces' | 'isRecut'>;

export function createNewStock({ itemId, coating }: Material, stockMm: number, endTrimMm: number): BarStock {
  return { itemId, coating, source: 'new', rackItemId: null, stockMm, endTrimMm };
}

export function createRackStock(item: RackItem, endTrimMm: number): BarStock {
  return {
    itemId: item.itemId,
    coating: item.coating,
    source: item.isOffcut ? 'rack-offcut' : 'rack-bar',
    rackItemId: item.id,
    stockMm: item.lengthMm,
    endTrimMm: getRackTrimMm(item, endTrimMm),
  };
}

export function createPieces(part: PartCount, workOrderNumber: number): Piece[] {
  const { mark, role, lengthMm, endAnglesDeg, count } = part;
  return Array.from({ length: count }, () => ({
    workOrderNumber,
    mark,
    role,
    lengthMm,
    endAnglesDeg,
    isScrap: false,
  }));
}

export function listDemands(pieces: Piece[]): CutDemand[] {
  return pieces.map(({ lengthMm }) => ({ lengthMm, count: 1 }));
}

/** Returns a function that hands out each of `pieces` once, by length and in their given order. */
export function createPieceQueue(pieces: Piece[]): (lengthMm: number) => Piece {
  const groups = groupByKey(pieces, ({ lengthMm }) => String(lengthMm));
  const stacksByLength = new Map(groups.map((group) => [group[0].lengthMm, group.reverse()]));
  return (lengthMm) => {
    const piece = stacksByLength.get(lengthMm)?.pop();
    if (piece === undefined) throw new Error(`The plan has more cuts of lengthMm ${lengthMm} than pieces`);
    return piece;
  };
}

/** Packs first-fit decreasing onto as many bars of `stock` as it takes. */
export function packPieces(pieces: Piece[], stock: BarStock): BarPlan[] {
  const takePiece = createPieceQueue(pieces);
  const { bars } = firstFitDecreasing({
    parts: listDemands(pieces),
    stock: [{ lengthMm: stock.stockMm }],
    kerfMm: KERF_MM,
    endTrimMm: stock.endTrimMm,
  });
  return bars.map(({ cutsMm }) => ({ ...stock, pieces: cutsMm.map(takePiece), isRecut: false }));
}

/** Packs parts onto new bars of the lengths that they were quoted with. */
export function packParts(parts: SawPart[], workOrderNumber: number, endTrimMm: number): BarPlan[] {
  return groupByKey(parts, (part) => `${getMaterialKey(part)}:${part.stockMm}`).flatMap((group) =>
    packPieces(
      group.flatMap((part) => createPieces(part, workOrderNumber)),
      createNewStock(group[0], group[0].stockMm, endTrimMm),
    ),
  );
}

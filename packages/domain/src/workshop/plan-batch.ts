import { findItem, KERF_MM, optimiseCuts, type CatalogItem, type OptimiserStock } from '@pergola/engine';

import { groupByKey } from './group-by-key';
import { getMaterialKey } from './materials';
import { createNewStock, createPieceQueue, createRackStock, listDemands, type BarStock } from './pack-pieces';
import { getAvailableCount, getUsableLengthMm, listFittingRackItems, type Rack } from './rack';
import type { BarPlan, Piece } from './saw-bar';

/** The pieces of one material, and all that they may be cut from. */
export interface CuttingTask {
  pieces: Piece[];
  supplies: { stock: BarStock; optimiserStock: OptimiserStock }[];
  endTrimMm: number;
  minOffcutMm: number;
}

export interface MaterialPlan {
  bars: BarPlan[];
  isOptimal: boolean;
}

function createCuttingTask(
  bars: [BarPlan, ...BarPlan[]],
  rack: Rack,
  supplierItems: CatalogItem[],
): CuttingTask {
  const [material] = bars;
  const pieces = bars.flatMap((bar) => bar.pieces);
  const shortestMm = pieces.reduce((lengthMm, piece) => Math.min(lengthMm, piece.lengthMm), Infinity);
  // Quotes of different dates can have different trims. With the smallest, every piece still fits its quoted bar.
  const endTrimMm = bars.reduce((trimMm, bar) => Math.min(trimMm, bar.endTrimMm), Infinity);

  const item = findItem(supplierItems, material.itemId);
  const supplierLengthsMm = item?.stockLengthMm ? [item.stockLengthMm, ...item.otherStockLengthsMm] : [];
  const newLengthsMm = new Set([...bars.map((bar) => bar.stockMm), ...supplierLengthsMm]);
  const newSupplies = [...newLengthsMm].map((lengthMm) => ({
    stock: createNewStock(material, lengthMm, endTrimMm),
    optimiserStock: { lengthMm },
  }));
  // A whole bar on the rack is already paid for, so the optimiser treats its trimmed length as an offcut.
  const rackSupplies = listFittingRackItems(rack.items, { ...material, lengthMm: shortestMm }, endTrimMm).map(
    (rackItem) => ({
      stock: createRackStock(rackItem, endTrimMm),
      optimiserStock: {
        lengthMm: getUsableLengthMm(rackItem, endTrimMm),
        count: getAvailableCount(rackItem),
        isOffcut: true,
      },
    }),
  );
  return { pieces, supplies: [...rackSupplies, ...newSupplies], endTrimMm, minOffcutMm: rack.minOffcutMm };
}

/**
 * One task for each material among the work orders' `bars`. New bars keep their quoted lengths,
 * and may also have any length that `supplierItems` lists.
 */
export function listCuttingTasks(bars: BarPlan[], rack: Rack, supplierItems: CatalogItem[]): CuttingTask[] {
  return groupByKey(bars, getMaterialKey).map((group) => createCuttingTask(group, rack, supplierItems));
}

export function planMaterial(task: CuttingTask, onProgress?: (fraction: number) => void): MaterialPlan {
  const { pieces, supplies, endTrimMm, minOffcutMm } = task;
  const plan = optimiseCuts({
    parts: listDemands(pieces),
    stock: supplies.map((supply) => supply.optimiserStock),
    kerfMm: KERF_MM,
    endTrimMm,
    minOffcutMm,
    onProgress,
  });
  const takePiece = createPieceQueue(pieces);
  const bars = supplies.flatMap(({ stock }, stockIndex) =>
    plan.bars
      .filter((bar) => bar.stockIndex === stockIndex)
      .map(({ cutsMm }) => ({ ...stock, pieces: cutsMm.map(takePiece), isRecut: false })),
  );
  return { bars, isOptimal: plan.isOptimal };
}

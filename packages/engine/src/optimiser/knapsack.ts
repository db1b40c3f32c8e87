import type { WorkBudget } from './problem';

/** Choose at most `maxCounts[i]` of each size, within `capacity`, for the highest value above `minValue`. */
export interface Knapsack {
  sizes: number[];
  values: ArrayLike<number>;
  maxCounts: number[];
  capacity: number;
  minValue: number;
}

interface Item {
  sizeIndex: number;
  size: number;
  value: number;
  density: number;
  maxCount: number;
  /** The smallest size and the highest value among this item and those after it. */
  minSizeOnward: number;
  maxValueOnward: number;
}

function listItemsByDensity({ sizes, values, maxCounts, capacity }: Knapsack): Item[] {
  const items: Item[] = [];
  sizes.forEach((size, sizeIndex) => {
    const value = values[sizeIndex] ?? 0;
    const maxCount = Math.min(maxCounts[sizeIndex] ?? 0, Math.floor(capacity / size));
    if (value > 1e-11 && maxCount > 0) {
      items.push({
        sizeIndex,
        size,
        value,
        density: value / size,
        maxCount,
        minSizeOnward: size,
        maxValueOnward: value,
      });
    }
  });
  items.sort((first, second) => second.density - first.density || first.sizeIndex - second.sizeIndex);
  for (let position = items.length - 2; position >= 0; position--) {
    const item = items[position] as Item;
    const nextItem = items[position + 1] as Item;
    item.minSizeOnward = Math.min(item.size, nextItem.minSizeOnward);
    item.maxValueOnward = Math.max(item.value, nextItem.maxValueOnward);
  }
  return items;
}

export function sortPieces(pieces: number[]): number[] {
  return pieces.sort((first, second) => first - second);
}

/** Branch and bound, stopped after `maxSteps`. `pieces` is null when nothing above `minValue` was found. */
export function searchKnapsack(
  knapsack: Knapsack,
  maxSteps: number,
  budget: WorkBudget,
): { pieces: number[] | null; isComplete: boolean } {
  const items = listItemsByDensity(knapsack);
  const chosenPieces: number[] = [];
  let bestPieces: number[] | null = null;
  let bestValue = knapsack.minValue;
  let stepCount = 0;

  function extendChoice(startPosition: number, startUseCount: number, space: number, value: number): void {
    if (value > bestValue) {
      bestValue = value;
      bestPieces = chosenPieces.slice();
    }
    for (let position = startPosition; position < items.length && stepCount < maxSteps; position++) {
      const item = items[position] as Item;
      stepCount++;
      if (value + space * item.density <= bestValue) return;
      if (value + Math.floor(space / item.minSizeOnward) * item.maxValueOnward <= bestValue) return;
      const useCount = position === startPosition ? startUseCount : 0;
      if (item.size > space || useCount === item.maxCount) continue;
      chosenPieces.push(item.sizeIndex);
      extendChoice(position, useCount + 1, space - item.size, value + item.value);
      chosenPieces.pop();
    }
  }

  extendChoice(0, 0, knapsack.capacity, 0);
  // A branching step takes about as long as four steps of the table and matrix loops.
  budget.remainingSteps -= 4 * (stepCount + 10 * items.length + knapsack.sizes.length);
  return { pieces: bestPieces && sortPieces(bestPieces), isComplete: stepCount < maxSteps };
}

/**
 * Exact dynamic programming over the capacity, for when branching does not finish. Returns the best choice,
 * then the best that contains each size: one table supplies many columns. Empty when none exceeds `minValue`.
 */
export function solveKnapsack(knapsack: Knapsack, budget: WorkBudget): number[][] {
  const { capacity, minValue } = knapsack;
  const items = listItemsByDensity(knapsack);
  // Bundles of 1, 2, 4… pieces can add up to any count.
  const bundles: { item: Item; count: number; isTaken: Uint8Array }[] = [];
  for (const item of items) {
    for (let count = 1, remaining = item.maxCount; remaining > 0; remaining -= count, count *= 2) {
      bundles.push({ item, count: Math.min(count, remaining), isTaken: new Uint8Array(capacity + 1) });
    }
  }

  const bestValues = new Float64Array(capacity + 1);
  for (const { item, count, isTaken } of bundles) {
    const size = item.size * count;
    const value = item.value * count;
    for (let space = capacity; space >= size; space--) {
      const candidate = (bestValues[space - size] as number) + value;
      if (candidate > (bestValues[space] as number)) {
        bestValues[space] = candidate;
        isTaken[space] = 1;
      }
    }
  }
  budget.remainingSteps -= bundles.length * capacity;

  function traceChoice(initialSpace: number): number[] {
    const pieces: number[] = [];
    let space = initialSpace;
    for (const { item, count, isTaken } of bundles) {
      if (isTaken[space] === 0) continue;
      for (let index = 0; index < count; index++) pieces.push(item.sizeIndex);
      space -= item.size * count;
    }
    return pieces;
  }

  if ((bestValues[capacity] as number) <= minValue) return [];
  bundles.reverse();
  const choices = [traceChoice(capacity)];
  for (const { sizeIndex, size, value, maxCount } of items) {
    if ((bestValues[capacity - size] as number) + value <= minValue) continue;
    const pieces = [sizeIndex, ...traceChoice(capacity - size)];
    if (pieces.filter((index) => index === sizeIndex).length <= maxCount) choices.push(pieces);
  }
  return choices.map(sortPieces);
}

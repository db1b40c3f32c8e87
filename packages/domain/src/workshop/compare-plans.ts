import { groupByKey } from './group-by-key';
import { getMaterialKey } from './materials';
import type { BarPlan, SawBar } from './saw-bar';

function getBarKey(bar: BarPlan): string {
  const pieceKeys = bar.pieces.map(({ workOrderNumber, mark }) => `${workOrderNumber}-${mark}`);
  return [getMaterialKey(bar), bar.rackItemId, bar.stockMm, bar.endTrimMm, ...pieceKeys].join(':');
}

/** The changes that turn `uncutBars` into a batch's `plannedBars`. A bar that the batch already has keeps its id. */
export function comparePlans(
  uncutBars: SawBar[],
  plannedBars: BarPlan[],
): { removedBars: SawBar[]; addedBars: BarPlan[] } {
  const groups = groupByKey(
    uncutBars.filter((bar) => bar.batchId !== null),
    getBarKey,
  );
  const candidatesByKey = new Map(groups.map((group) => [getBarKey(group[0]), group]));
  const removedBars = new Set(uncutBars);
  const addedBars: BarPlan[] = [];
  for (const bar of plannedBars) {
    const identicalBar = candidatesByKey.get(getBarKey(bar))?.shift();
    if (identicalBar === undefined) addedBars.push(bar);
    else removedBars.delete(identicalBar);
  }
  return { removedBars: [...removedBars], addedBars };
}

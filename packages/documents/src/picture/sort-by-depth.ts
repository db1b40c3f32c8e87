import { getDotProduct3, type Point3 } from '@pergola/engine';

import { areOverlapping, type ConvexArea } from '../drawing/polygon';
import type { ConvexSolid } from './solid';

export interface ProjectedSolid extends ConvexSolid {
  silhouette: ConvexArea;
}

/** The face of `solid` that `other` lies farthest outside of. A negative gap means that it cuts `other`. */
function findSeparatingFace(solid: ConvexSolid, other: ConvexSolid): { gap: number; normal: Point3 } {
  let best = { gap: -Infinity, normal: { x: 0, y: 0, z: 0 } };
  for (const { normal, offset } of solid.faces) {
    let gap = Infinity;
    for (const corner of other.corners) gap = Math.min(gap, getDotProduct3(corner, normal) - offset);
    if (gap > best.gap) best = { gap, normal };
  }
  return best;
}

function isBehind(solid: ConvexSolid, other: ConvexSolid, towardViewer: Point3): boolean {
  const ownFace = findSeparatingFace(solid, other);
  const otherFace = findSeparatingFace(other, solid);
  return ownFace.gap >= otherFace.gap
    ? getDotProduct3(ownFace.normal, towardViewer) > 0
    : getDotProduct3(otherFace.normal, towardViewer) < 0;
}

/** For each solid, those that it partly hides. A sweep from left to right skips most pairs. */
function findHiddenSolids<Solid extends ProjectedSolid>(
  solids: Solid[],
  towardViewer: Point3,
): Map<Solid, Solid[]> {
  const hiddenSolids = new Map(solids.map((solid) => [solid, [] as Solid[]]));
  let activeSolids: Solid[] = [];
  for (const solid of [...solids].sort((a, b) => a.silhouette.bounds.x - b.silhouette.bounds.x)) {
    const left = solid.silhouette.bounds.x;
    activeSolids = activeSolids.filter(({ silhouette: { bounds } }) => bounds.x + bounds.width > left);
    for (const other of activeSolids) {
      if (!areOverlapping(solid.silhouette, other.silhouette)) continue;
      if (isBehind(solid, other, towardViewer)) hiddenSolids.get(other)?.push(solid);
      else hiddenSolids.get(solid)?.push(other);
    }
    activeSolids.push(solid);
  }
  return hiddenSolids;
}

/** Groups solids into passes, to be painted in order. No solid hides one of its own pass or a later one. */
export function sortByDepth<Solid extends ProjectedSolid>(solids: Solid[], towardViewer: Point3): Solid[][] {
  const hiddenSolids = findHiddenSolids(solids, towardViewer);
  const passIndexes = new Map<Solid, number>();

  function getPassIndex(solid: Solid): number {
    const knownIndex = passIndexes.get(solid);
    if (knownIndex !== undefined) return knownIndex;
    // The provisional entry ends the recursion where solids hide each other in a cycle.
    passIndexes.set(solid, 0);
    const passIndex = Math.max(-1, ...(hiddenSolids.get(solid) ?? []).map(getPassIndex)) + 1;
    passIndexes.set(solid, passIndex);
    return passIndex;
  }

  const passes: Solid[][] = [];
  for (const solid of solids) (passes[getPassIndex(solid)] ??= []).push(solid);
  return passes.filter(Boolean);
}

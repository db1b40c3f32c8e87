import type { Design, Outline, OutlineShape } from '../model/design';

const EDGE_COUNTS: Record<OutlineShape, number> = {
  rectangle: 4,
  trapezoid: 4,
  quadrilateral: 4,
  l: 6,
  u: 8,
};

/** Whether each edge of the design, in order, is a wall. */
export function getWallFlags({ outline, mount, wallEdges }: Design): boolean[] {
  return Array.from(
    { length: EDGE_COUNTS[outline.shape] },
    (_, edgeIndex) => mount === 'wall' && wallEdges.includes(edgeIndex),
  );
}

/** The number of corners that touch no wall. */
export function countOpenCorners(design: Design): number {
  return getWallFlags(design).filter((isWall, index, flags) => !isWall && !flags[(index + 1) % flags.length])
    .length;
}

/** A notch at the back wraps around the house; any other outline has the house along its back edge. */
export function getDefaultWallEdges(outline: Outline): number[] {
  if (outline.shape === 'u' && outline.notchSide === 'back') return [1, 2, 3];
  if (outline.shape === 'l' && outline.notchCorner === 'back-right') return [1, 2];
  if (outline.shape === 'l' && outline.notchCorner === 'back-left') return [4, 5];
  return [0];
}

import type { EdgeSide } from '@pergola/engine';

import type { Vector3 } from '../../format';

/** One side of the pergola's outline on the floor. Sides follow each other clockwise when seen from above. */
export interface FootprintEdge {
  start: Vector3;
  end: Vector3;
  side: EdgeSide;
  isWall: boolean;
}

/** Whether a ray from the point crosses the outline an odd number of times. */
export function isInsideFootprint(edges: FootprintEdge[], [x, , z]: Vector3): boolean {
  const crossedEdges = edges.filter(({ start, end }) => {
    const isStraddling = start[2] > z !== end[2] > z;
    return isStraddling && x < start[0] + ((end[0] - start[0]) * (z - start[2])) / (end[2] - start[2]);
  });
  return crossedEdges.length % 2 === 1;
}

import { getPieceSolid, type Part, type Placement, type Point2, type Point3 } from '@pergola/engine';

import type { Contour } from '../drawing/drawing';
import { getConvexHull } from '../drawing/polygon';

// A row whose step is shorter than this, in drawing units, is seen end on.
const MIN_VISIBLE_STEP = 0.01;

/** The silhouettes of a row of pieces under the linear projection `project`. */
export function projectPlacement(
  part: Part,
  placement: Placement,
  project: (point: Point3) => Point2,
): Contour {
  const points = getConvexHull(getPieceSolid(part, placement).corners.map(project));
  const step = project(placement.step);
  const isRow = placement.count > 1 && Math.hypot(step.x, step.y) > MIN_VISIBLE_STEP;
  return {
    points,
    isClosed: true,
    mark: part.mark,
    repeat: isRow ? { count: placement.count, step } : undefined,
  };
}

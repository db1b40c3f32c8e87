import {
  getPieceSolid,
  getPlanFootprint,
  type Part,
  type Placement,
  type Point2,
  type Point3,
} from '@pergola/engine';

import type { Contour } from '../drawing/drawing';
import { getConvexHull } from '../drawing/polygon';
import { scalePoint } from '../drawing/vector';

// A row whose step is shorter than this, in drawing units, is seen end on.
const MIN_VISIBLE_STEP = 0.01;

function createRowContour(mark: string, points: Point2[], count: number, step: Point2): Contour {
  const isRow = count > 1 && Math.hypot(step.x, step.y) > MIN_VISIBLE_STEP;
  return { points, isClosed: true, mark, repeat: isRow ? { count, step } : undefined };
}

/** The silhouettes of a row of pieces under the linear projection `project`. */
export function projectPlacement(
  part: Part,
  placement: Placement,
  project: (point: Point3) => Point2,
): Contour {
  const points = getConvexHull(getPieceSolid(part, placement).corners.map(project));
  return createRowContour(part.mark, points, placement.count, project(placement.step));
}

/** `projectPlacement` from above. It runs on each keystroke, so a level piece skips its solid and hull. */
export function projectPlacementOnPlan(part: Part, placement: Placement, scale: number): Contour {
  const project = (point: Point2): Point2 => scalePoint(point, scale);
  const footprint = getPlanFootprint(part, placement);
  if (footprint === null) return projectPlacement(part, placement, project);
  return createRowContour(part.mark, footprint.map(project), placement.count, project(placement.step));
}

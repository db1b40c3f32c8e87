import type { Part, Placement, Point2, Point3 } from '@pergola/engine';

import type { Canvas } from '../drawing/canvas';
import { interpolatePoint, movePoint } from '../drawing/vector';

const ALTERNATIVE_FRACTIONS = [0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
// Where a raking edge gives every blade its own length, the marks run in order, so the ends are enough.
const MAX_MARKS_PER_ROLE = 14;

/** Tags the middle piece of a row, at `fraction` of its length or else somewhere along it. */
export function addPartMark(
  canvas: Canvas,
  { part, placement, fraction = 0.5 }: { part: Part; placement: Placement; fraction?: number },
  project: (point: Point3) => Point2,
): void {
  const pieceIndex = Math.floor(placement.count / 2);
  const start = movePoint(project(placement.start), project(placement.step), pieceIndex);
  const end = movePoint(project(placement.end), project(placement.step), pieceIndex);
  canvas.addTag({
    text: part.mark,
    centre: interpolatePoint(start, end, fraction),
    alternatives: ALTERNATIVE_FRACTIONS.map((alternative) => interpolatePoint(start, end, alternative)),
  });
}

/** The parts of one role that get a mark. */
export function selectMarkedParts(parts: Part[]): Part[] {
  return parts.filter(
    (_, index) => parts.length <= MAX_MARKS_PER_ROLE || index === 0 || index === parts.length - 1,
  );
}

import type { Part, Placement } from '../model/assembly';
import type { Point2 } from '../model/geometry';

/** From the centre of a cut to its corner on the right of the unit vector `axis`. */
function getHalfCut(axis: Point2, normal: Point2, halfWidth: number): Point2 {
  const factor = halfWidth / (normal.x * axis.x + normal.y * axis.y);
  return { x: -normal.y * factor, y: normal.x * factor };
}

/**
 * The four corners, clockwise on the plan, of the first piece of a level row; null for an upright, sloping or
 * trimmed piece. It is the solid seen from above, at a fraction of the cost of `getPieceSolid`.
 */
export function getPlanFootprint(part: Pick<Part, 'section'>, placement: Placement): Point2[] | null {
  const { start, end, up } = placement;
  if (placement.panel || placement.tipTrims || start.z !== end.z || up.x !== 0 || up.y !== 0) return null;

  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const axis = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const halfWidth = (placement.coverWidthMm ?? part.section.widthMm) / 2;
  const startCut = getHalfCut(axis, placement.startNormal ?? axis, halfWidth);
  const endCut = getHalfCut(axis, placement.endNormal ?? axis, halfWidth);
  return [
    { x: start.x - startCut.x, y: start.y - startCut.y },
    { x: end.x - endCut.x, y: end.y - endCut.y },
    { x: end.x + endCut.x, y: end.y + endCut.y },
    { x: start.x + startCut.x, y: start.y + startCut.y },
  ];
}

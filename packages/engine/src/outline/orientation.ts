// A pergola is built in roof coordinates: the plan turned by quarter turns until dividers run along y and
// water runs toward +y. Slats, blades and battens then always run along x.
import { MM, type Micrometres } from '../geometry/fixed-point';
import type { Vertex } from '../geometry/polygon';
import type { Edge, EdgeSide } from '../model/assembly';
import type { Design } from '../model/design';
import type { Point2, Point3 } from '../model/geometry';

export interface Orientation {
  /** The side toward which the roof falls. */
  lowSide: EdgeSide;
  /** The plan's unit vector toward `lowSide`. */
  fall: Point2;
}

const FALLS: Record<EdgeSide, Point2> = {
  front: { x: 0, y: 1 },
  back: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
};
const OPPOSITE_SIDES: Record<EdgeSide, EdgeSide> = {
  front: 'back',
  back: 'front',
  right: 'left',
  left: 'right',
};

function listPossibleLowSides({ roofType, slatDirection }: Design): EdgeSide[] {
  if (roofType === 'solid') return ['front', 'back', 'right', 'left'];
  return slatDirection === 'width' ? ['front', 'back'] : ['right', 'left'];
}

/** The roof falls toward a side without walls if it can, and preferably away from a wall. */
export function chooseOrientation(design: Design, edges: Edge[]): Orientation {
  const hasWall = (side: EdgeSide): boolean => edges.some((edge) => edge.isWall && edge.side === side);
  const getScore = (side: EdgeSide): number =>
    (hasWall(side) ? 0 : 2) + (hasWall(OPPOSITE_SIDES[side]) ? 1 : 0);
  const lowSide = listPossibleLowSides(design).reduce((best, side) =>
    getScore(side) > getScore(best) ? side : best,
  );
  return { lowSide, fall: FALLS[lowSide] };
}

export function toRoofVertex({ fall }: Orientation, { x, y }: Vertex): Vertex {
  return { x: x * fall.y - y * fall.x, y: x * fall.x + y * fall.y };
}

/** Converts roof coordinates to plan millimetres. Adding 0 turns -0, which JSON cannot hold, into 0. */
export function toPlanPoint3({ lowSide }: Orientation, vertex: Vertex, level: Micrometres): Point3 {
  const x = (vertex.x + 0) / MM;
  const y = (vertex.y + 0) / MM;
  const z = (level + 0) / MM;
  switch (lowSide) {
    case 'front':
      return { x, y, z };
    case 'back':
      return { x: 0 - x, y: 0 - y, z };
    case 'right':
      return { x: y, y: 0 - x, z };
    case 'left':
      return { x: 0 - y, y: x, z };
  }
}

export function toPlanPoint2(orientation: Orientation, vertex: Vertex): Point2 {
  const { x, y } = toPlanPoint3(orientation, vertex, 0);
  return { x, y };
}

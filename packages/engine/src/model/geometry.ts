/**
 * Plan coordinates in millimetres: x runs along the width, and y from the back edge to the front,
 * which is downward on a drawing.
 */
export interface Point2 {
  x: number;
  y: number;
}

/** Plan coordinates with z, the height above the floor. (x, z, y) is a right-handed Y-up frame. */
export interface Point3 extends Point2 {
  z: number;
}

/** One side of the outline. Edge 0 is the back edge; the rest follow clockwise on the plan. */
export interface Edge {
  start: Point2;
  end: Point2;
  lengthMm: number;
  isWall: boolean;
}

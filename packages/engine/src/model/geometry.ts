/**
 * Plan coordinates in millimetres: x runs along the width, and y from the back edge to the front,
 * which is downward on a drawing. Positions may be fractional; lengths never are.
 */
export interface Point2 {
  x: number;
  y: number;
}

/** Plan coordinates with z, the height above the floor. (x, z, y) is a right-handed Y-up frame. */
export interface Point3 extends Point2 {
  z: number;
}

export interface Segment {
  start: Point2;
  end: Point2;
  lengthMm: number;
}

export interface Plane {
  point: Point3;
  normal: Point3;
}

export interface Bounds {
  min: Point3;
  max: Point3;
}

/** One installed piece, as a prism between two faces. */
export interface PieceSolid {
  /** Unit vectors along the piece's length, its section's width and its section's height. */
  frame: { origin: Point3; axis: Point3; across: Point3; up: Point3 };
  /** The cuts, with unit normals that point out of the piece. */
  startPlane: Plane;
  endPlane: Plane;
  /**
   * The prism's polygon in two dimensions, for triangulation. Vertex i lies at `startFace[i]` and
   * `endFace[i]`. It is the section on each cut or, for a placement with a `panel`, its underside and top.
   */
  outline: Point2[];
  startFace: Point3[];
  endFace: Point3[];
  /** The vertices of the convex hull: those around the start face, then those around the end face. */
  corners: Point3[];
}

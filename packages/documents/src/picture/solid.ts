import { getDotProduct3, type Point3 } from '@pergola/engine';

interface Face {
  points: Point3[];
  /** The outward unit normal. */
  normal: Point3;
  /** The face's position along its normal. */
  offset: number;
}

export interface ConvexSolid {
  corners: Point3[];
  faces: Face[];
}

/** Newell's method. The sign depends on the order of the points. */
function getPolygonNormal(points: Point3[]): Point3 {
  const normal = { x: 0, y: 0, z: 0 };
  points.forEach((point, index) => {
    const previous = points.at(index - 1) ?? point;
    normal.x += (previous.y - point.y) * (previous.z + point.z);
    normal.y += (previous.z - point.z) * (previous.x + point.x);
    normal.z += (previous.x - point.x) * (previous.y + point.y);
  });
  return normal;
}

function getMeanPosition(points: Point3[], axis: Point3): number {
  return points.reduce((sum, point) => sum + getDotProduct3(point, axis), 0) / points.length;
}

/** `corners` go around one end of a convex prism, then around the other. */
export function createPrism(corners: Point3[]): ConvexSolid {
  const startRing = corners.slice(0, corners.length / 2);
  const endRing = corners.slice(corners.length / 2);
  const sides = startRing.map((_, index) =>
    [startRing.at(index - 1), startRing[index], endRing[index], endRing.at(index - 1)].filter(
      (point) => point !== undefined,
    ),
  );
  const faces = [startRing, endRing, ...sides].flatMap((points) => {
    const axis = getPolygonNormal(points);
    const isOutward = getMeanPosition(points, axis) > getMeanPosition(corners, axis);
    const length = Math.hypot(axis.x, axis.y, axis.z) * (isOutward ? 1 : -1);
    if (length === 0) return [];
    const normal = { x: axis.x / length, y: axis.y / length, z: axis.z / length };
    return { points, normal, offset: getMeanPosition(points, normal) };
  });
  return { corners, faces };
}

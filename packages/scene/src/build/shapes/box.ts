import {
  getCrossProduct,
  getDotProduct,
  readVector,
  subtractVectors,
  type Geometry,
  type Vector3,
} from '../../format';
import { createEmptyGeometry } from '../mesh';

const AXES = [0, 1, 2] as const;
type Axis = (typeof AXES)[number];
/** Bit n of a corner's index is set when the corner lies at the maximum of axis n. */
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7];
/** The texture's u and v axes on a face that is normal to X, Y and Z. */
const TEXTURE_AXES = [
  [2, 1],
  [0, 2],
  [0, 1],
] as const;

interface BoxOptions {
  /** The radius of the edges. */
  radius?: number;
  /** Metres that one tile of the texture covers; `fit` stretches one tile over each face. */
  textureSize?: number | 'fit';
}

/** Appends a triangle, wound to face the same way as its vertices' normals. */
function appendTriangle(geometry: Geometry, triangle: [number, number, number]): void {
  const [first, second, third] = triangle.map((index) => readVector(geometry.positions, index)) as [
    Vector3,
    Vector3,
    Vector3,
  ];
  const faceNormal = getCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
  const isOutward = getDotProduct(faceNormal, readVector(geometry.normals, triangle[0])) > 0;
  geometry.indices.push(...(isOutward ? triangle : triangle.reverse()));
}

/** Appends the quad between the segments `first` and `second`, which point the same way. */
function appendQuad(geometry: Geometry, first: [number, number], second: [number, number]): void {
  appendTriangle(geometry, [...first, second[0]]);
  appendTriangle(geometry, [...second, first[1]]);
}

/** An axis-aligned box with rounded edges. Each corner has three vertices, one on each of its faces. */
export function buildBox(
  min: Vector3,
  max: Vector3,
  { radius = 0.004, textureSize = 1 }: BoxOptions = {},
): Geometry {
  const geometry = createEmptyGeometry();
  const isAtMax = (corner: number, axis: Axis): boolean => (corner & (1 << axis)) !== 0;
  /** The vertices on `face` of a corner and of its neighbour along `axis`. */
  const getSegment = (corner: number, axis: Axis, face: Axis): [number, number] => [
    corner * 3 + face,
    (corner | (1 << axis)) * 3 + face,
  ];

  for (const corner of CORNERS) {
    for (const face of AXES) {
      const position = AXES.map((axis) => {
        const inset = axis === face ? 0 : radius;
        return isAtMax(corner, axis) ? max[axis] - inset : min[axis] + inset;
      }) as Vector3;
      const sign = isAtMax(corner, face) ? 1 : -1;
      geometry.positions.push(...position);
      geometry.normals.push(...AXES.map((axis) => (axis === face ? sign : 0)));
      geometry.uvs.push(
        ...TEXTURE_AXES[face].map((axis) =>
          textureSize === 'fit' ? Number(isAtMax(corner, axis)) : position[axis] / textureSize,
        ),
      );
    }
  }

  for (const corner of CORNERS) {
    appendTriangle(geometry, [corner * 3, corner * 3 + 1, corner * 3 + 2]);
    for (const axis of AXES) {
      const [uAxis, vAxis] = TEXTURE_AXES[axis];
      const startsEdge = !isAtMax(corner, axis);
      const startsFace = !isAtMax(corner, uAxis) && !isAtMax(corner, vAxis);
      if (startsEdge) appendQuad(geometry, getSegment(corner, axis, uAxis), getSegment(corner, axis, vAxis));
      if (startsFace)
        appendQuad(geometry, getSegment(corner, uAxis, axis), getSegment(corner | (1 << vAxis), uAxis, axis));
    }
  }
  return geometry;
}

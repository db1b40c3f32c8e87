import {
  getCrossProduct,
  getDistance,
  mapVectors,
  rotateAboutY,
  subtractVectors,
  type Geometry,
  type SceneMaterial,
  type SceneMesh,
  type Vector3,
} from '../../format';
import { MATERIALS } from '../materials';
import { createSceneryMesh, transformGeometry } from '../mesh';
import { buildBox } from '../shapes/box';
import { buildContactShadow } from '../shapes/contact-shadow';
import type { FootprintEdge } from './footprint';

// A wall is built along +X from the origin, facing +Z, and then moved onto its edge.

const WALL = { thickness: 0.3, overhang: 1.6, footing: 0.1 };
const HOUSE_DEPTH = 3;
const COPING = { height: 0.06, overhang: 0.04 };
const DOOR = {
  maxWidth: 3.6,
  maxHeight: 2.15,
  paneWidth: 1.1,
  margin: 0.6,
  headroom: 0.2,
  frameWidth: 0.045,
};
const SHADOW = { blur: 1.1, strength: 0.45, inset: 0.45 };

type Surface = [SceneMaterial, Geometry[]];

interface WallHeights {
  /** The underside of the pergola's frame. */
  frame: number;
  top: number;
}

/** How far a wall runs past the corner between `before` and `after`. */
function getOverhang(before: FootprintEdge, after: FootprintEdge): number {
  const [, turn] = getCrossProduct(
    subtractVectors(before.end, before.start),
    subtractVectors(after.end, after.start),
  );
  const isReflexCorner = turn > 0;
  if (isReflexCorner) return -0.002;
  return before.isWall && after.isWall ? WALL.thickness - 0.002 : WALL.overhang;
}

function buildMasonry(min: Vector3, max: Vector3): Geometry[] {
  const { height, overhang } = COPING;
  return [
    buildBox(min, max),
    buildBox([min[0] - overhang, max[1], min[2] - overhang], [max[0] + overhang, max[1] + height, overhang]),
  ];
}

function buildSlidingDoor(wallLength: number, frameHeight: number): Surface[] {
  const width = Math.min(DOOR.maxWidth, wallLength - 2 * DOOR.margin);
  if (width < DOOR.paneWidth) return [];
  const height = Math.min(DOOR.maxHeight, frameHeight - DOOR.headroom);
  const paneCount = Math.round(width / DOOR.paneWidth);
  const getX = (index: number): number => (wallLength - width) / 2 + (index * width) / paneCount;
  const half = DOOR.frameWidth / 2;
  const stiles = Array.from({ length: paneCount + 1 }, (_, index) =>
    buildBox([getX(index) - half, 0, -0.01], [getX(index) + half, height, 0.03]),
  );
  const rails = [0, height].map((y) =>
    buildBox([getX(0) - half, y, -0.01], [getX(paneCount) + half, y + DOOR.frameWidth, 0.032]),
  );
  return [
    [MATERIALS.darkMetal, [...stiles, ...rails]],
    [
      MATERIALS.glazing,
      [buildBox([getX(0), 0, -0.01], [getX(paneCount), height, 0.012], { textureSize: 'fit' })],
    ],
  ];
}

/** The skylight that the roof keeps off the wall: a floor shadow stood upright, and cut off at the roof. */
function buildRoofShadow(wallLength: number, frameHeight: number, [left, right]: [number, number]): Geometry {
  const shadow = buildContactShadow(
    [SHADOW.inset, 0, 0],
    [wallLength - SHADOW.inset, 0, SHADOW.inset],
    SHADOW,
  );
  return {
    ...shadow,
    positions: mapVectors(shadow.positions, ([x, y, z]) => [
      Math.min(right, Math.max(left, x)),
      frameHeight - Math.max(z, -0.12),
      y,
    ]),
    normals: mapVectors(shadow.normals, (): Vector3 => [0, 0, 1]),
  };
}

/** The house: a plastered wall on each wall edge, with a sliding door in the first. */
export function buildWalls(
  edges: FootprintEdge[],
  heights: WallHeights,
  wallMaterial: SceneMaterial,
): SceneMesh[] {
  const [doorEdge, ...otherWalls] = edges.filter((edge) => edge.isWall);
  // A deep wall could run into a notched outline or another wall.
  const depth = edges.length === 4 && otherWalls.length === 0 ? HOUSE_DEPTH : WALL.thickness;
  return edges.flatMap((edge, index) => {
    if (!edge.isWall) return [];
    const length = getDistance(edge.start, edge.end);
    const left = -getOverhang(edges.at(index - 1) as FootprintEdge, edge);
    const right = length + getOverhang(edge, edges[(index + 1) % edges.length] as FootprintEdge);
    const surfaces: Surface[] = [
      [wallMaterial, buildMasonry([left, -WALL.footing, -depth], [right, heights.top, 0])],
      [MATERIALS.contactShadow, [buildRoofShadow(length, heights.frame, [left, right])]],
      ...(edge === doorEdge ? buildSlidingDoor(length, heights.frame) : []),
    ];

    const [x, , z] = subtractVectors(edge.end, edge.start);
    const transform = { offset: edge.start, yawRad: Math.atan2(-z, x) };
    const face = { point: edge.start, normal: rotateAboutY([0, 0, 1], transform.yawRad) };
    return surfaces.map(([material, geometries]) =>
      createSceneryMesh(
        material,
        geometries.map((geometry) => transformGeometry(geometry, transform)),
        face,
      ),
    );
  });
}

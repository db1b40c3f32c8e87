import {
  getCrossProduct,
  getDistance,
  getDotProduct,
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
import { buildOpenings, listDoors, listUpperWindows, type Surface } from './openings';

// A wall is built along +X from the origin, facing +Z, and then moved onto its edge.

const WALL = { thickness: 0.3, overhang: 1.6, footing: 0.1, textureSize: 2.4 };
const HOUSE = { depth: 4, extraHeight: 2.4 };
const COPING = { height: 0.06, overhang: 0.04 };
const SHADOW = { blur: 1.1, strength: 0.45, inset: 0.45 };
const FOOT_SHADOW = { blur: 0.3, strength: 0.6 };

interface WallHeights {
  /** The underside of the pergola's frame. */
  frame: number;
  top: number;
}

function isInsideCorner(before: FootprintEdge, after: FootprintEdge): boolean {
  const [, turn] = getCrossProduct(
    subtractVectors(before.end, before.start),
    subtractVectors(after.end, after.start),
  );
  return turn > 0;
}

/** The depth of the house's corner that fills a walled notch behind `edge`; 0 if there is none. */
function getNotchDepth(before: FootprintEdge, edge: FootprintEdge, after: FootprintEdge): number {
  const notchSides = [
    ...(isInsideCorner(before, edge) ? [before] : []),
    ...(isInsideCorner(edge, after) ? [after] : []),
  ];
  const [side] = notchSides;
  return side && edge.side === 'back' && notchSides.every(({ isWall }) => isWall)
    ? getDistance(side.start, side.end) + WALL.overhang + 0.002
    : 0;
}

/** How far a wall runs past the corner between `before` and `after`. */
function getOverhang(before: FootprintEdge, after: FootprintEdge): number {
  if (isInsideCorner(before, after)) return -0.002;
  return before.isWall && after.isWall ? WALL.thickness - 0.002 : WALL.overhang;
}

function buildMasonry(min: Vector3, max: Vector3): Geometry[] {
  const { height, overhang } = COPING;
  return [
    buildBox(min, max, WALL),
    buildBox([min[0] - overhang, max[1], min[2] - overhang], [max[0] + overhang, max[1] + height, overhang]),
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

/**
 * The house: a stone wall on each wall edge, with a sliding door in the first. Where the whole pergola is in
 * front of that wall, it has two storeys and a body behind it.
 */
export function buildWalls(
  edges: FootprintEdge[],
  heights: WallHeights,
  wallMaterial: SceneMaterial,
): SceneMesh[] {
  const doorEdge = edges.find((edge) => edge.isWall);
  return edges.flatMap((edge, index) => {
    if (!edge.isWall) return [];
    const length = getDistance(edge.start, edge.end);
    const before = edges.at(index - 1) as FootprintEdge;
    const after = edges[(index + 1) % edges.length] as FootprintEdge;
    const left = -getOverhang(before, edge);
    const right = length + getOverhang(edge, after);
    const [x, , z] = subtractVectors(edge.end, edge.start);
    const transform = { offset: edge.start, yawRad: Math.atan2(-z, x) };
    const face = { point: edge.start, normal: rotateAboutY([0, 0, 1], transform.yawRad) };

    const isFacade =
      edge === doorEdge &&
      edges.every(({ start }) => getDotProduct(subtractVectors(start, face.point), face.normal) > -0.01);
    const notchDepth = getNotchDepth(before, edge, after);
    // The roof over a notch lies on the copings of the notch's other walls.
    const top = heights.top + (isFacade ? HOUSE.extraHeight : 0) + (notchDepth > 0 ? COPING.height : 0);
    const depth = isFacade ? HOUSE.depth : Math.max(notchDepth, WALL.thickness);
    const footShadow = buildContactShadow(
      [left + FOOT_SHADOW.blur, 0, 0],
      [right - FOOT_SHADOW.blur, 0, 0],
      FOOT_SHADOW,
    );
    const surfaces: Surface[] = [
      [wallMaterial, buildMasonry([left, -WALL.footing, -depth], [right, top, 0])],
      [MATERIALS.contactShadow, [buildRoofShadow(length, heights.frame, [left, right]), footShadow]],
      ...buildOpenings([
        ...(edge === doorEdge ? listDoors(length, heights.frame) : []),
        ...(isFacade ? listUpperWindows(left, right, top) : []),
      ]),
    ];
    return surfaces.map(([material, geometries]) =>
      createSceneryMesh(
        material,
        geometries.map((geometry) => transformGeometry(geometry, transform)),
        face,
      ),
    );
  });
}

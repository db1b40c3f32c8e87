import earcut from 'earcut';

import {
  addVectors,
  getCrossProduct,
  getDistance,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Geometry,
  type Vector3,
} from '../../format';
import { createEmptyGeometry } from '../mesh';

/** One lengthwise edge of a prism. */
export interface PrismEdge {
  start: Vector3;
  end: Vector3;
}

/** The radius of an extrusion's corners, which draws a line of light along each one. */
const CORNER_RADIUS = 0.002;
/** Metres that the wood texture covers along and around a profile. */
const GRAIN_SIZE = { along: 2, around: 0.45 };

function moveTowards(point: Vector3, target: Vector3, share: number): Vector3 {
  return addVectors(point, scaleVector(subtractVectors(target, point), share));
}

function listSides(edges: PrismEdge[]): [PrismEdge, PrismEdge][] {
  return edges.map((edge, index) => [edge, edges[(index + 1) % edges.length] as PrismEdge]);
}

/** The unit normal of the side from which `points` run counter-clockwise (Newell's method). */
function getPolygonNormal(points: Vector3[]): Vector3 {
  const products = points.map((point, index) => getCrossProduct(points.at(index - 1) as Vector3, point));
  return normalizeVector(products.reduce(addVectors));
}

/** Each side is inset at both edges. The strip between two sides blends their normals, so it shades as round. */
function appendSides(
  geometry: Geometry,
  edges: PrismEdge[],
  axis: Vector3,
  [uOffset, vOffset]: [number, number],
): void {
  let perimeter = 0;
  for (const [from, to] of listSides(edges)) {
    const width = getDistance(from.start, to.start);
    const inset = Math.min(CORNER_RADIUS / width, 1 / 3);
    const normal = normalizeVector(getCrossProduct(subtractVectors(to.start, from.start), axis));
    for (const share of [inset, 1 - inset]) {
      for (const position of [
        moveTowards(from.start, to.start, share),
        moveTowards(from.end, to.end, share),
      ]) {
        geometry.positions.push(...position);
        geometry.normals.push(...normal);
        geometry.uvs.push(
          uOffset + getDotProduct(position, axis) / GRAIN_SIZE.along,
          vOffset + (perimeter + width * share) / GRAIN_SIZE.around,
        );
      }
    }
    perimeter += width;
  }

  const vertexCount = edges.length * 4;
  for (let index = 0; index < vertexCount; index += 2) {
    const nextIndex = (index + 2) % vertexCount;
    geometry.indices.push(index, nextIndex, index + 1, index + 1, nextIndex, nextIndex + 1);
  }
}

/** `points` run counter-clockwise when seen from outside. */
function appendCap(geometry: Geometry, points: Vector3[]): void {
  const [first, second] = points as [Vector3, Vector3];
  const normal = getPolygonNormal(points);
  const uAxis = normalizeVector(subtractVectors(second, first));
  const vAxis = getCrossProduct(normal, uAxis);
  const coordinates = points.flatMap((point) => [getDotProduct(point, uAxis), getDotProduct(point, vAxis)]);
  const firstIndex = geometry.positions.length / 3;
  geometry.indices.push(...earcut(coordinates).map((index) => firstIndex + index));
  geometry.positions.push(...points.flat());
  geometry.normals.push(...points.flatMap(() => normal));
  geometry.uvs.push(...coordinates);
}

/** A section extruded between two cuts, with its texture running along its length. */
export function buildPrism(sectionEdges: PrismEdge[], uvOffset: [number, number]): Geometry {
  const axis = normalizeVector(
    sectionEdges.map(({ start, end }) => subtractVectors(end, start)).reduce(addVectors),
  );
  const isCounterClockwise =
    getDotProduct(getPolygonNormal(sectionEdges.map((edge) => edge.start)), axis) > 0;
  const edges = isCounterClockwise ? sectionEdges : [...sectionEdges].reverse();
  const geometry = createEmptyGeometry();
  appendSides(geometry, edges, axis, uvOffset);
  appendCap(geometry, edges.map((edge) => edge.start).reverse());
  appendCap(
    geometry,
    edges.map((edge) => edge.end),
  );
  return geometry;
}

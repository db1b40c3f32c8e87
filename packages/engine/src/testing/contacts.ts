// Collision detection by the separating axis theorem. It shares no code with the engine's construction.
import { getPieceSolid, type Assembly, type Part, type Point3 } from '..';
import { addScaled, getCrossProduct, getDotProduct, normalizeVector } from '../solids/vectors';

export interface Piece {
  part: Part;
  corners: Point3[];
  /** The projections on x, y and z. */
  box: [Interval, Interval, Interval];
  /** Nearby pieces. A negative gap is the depth of an overlap. */
  neighbours: { piece: Piece; gapMm: number }[];
}

interface Interval {
  min: number;
  max: number;
}

const MAX_NEIGHBOUR_GAP_MM = 25;

function projectCorners(corners: Point3[], axis: Point3): Interval {
  const interval = { min: Infinity, max: -Infinity };
  for (const corner of corners) {
    const position = getDotProduct(corner, axis);
    interval.min = Math.min(interval.min, position);
    interval.max = Math.max(interval.max, position);
  }
  return interval;
}

function getGap(first: Interval, second: Interval): number {
  return Math.max(first.min - second.max, second.min - first.max);
}

/** The distinct edge directions of a prism whose corners list one face and then the other. */
function listEdgeDirections(corners: Point3[]): Point3[] {
  const faceSize = corners.length / 2;
  const edges = corners.map((corner, index) =>
    addScaled(corners[index - (index % faceSize) + ((index + 1) % faceSize)]!, corner, -1),
  );
  return [addScaled(corners[faceSize]!, corners[0]!, -1), ...edges]
    .filter((edge) => getDotProduct(edge, edge) > 1e-6)
    .map(normalizeVector)
    .filter(
      (edge, index, all) =>
        !all.slice(0, index).some((other) => Math.abs(getDotProduct(edge, other)) > 1 - 1e-13),
    );
}

function measureGapMm(first: Piece, second: Piece, directions: Point3[]): number {
  let gapMm = -Infinity;
  directions.forEach((direction, index) => {
    for (const other of directions.slice(0, index)) {
      const normal = getCrossProduct(direction, other);
      if (getDotProduct(normal, normal) < 1e-14) continue;
      const axis = normalizeVector(normal);
      gapMm = Math.max(
        gapMm,
        getGap(projectCorners(first.corners, axis), projectCorners(second.corners, axis)),
      );
    }
  });
  return gapMm;
}

function createPiece(part: Part, corners: Point3[]): Piece {
  const project = (x: number, y: number, z: number) => projectCorners(corners, { x, y, z });
  return { part, corners, box: [project(1, 0, 0), project(0, 1, 0), project(0, 0, 1)], neighbours: [] };
}

/** Every installed piece, with its distance to each piece near it. */
export function listPieces({ parts }: Assembly): Piece[] {
  const pieces = parts
    .flatMap((part) =>
      part.placements.flatMap((placement) =>
        Array.from({ length: placement.count }, (_, index) =>
          createPiece(part, getPieceSolid(part, placement, index).corners),
        ),
      ),
    )
    .sort((first, second) => first.box[0].min - second.box[0].min);
  const directions = pieces.map((piece) => listEdgeDirections(piece.corners));

  pieces.forEach((piece, index) => {
    for (let otherIndex = index + 1; otherIndex < pieces.length; otherIndex++) {
      const other = pieces[otherIndex]!;
      if (getGap(piece.box[0], other.box[0]) > MAX_NEIGHBOUR_GAP_MM) break;
      if (
        Math.max(getGap(piece.box[1], other.box[1]), getGap(piece.box[2], other.box[2])) >
        MAX_NEIGHBOUR_GAP_MM
      )
        continue;
      const gapMm = measureGapMm(piece, other, [...directions[index]!, ...directions[otherIndex]!]);
      piece.neighbours.push({ piece: other, gapMm });
      other.neighbours.push({ piece, gapMm });
    }
  });
  return pieces;
}

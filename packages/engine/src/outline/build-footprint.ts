import Big from 'big.js';

import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { getDimension } from '../design/dimensions';
import { getWallFlags } from '../design/walls';
import { getTurn } from '../geometry/corners';
import { divideHalfUp, getSquareRoot, MM, RATIO_ONE, roundToMm } from '../geometry/fixed-point';
import {
  createDirection,
  getCyclic,
  getSquaredDistance,
  type Polygon,
  type Vertex,
} from '../geometry/polygon';
import type { Dimension, Edge } from '../model/assembly';
import type { Design, DimensionField } from '../model/design';
import type { Point2 } from '../model/geometry';
import type { DecimalString } from '../model/item';
import { findCorners, type Corner } from './corners';
import { chooseOrientation, toRoofVertex, type Orientation } from './orientation';

/** The measured outline of one design. */
export interface Footprint {
  edges: Edge[];
  diagonals: Dimension[];
  areaM2: DecimalString;
  orientation: Orientation;
  /** The edges in roof coordinates. */
  outline: Polygon;
}

/** A corner between about 20° and 160°; a saw cannot mitre a sharper one. */
const MIN_CORNER_SINE = RATIO_ONE / 3;

function measureDistanceMm(start: Vertex, end: Vertex): number {
  if (start.x === end.x) return roundToMm(Math.abs(end.y - start.y));
  if (start.y === end.y) return roundToMm(Math.abs(end.x - start.x));
  return getSquareRoot(divideHalfUp(getSquaredDistance(start, end), MM * MM));
}

function getLengthMm(design: Design, start: Vertex, end: Vertex, field: DimensionField | null): number {
  return (field && getDimension(design, field)) ?? measureDistanceMm(start, end);
}

function toPoint2({ x, y }: Vertex): Point2 {
  return { x: x / MM + 0, y: y / MM };
}

/** The diagonals between opposite outer corners, for setting out. An L has only one. */
function listDiagonals(design: Design, corners: Corner[]): Dimension[] {
  const areOpposite = (start: Corner, end: Corner): boolean =>
    corners.length === 4
      ? corners.indexOf(end) - corners.indexOf(start) === 2
      : Math.abs(end.x - start.x) === design.widthMm * MM && end.y - start.y === design.depthMm * MM;
  const diagonals: Dimension[] = [];
  const areEqual = design.outline.shape === 'rectangle' || design.outline.shape === 'u';
  corners.forEach((start, index) => {
    const end = corners.find((corner) => areOpposite(start, corner));
    if (end === undefined) return;
    const field = index === 0 && design.outline.shape === 'quadrilateral' ? 'outline.diagonalMm' : null;
    const lengthMm = (areEqual && diagonals[0]?.lengthMm) || getLengthMm(design, start, end, field);
    diagonals.push({ start: toPoint2(start), end: toPoint2(end), lengthMm, field });
  });
  return diagonals;
}

/** A four-sided outline must be convex, with its front edge running from right to left. */
function isBuildable(outline: Polygon, corners: Corner[]): boolean {
  if (outline.length > 4) return true;
  return (
    getCyclic(corners, 2).x > getCyclic(corners, 3).x &&
    outline.every((_, index) => getTurn(outline, index).sine >= MIN_CORNER_SINE)
  );
}

export function createImpossibleOutlineError({ outline }: Design): UnbuildableDesignError {
  if (outline.shape === 'quadrilateral') {
    return new UnbuildableDesignError({ code: 'impossible-outline' }, 'outline.diagonalMm');
  }
  const field = outline.shape === 'trapezoid' ? 'outline.rightDepthMm' : 'outline';
  return new UnbuildableDesignError({ code: 'impossible-outline' }, field);
}

export function buildFootprint(design: Design): Footprint {
  const corners = findCorners(design);
  if (corners === null) throw createImpossibleOutlineError(design);

  const wallFlags = getWallFlags(design);
  const edges = corners.map((start, index): Edge => {
    const { side, field } = start;
    const end = getCyclic(corners, index + 1);
    const lengthMm = getLengthMm(design, start, end, field);
    return {
      side,
      isWall: getCyclic(wallFlags, index),
      start: toPoint2(start),
      end: toPoint2(end),
      lengthMm,
      field,
    };
  });

  const orientation = chooseOrientation(design, edges);
  const vertices = corners.map((corner) => toRoofVertex(orientation, corner));
  const outline = vertices.map((start, edgeIndex) => {
    const end = getCyclic(vertices, edgeIndex + 1);
    return { start, end, direction: createDirection(start, end), edgeIndex };
  });
  if (!isBuildable(outline, corners)) throw createImpossibleOutlineError(design);

  const doubleArea = outline.reduce((sum, { start, end }) => sum + start.x * end.y - end.x * start.y, 0);
  const areaM2 = new Big(doubleArea).times('0.5e-12').round(6).toFixed();
  return { edges, diagonals: listDiagonals(design, corners), areaM2, orientation, outline };
}

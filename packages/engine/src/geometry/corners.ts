// A band is the area between a polygon's side and a parallel line inside it, such as the plan of a beam.
import {
  divideHalfUp,
  getRatio,
  RATIO_ONE,
  removeRatioScale,
  type Micrometres,
  type Ratio,
} from './fixed-point';
import {
  getCyclic,
  getInset,
  getPointAt,
  getSideLength,
  getSize,
  type Direction,
  type Polygon,
  type Range,
} from './polygon';
import type { Strip } from './strip';

function getSine(from: Direction, to: Direction): Ratio {
  return removeRatioScale(from.x * to.y - from.y * to.x);
}

function getCosine(from: Direction, to: Direction): Ratio {
  return removeRatioScale(from.x * to.x + from.y * to.y);
}

/** The change of direction at the start of side `index`. `sine` is negative at an inside corner. */
export function getTurn(polygon: Polygon, index: number): { sine: Ratio; cosine: Ratio } {
  const from = getCyclic(polygon, index - 1).direction;
  const to = getCyclic(polygon, index).direction;
  return { sine: getSine(from, to), cosine: getCosine(from, to) };
}

/** How far from corner `index`, along one of its sides, that side's band meets the neighbour's inner face. */
function getSetback(
  polygon: Polygon,
  index: number,
  width: Micrometres,
  neighbourWidth: Micrometres,
): Micrometres {
  const from = getCyclic(polygon, index - 1).direction;
  const to = getCyclic(polygon, index).direction;
  // Most corners are between axis-aligned sides, and need no scaling.
  if (from.y === 0 && to.x === 0) return from.x === to.y ? neighbourWidth : -neighbourWidth;
  if (from.x === 0 && to.y === 0) return from.y === to.x ? -neighbourWidth : neighbourWidth;

  const sine = getSine(from, to);
  // Clipping can leave two sides in line, whose bands then meet square.
  return sine === 0 ? 0 : divideHalfUp(neighbourWidth * RATIO_ONE - width * getCosine(from, to), sine);
}

/** The offsets between which the inner face of band `index` runs, given the `widths` of all bands. */
function getInnerRange(polygon: Polygon, index: number, widths: Micrometres[]): Range {
  const width = getCyclic(widths, index);
  return {
    min: getSetback(polygon, index, width, getCyclic(widths, index - 1)),
    max:
      getSideLength(getCyclic(polygon, index)) -
      getSetback(polygon, index + 1, width, getCyclic(widths, index + 1)),
  };
}

/** The offsets between which a square-cut band stays inside the polygon and clear of its neighbours. */
export function getClearRange(polygon: Polygon, index: number, widths: Micrometres[]): Range {
  const { min, max } = getInnerRange(polygon, index, widths);
  return { min: Math.max(min, 0), max: Math.min(max, getSideLength(getCyclic(polygon, index))) };
}

/**
 * Band `index` with each end cut at half the corner's angle, through the inner corner. Of two unequal bands,
 * the wider therefore runs past the outer corner and the narrower stops short of it.
 */
export function createMitredBand(polygon: Polygon, index: number, widths: Micrometres[]): Strip {
  const side = getCyclic(polygon, index);
  const width = getCyclic(widths, index);
  const inner = getInnerRange(polygon, index, widths);
  const getOuterSetback = (cornerIndex: number, neighbourIndex: number): Micrometres => {
    const extraWidth = getCyclic(widths, neighbourIndex) - width;
    return extraWidth === 0 ? 0 : getSetback(polygon, cornerIndex, 0, extraWidth);
  };
  return {
    line: side,
    width,
    start: { near: getOuterSetback(index, index - 1), far: inner.min },
    end: { near: getSideLength(side) - getOuterSetback(index + 1, index + 1), far: inner.max },
  };
}

/**
 * The offsets of the inner face of band `index` in a convex polygon. Every other band limits it, because a
 * neighbour may be too short to keep the next one away.
 */
export function getConvexInnerRange(polygon: Polygon, index: number, widths: Micrometres[]): Range {
  const side = getCyclic(polygon, index);
  const width = getCyclic(widths, index);
  const range = getInnerRange(polygon, index, widths);
  for (let step = 2; step < polygon.length - 1; step++) {
    const other = getCyclic(polygon, index + step);
    const sine = getSine(side.direction, other.direction);
    const end = sine > 0 ? 'max' : 'min';
    const intrusion = getCyclic(widths, index + step) - getInset(other, getPointAt(side, range[end], width));
    if (intrusion <= 0) continue;
    if (intrusion * RATIO_ONE >= getSize(range) * Math.abs(sine)) return { min: 0, max: 0 };
    range[end] -= getRatio(intrusion, sine);
  }
  return range;
}

/** The polygon that the inner faces of all bands enclose. A negative width moves a side outward. */
export function insetPolygon(polygon: Polygon, widths: Micrometres[]): Polygon {
  const vertices = polygon.map((side, index) => {
    const width = getCyclic(widths, index);
    const previousWidth = getCyclic(widths, index - 1);
    const { direction } = getCyclic(polygon, index - 1);
    // Measuring along an axis-aligned side keeps that side's coordinate exact.
    return direction.x === 0 || direction.y === 0
      ? getPointAt(
          { start: side.start, direction },
          -getSetback(polygon, index, previousWidth, width),
          previousWidth,
        )
      : getPointAt(side, getSetback(polygon, index, width, previousWidth), width);
  });
  return polygon.map(({ direction, edgeIndex }, index) => ({
    start: getCyclic(vertices, index),
    end: getCyclic(vertices, index + 1),
    direction,
    edgeIndex,
  }));
}

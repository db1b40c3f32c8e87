// A band is the area between a polygon's side and a parallel line inside it, such as the plan of a beam.
import { divideHalfUp, RATIO_ONE, removeRatioScale, type Micrometres, type Ratio } from './fixed-point';
import { getCyclic, getPointAt, getSideLength, type Polygon, type Range } from './polygon';
import type { Strip } from './strip';

/** The change of direction at the start of side `index`. `sine` is negative at an inside corner. */
export function getTurn(polygon: Polygon, index: number): { sine: Ratio; cosine: Ratio } {
  const from = getCyclic(polygon, index - 1).direction;
  const to = getCyclic(polygon, index).direction;
  return {
    sine: removeRatioScale(from.x * to.y - from.y * to.x),
    cosine: removeRatioScale(from.x * to.x + from.y * to.y),
  };
}

/** How far from corner `index`, along one of its sides, that side's band meets the neighbour's inner face. */
function getSetback(
  polygon: Polygon,
  index: number,
  width: Micrometres,
  neighbourWidth: Micrometres,
): Micrometres {
  const { sine, cosine } = getTurn(polygon, index);
  // Clipping can leave two sides in line, whose bands then meet square.
  return sine === 0 ? 0 : divideHalfUp(neighbourWidth * RATIO_ONE - width * cosine, sine);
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

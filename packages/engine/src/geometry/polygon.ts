import {
  estimateSquareRoot,
  getRatio,
  RATIO_ONE,
  removeRatioScale,
  type Micrometres,
  type Ratio,
} from './fixed-point';

export interface Vertex {
  x: Micrometres;
  y: Micrometres;
}

export type Axis = 'x' | 'y';

export interface Range {
  min: Micrometres;
  max: Micrometres;
}

/** A unit vector with both of its slopes, so that following it needs no division. An infinite slope is 0. */
export interface Direction {
  x: Ratio;
  y: Ratio;
  xPerY: Ratio;
  yPerX: Ratio;
}

/** Positions beside a line are an offset from `start` and an inset, which is positive to its right. */
export interface Line {
  start: Vertex;
  direction: Direction;
}

export interface Side extends Line {
  end: Vertex;
  /** The outline edge that the side follows; null for a side inside the outline. */
  edgeIndex: number | null;
}

/** Sides in clockwise order on the plan, so a positive inset is inside. */
export type Polygon = Side[];

export const POSITIVE_X: Direction = { x: RATIO_ONE, y: 0, xPerY: 0, yPerX: 0 };
export const POSITIVE_Y: Direction = { x: 0, y: RATIO_ONE, xPerY: 0, yPerX: 0 };

export function createDirection(start: Vertex, end: Vertex): Direction {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (deltaX === 0 || deltaY === 0) {
    return { x: Math.sign(deltaX) * RATIO_ONE, y: Math.sign(deltaY) * RATIO_ONE, xPerY: 0, yPerX: 0 };
  }
  const length = estimateSquareRoot(getSquaredDistance(start, end), Math.abs(deltaX) + Math.abs(deltaY));
  return {
    x: getRatio(deltaX, length),
    y: getRatio(deltaY, length),
    xPerY: getRatio(deltaX, deltaY),
    yPerX: getRatio(deltaY, deltaX),
  };
}

/** The element at `index`, which wraps around at either end. */
export function getCyclic<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[(index + elements.length) % elements.length];
  if (element === undefined) throw new RangeError(`No element at index ${index} of ${elements.length}`);
  return element;
}

export function getPointAt({ start, direction }: Line, offset: Micrometres, inset: Micrometres): Vertex {
  // Most lines are axis-aligned, and need no scaling.
  const { x, y } = start;
  if (direction.y === 0)
    return direction.x > 0 ? { x: x + offset, y: y + inset } : { x: x - offset, y: y - inset };
  if (direction.x === 0)
    return direction.y > 0 ? { x: x - inset, y: y + offset } : { x: x + inset, y: y - offset };
  return {
    x: x + removeRatioScale(offset * direction.x - inset * direction.y),
    y: y + removeRatioScale(offset * direction.y + inset * direction.x),
  };
}

export function getOffset({ start, direction }: Line, point: Vertex): Micrometres {
  return removeRatioScale((point.x - start.x) * direction.x + (point.y - start.y) * direction.y);
}

export function getInset({ start, direction }: Line, point: Vertex): Micrometres {
  return removeRatioScale((point.y - start.y) * direction.x - (point.x - start.x) * direction.y);
}

export function getSideLength(side: Side): Micrometres {
  const { start, end, direction } = side;
  if (direction.x === 0) return Math.abs(end.y - start.y);
  return direction.y === 0 ? Math.abs(end.x - start.x) : getOffset(side, end);
}

export function getRange(values: Micrometres[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}

export function getExtent(polygon: Polygon, axis: Axis): Range {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < polygon.length; index++) {
    const { start } = polygon[index] as Side;
    const value = axis === 'x' ? start.x : start.y;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

export function getSideRange({ start, end }: Side, axis: Axis): Range {
  const from = axis === 'x' ? start.x : start.y;
  const to = axis === 'x' ? end.x : end.y;
  return from < to ? { min: from, max: to } : { min: to, max: from };
}

export function getSize(range: Range): Micrometres {
  return range.max - range.min;
}

/** The length that two ranges share; negative when there is a gap between them. */
export function getOverlap(first: Range, second: Range): Micrometres {
  return Math.min(first.max, second.max) - Math.max(first.min, second.min);
}

export function getSquaredDistance(first: Vertex, second: Vertex): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return deltaX * deltaX + deltaY * deltaY;
}

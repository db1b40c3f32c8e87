import { divideDown, type Micrometres } from './fixed-point';
import { getCyclic, getSize, type Range } from './polygon';

/** `count` equal ranges that fill `range`, with `gap` between neighbours. */
export function divideRange(range: Range, count: number, gap: Micrometres = 0): Range[] {
  const size = divideDown(getSize(range) - gap * (count - 1), count);
  const ranges: Range[] = [];
  for (let index = 0; index < count; index++) {
    const min = range.min + index * (size + gap);
    ranges.push({ min, max: min + size });
  }
  return ranges;
}

/** The gaps between consecutive `ranges`. */
export function getGaps(ranges: Range[]): Range[] {
  return ranges.slice(1).map((next, index) => ({ min: getCyclic(ranges, index).max, max: next.min }));
}

export function getMidpoint(range: Range): Micrometres {
  const sum = range.min + range.max;
  return (sum - (sum % 2)) / 2;
}

/** What is left of `range` once every one of `obstacles` is removed. */
export function subtractRanges(range: Range, obstacles: Range[]): Range[] {
  const remaining: Range[] = [];
  let min = range.min;
  for (const obstacle of [...obstacles].sort((first, second) => first.min - second.min)) {
    remaining.push({ min, max: Math.min(obstacle.min, range.max) });
    min = Math.max(min, obstacle.max);
  }
  remaining.push({ min, max: range.max });
  return remaining.filter((candidate) => getSize(candidate) > 0);
}

export function intersectRanges(first: Range, second: Range): Range {
  return { min: Math.max(first.min, second.min), max: Math.min(first.max, second.max) };
}

import { createRectangle } from './convex';
import {
  getCyclic,
  getOverlap,
  getSideRange,
  type Axis,
  type Polygon,
  type Range,
  type Side,
} from './polygon';

function findSharedSide(polygon: Polygon, side: Side): Side | undefined {
  const along = side.direction.x === 0 ? 'y' : 'x';
  const range = getSideRange(side, along);
  return polygon.find(
    (candidate) =>
      candidate.direction.x === side.direction.x &&
      (along === 'x' ? candidate.start.y === side.start.y : candidate.start.x === side.start.x) &&
      getOverlap(getSideRange(candidate, along), range) > 0,
  );
}

/**
 * Splits a polygon into convex zones at the `axis` coordinate of each inside corner. A polygon with more
 * than four sides must be axis-aligned. Where two zones meet, the shorter one's side has no `edgeIndex`.
 */
export function splitIntoZones(polygon: Polygon, axis: Axis): Polygon[] {
  if (polygon.length === 4) return [polygon];

  const otherAxis = axis === 'x' ? 'y' : 'x';
  const stops = [...new Set(polygon.map((side) => side.start[axis]))].sort((first, second) => first - second);
  const zones: { along: Range; across: Range }[] = [];
  for (let stopIndex = 1; stopIndex < stops.length; stopIndex++) {
    const slab = { min: getCyclic(stops, stopIndex - 1), max: getCyclic(stops, stopIndex) };
    const crossings = polygon
      .filter((side) => side.direction[axis] !== 0 && getOverlap(getSideRange(side, axis), slab) > 0)
      .map((side) => side.start[otherAxis])
      .sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      const across = { min: getCyclic(crossings, index), max: getCyclic(crossings, index + 1) };
      const continued = zones.find(
        (zone) =>
          zone.along.max === slab.min && zone.across.min === across.min && zone.across.max === across.max,
      );
      if (continued) continued.along.max = slab.max;
      else zones.push({ along: { ...slab }, across });
    }
  }

  return zones.map(({ along, across }) =>
    (axis === 'x' ? createRectangle(along, across) : createRectangle(across, along)).map((side) => ({
      start: side.start,
      end: side.end,
      direction: side.direction,
      edgeIndex: findSharedSide(polygon, side)?.edgeIndex ?? null,
    })),
  );
}

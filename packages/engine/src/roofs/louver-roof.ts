import Big from 'big.js';

import type { BuildContext } from '../assembly/build-context';
import { getProfile, type Profile } from '../assembly/profiles';
import { splitEvenly } from '../frame/joints';
import { clipPolygon, getRowRange } from '../geometry/convex';
import { getConvexInnerRange } from '../geometry/corners';
import { divideDown, divideUp, MM } from '../geometry/fixed-point';
import { getPointAt, getSideLength, getSize, type Polygon, type Range, type Side } from '../geometry/polygon';
import { createSquareStrip, getShortRange } from '../geometry/strip';
import { addInfill } from './louver-infill';
import { fitRows, getCoveredRange } from './rows';

/**
 * Blades are placed closed, spread evenly so that each laps the next. They cannot pivot in a side that is more
 * than 45° from square, so they stop before it. Returns the y range that they cover, or null if none fits.
 */
function addBlades(context: BuildContext, module: Polygon, profile: Profile): Range | null {
  const { series, frame, collector, basisCounts } = context;
  const { bladePitchMm, bladeClearanceMm } = series.rules;
  const yRange = getRowRange(module, Infinity);
  if (getSize(yRange) < bladePitchMm * MM) return null;

  const rowCount = divideUp(getSize(yRange), bladePitchMm * MM);
  const pitch = divideDown(getSize(yRange), rowCount);
  const rows = { firstY: yRange.min, width: Math.min(pitch, profile.width), pitch, count: rowCount };
  const runs = fitRows(module, rows, { yRange, clearance: bladeClearanceMm * MM, minLength: profile.width });
  if (runs.length === 0) return null;

  let bladeCount = 0;
  let totalLengthMm = 0;
  for (const { strip, count } of runs) {
    const part = collector.addStrip(profile, strip, frame.top - profile.height, { count, stepY: pitch });
    bladeCount += count;
    totalLengthMm += count * part.lengthMm;
  }
  basisCounts.push(
    { scope: 'structure', basis: 'module', count: 1 },
    { scope: 'structure', basis: 'blade', count: bladeCount },
    { scope: 'structure', basis: 'blade-metre', count: new Big(totalLengthMm).times('0.001').toFixed() },
  );
  return getCoveredRange(rows, runs);
}

function getRise({ start, end }: Side): number {
  return Math.abs(end.y - start.y);
}

/** The link bar runs under the blades' ends, along the side that most of them reach. */
function addLinkBar(
  { series, frame, collector }: BuildContext,
  module: Polygon,
  profile: Profile,
  blade: Profile,
): void {
  const side = module.reduce((longest, candidate) =>
    getRise(candidate) > getRise(longest) ? candidate : longest,
  );
  const inset = series.rules.bladeClearanceMm * MM;
  const widths = module.map(() => inset + profile.width);
  const range = getConvexInnerRange(module, module.indexOf(side), widths);
  if (getSize(range) < blade.width) return;

  const line = { start: getPointAt(side, 0, inset), direction: side.direction };
  for (const piece of splitEvenly(createSquareStrip(line, profile.width, range), profile.maxLength)) {
    collector.addStrip(profile, piece, frame.top - blade.height - profile.height);
  }
}

function addGutters({ design, collector }: BuildContext, module: Polygon, profile: Profile): void {
  const widths = module.map(() => profile.width);
  module.forEach((side, index) => {
    const inner = getConvexInnerRange(module, index, widths);
    const band = {
      line: side,
      width: profile.width,
      start: { near: 0, far: inner.min },
      end: { near: getSideLength(side), far: inner.max },
    };
    if (getSize(getShortRange(band)) < MM) return;
    for (const piece of splitEvenly(band, profile.maxLength))
      collector.addStrip(profile, piece, design.heightMm * MM);
  });
}

export function addLouverRoof(context: BuildContext): void {
  const blade = getProfile(context, 'blade');
  const linkBar = getProfile(context, 'link-bar');
  const gutter = getProfile(context, 'gutter');
  for (const { polygon } of context.roof.fields) {
    const bladeRange = addBlades(context, polygon, blade);
    if (bladeRange !== null) addLinkBar(context, clipPolygon(polygon, 'y', bladeRange), linkBar, blade);
    addInfill(context, polygon, bladeRange === null ? [] : [bladeRange]);
    addGutters(context, polygon, gutter);
  }
}

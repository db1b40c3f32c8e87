import type { Profile } from '../assembly/profiles';
import { divideUp, type Micrometres } from '../geometry/fixed-point';
import { getSize, type Range } from '../geometry/polygon';
import { getMidpoint } from '../geometry/ranges';
import type { RowSeries } from './rows';

/** The rows that one slat of a repeating pattern takes. */
export interface SlatRows extends RowSeries {
  profile: Profile;
}

export interface SlatSpacing {
  pattern: Profile[];
  gap: Micrometres;
  angleClearance: Micrometres;
}

/** Each slat takes its width and one gap, and all of them must lie on the angle. The first starts at 0. */
function countRows(depth: Micrometres, { pattern, gap, angleClearance }: SlatSpacing): SlatRows[] {
  const available = Math.min(depth, depth - angleClearance + gap);
  const pitch = pattern.reduce((sum, profile) => sum + profile.width + gap, 0);
  const series: SlatRows[] = [];
  let firstY = 0;
  for (const profile of pattern) {
    const nextY = firstY + profile.width + gap;
    if (nextY > available) break;
    series.push({
      profile,
      firstY,
      width: profile.width,
      pitch,
      count: divideUp(available - nextY + 1, pitch),
    });
    firstY = nextY;
  }
  return series;
}

/**
 * The rows for each of the fields' `yRanges`. They are centred, except that fields which start or end on the
 * same line share one margin there, so that their slats line up.
 */
export function layOutSlatRows(yRanges: Range[], spacing: SlatSpacing): SlatRows[][] {
  const fields = yRanges.map((range) => {
    const series = countRows(getSize(range), spacing);
    const used = Math.max(
      0,
      ...series.map((rows) => rows.firstY + (rows.count - 1) * rows.pitch + rows.width),
    );
    return { range, series, used, margin: getMidpoint({ min: 0, max: getSize(range) - used }) };
  });

  return fields.map(({ range, series, used }) => {
    const sharingStart = fields.filter((field) => field.range.min === range.min);
    const sharingEnd = fields.filter((field) => field.range.max === range.max);
    const isAlignedAtEnd = sharingEnd.length > sharingStart.length;
    const margin = Math.min(...(isAlignedAtEnd ? sharingEnd : sharingStart).map((field) => field.margin));
    const startY = isAlignedAtEnd ? range.max - margin - used : range.min + margin;
    for (const rows of series) rows.firstY += startY;
    return series;
  });
}

import type { BuildContext } from '../assembly/build-context';
import { getProfile } from '../assembly/profiles';
import { splitEvenly } from '../frame/joints';
import type { Beam } from '../frame/lay-out-frame';
import { listPostObstacles } from '../frame/place-posts';
import { divideUp, MM } from '../geometry/fixed-point';
import { getPointAt, getSize } from '../geometry/polygon';
import { subtractRanges } from '../geometry/ranges';
import { createSquareStrip, getShortRange } from '../geometry/strip';
import type { DividedField } from '../roofs/dividers';

const MIN_STRIP_LENGTH = 100 * MM;

/** A roof without dividers is lit around its perimeter. */
function listLitMembers(context: BuildContext, fields: DividedField[]): Pick<Beam, 'profile' | 'strip'>[] {
  const { design, frame } = context;
  const dividers = design.extras.led === 'dividers' ? fields.flatMap((field) => field.dividers) : [];
  if (dividers.length === 0) return frame.beams.slice(0, frame.edges.length);
  const profile = getProfile(context, 'divider');
  return dividers.map(({ strip }) => ({ profile, strip }));
}

/** Runs a strip along the underside of each lit member, stopping at posts. */
export function addLed(context: BuildContext, fields: DividedField[]): void {
  const { series, frame, posts, collector, basisCounts } = context;
  const led = getProfile(context, 'led-strip', 'led');
  let totalLengthMm = 0;
  for (const { profile, strip } of listLitMembers(context, fields)) {
    const line = {
      start: getPointAt(strip.line, 0, (strip.width - led.width) / 2),
      direction: strip.line.direction,
    };
    const pieces = subtractRanges(
      getShortRange(strip),
      listPostObstacles(posts, line, { min: 0, max: led.width }),
    )
      .filter((range) => getSize(range) >= MIN_STRIP_LENGTH)
      .flatMap((range) => splitEvenly(createSquareStrip(line, led.width, range), led.maxLength));
    for (const piece of pieces) {
      totalLengthMm += collector.addStrip(led, piece, frame.top - profile.height - led.height).lengthMm;
    }
  }
  basisCounts.push({
    scope: 'led',
    basis: 'led',
    count: divideUp(totalLengthMm, series.rules.maxLedCircuitMm),
  });
}

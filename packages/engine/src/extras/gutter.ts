import Big from 'big.js';

import type { BuildContext } from '../assembly/build-context';
import { getProfile } from '../assembly/profiles';
import { splitEvenly } from '../frame/joints';
import { divideDown, divideUp } from '../geometry/fixed-point';
import { getCyclic, getPointAt } from '../geometry/polygon';
import { createSquareStrip } from '../geometry/strip';

/** Hangs a gutter outside each low edge that is not a wall. Every gutter has at least one downpipe. */
export function addGutter(context: BuildContext): void {
  const { series, frame, collector, basisCounts } = context;
  const gutter = getProfile(context, 'gutter', 'gutter');
  const downpipe = getProfile(context, 'downpipe', 'gutter');
  const lowBeams = frame.edges.flatMap((edge, index) =>
    edge.side === frame.orientation.lowSide && !edge.isWall ? [getCyclic(frame.beams, index)] : [],
  );
  const areaM2 = new Big(frame.areaM2).round(0, Big.roundUp).toNumber();
  const totalLength = lowBeams.reduce((sum, beam) => sum + beam.length, 0);
  const bottom = frame.top - gutter.height;

  for (const { strip, length } of lowBeams) {
    const { direction } = strip.line;
    const line = { start: getPointAt(strip.line, 0, -gutter.width), direction };
    for (const piece of splitEvenly(
      createSquareStrip(line, gutter.width, { min: 0, max: length }),
      gutter.maxLength,
    )) {
      collector.addStrip(gutter, piece, bottom);
    }

    const count = divideUp(areaM2 * length, series.rules.areaPerDownpipeM2 * totalLength);
    const pitch = divideDown(length - downpipe.width, Math.max(1, count - 1));
    for (let index = 0; index < count; index++) {
      const centre = getPointAt(line, downpipe.width / 2 + index * pitch, gutter.width / 2);
      collector.addUpright(downpipe, { centre, direction }, 0, bottom);
    }
    basisCounts.push({ scope: 'gutter', basis: 'downpipe', count });
  }
}

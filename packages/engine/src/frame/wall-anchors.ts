import type { BuildContext } from '../assembly/build-context';
import { divideUp, MM, roundToMm } from '../geometry/fixed-point';
import { getPointAt } from '../geometry/polygon';
import { divideRange, getMidpoint } from '../geometry/ranges';
import type { WallAnchor } from '../model/assembly';
import { toPlanPoint3 } from '../outline/orientation';
import type { Beam } from './lay-out-frame';

/** At least two evenly spread offsets, at most `spacingMm` apart and half a spacing from each end. */
export function listSpacedOffsetsMm({ length }: Beam, spacingMm: number): number[] {
  const count = Math.max(2, divideUp(length, spacingMm * MM));
  return divideRange({ min: 0, max: length }, count).map((range) => roundToMm(getMidpoint(range)));
}

export function listWallBeamAnchors({ series, frame }: BuildContext): WallAnchor[] {
  return frame.beams.flatMap((beam, edgeIndex) => {
    if (!beam.isWall) return [];
    const z = frame.top - beam.profile.height / 2;
    return listSpacedOffsetsMm(beam, series.rules.wallAnchorSpacingMm).map((offsetMm) => ({
      edgeIndex,
      offsetMm,
      point: toPlanPoint3(frame.orientation, getPointAt(beam.strip.line, offsetMm * MM, 0), z),
      carries: 'wall-beam' as const,
    }));
  });
}

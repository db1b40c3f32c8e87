import type { BuildContext } from '../assembly/build-context';
import { roundToMm } from '../geometry/fixed-point';
import { getPointAt, getSideLength, getSize, type Side } from '../geometry/polygon';
import { getFittingLengthMm, getLongRange, type Strip } from '../geometry/strip';
import type { BeamLine } from '../model/assembly';
import { toPlanPoint2 } from '../outline/orientation';
import { splitBeam } from './joints';
import type { Beam } from './lay-out-frame';
import { listPostOffsets } from './place-posts';

/** A frame beam follows its edge, which is rounded half-up. A cross beam must fit, so it rounds down. */
function getPieceLengthMm(beam: Beam, piece: Strip, edge: Side | undefined): number {
  if (edge === undefined) return getFittingLengthMm(piece);
  const edgeRounding = piece.end === beam.strip.end ? beam.length - getSideLength(edge) : 0;
  return roundToMm(getSize(getLongRange(piece)) + edgeRounding);
}

export function addBeams({ design, series, frame, roof, posts, collector, basisCounts }: BuildContext): void {
  const positions = posts.map((post) => post.position);
  let jointCount = 0;
  roof.beams.forEach((beam, beamIndex) => {
    const { profile, strip } = beam;
    const pieces = design.hasJoints
      ? splitBeam(beam, listPostOffsets(positions, beamIndex), series.rules)
      : [strip];
    jointCount += pieces.length - 1;
    for (const piece of pieces) {
      const lengthMm = getPieceLengthMm(beam, piece, frame.outline[beamIndex]);
      collector.addStrip(profile, piece, frame.top - profile.height, { lengthMm });
    }
  });
  basisCounts.push(
    { scope: 'structure', basis: 'corner', count: frame.edges.length },
    { scope: 'structure', basis: 'joint', count: jointCount },
    // A cross beam hangs in the same brackets as a divider.
    { scope: 'structure', basis: 'divider', count: roof.beams.length - frame.edges.length },
  );
}

export function listBeamLines({ frame, roof }: BuildContext): BeamLine[] {
  return roof.beams.map(({ strip, length, isWall }, beamIndex) => {
    const { start, end } = frame.edges[beamIndex] ?? {
      start: toPlanPoint2(frame.orientation, getPointAt(strip.line, 0, strip.width / 2)),
      end: toPlanPoint2(frame.orientation, getPointAt(strip.line, length, strip.width / 2)),
    };
    return { start, end, lengthMm: roundToMm(length), isWall };
  });
}

import type { BuildContext } from '../assembly/build-context';
import { roundToMm } from '../geometry/fixed-point';
import { getPointAt, getSize } from '../geometry/polygon';
import { getLongRange } from '../geometry/strip';
import type { BeamLine } from '../model/assembly';
import { toPlanPoint2 } from '../outline/orientation';
import { splitBeam } from './joints';
import { listPostOffsets } from './place-posts';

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
      // An edge rounds half-up; a cross beam must fit between others, so it rounds down.
      const lengthMm = beamIndex < frame.edges.length ? roundToMm(getSize(getLongRange(piece))) : undefined;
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

import type { BuildContext } from '../assembly/build-context';
import { getTurn } from '../geometry/corners';
import { divideUp, MM, roundToMm, type Micrometres } from '../geometry/fixed-point';
import { getCyclic, getPointAt, getSideLength, getSize, type Side } from '../geometry/polygon';
import { getFittingLengthMm, getLongRange, type Strip } from '../geometry/strip';
import type { BeamLine, TipTrim } from '../model/assembly';
import { toPlanPoint2, toPlanPoint3 } from '../outline/orientation';
import { splitBeam } from './joints';
import type { Beam, Frame } from './lay-out-frame';
import { listPostOffsets } from './place-posts';

/** A frame beam follows its edge, which is rounded half-up. A cross beam must fit, so it rounds down. */
function getPieceLengthMm(beam: Beam, piece: Strip, edge: Side | undefined): number {
  if (edge === undefined) return getFittingLengthMm(piece);
  const edgeRounding = piece.end === beam.strip.end ? beam.length - getSideLength(edge) : 0;
  return roundToMm(getSize(getLongRange(piece)) + edgeRounding);
}

/** Of two unequal beams the wider one's mitre runs past their outside corner, where the wall may be. */
function listTipTrims({ outline, orientation }: Frame, beamIndex: number, piece: Strip): TipTrim[] {
  const edge = outline[beamIndex];
  if (edge === undefined) return [];

  const trims: TipTrim[] = [];
  function addTrim(
    end: TipTrim['end'],
    cornerIndex: number,
    neighbourIndex: number,
    overrun: Micrometres,
  ): void {
    if (overrun <= 0 || getTurn(outline, cornerIndex).sine <= 0) return;
    const { direction } = getCyclic(outline, neighbourIndex);
    const normal = toPlanPoint3(orientation, { x: direction.y, y: -direction.x }, 0);
    trims.push({ end, lengthMm: divideUp(overrun, MM), normal });
  }
  addTrim('start', beamIndex, beamIndex - 1, -piece.start.near);
  addTrim('end', beamIndex + 1, beamIndex + 1, piece.end.near - getSideLength(edge));
  return trims;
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
      const tipTrims = listTipTrims(frame, beamIndex, piece);
      collector.addStrip(profile, piece, frame.top - profile.height, { lengthMm, tipTrims });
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

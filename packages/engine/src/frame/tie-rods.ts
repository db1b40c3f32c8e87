import type { BuildContext } from '../assembly/build-context';
import { getLevel, type Surface } from '../assembly/part-collector';
import { getProfile } from '../assembly/profiles';
import { insetPolygon } from '../geometry/corners';
import {
  divideHalfUp,
  floorToMm,
  getSquareRoot,
  MM,
  PERCENT,
  RATIO_ONE,
  removeRatioScale,
  type Micrometres,
} from '../geometry/fixed-point';
import { getCyclic, getInset, getOffset, getPointAt, type Line, type Polygon } from '../geometry/polygon';
import type { WallAnchor } from '../model/assembly';
import { toPlanPoint3 } from '../outline/orientation';
import { listSpacedOffsetsMm } from './wall-anchors';

export interface TieRod {
  anchor: WallAnchor;
  /** The beam that hangs from the rod, and where along it. */
  beamIndex: number;
  offset: Micrometres;
}

interface Hit {
  beamIndex: number;
  reach: Micrometres;
}

/** A beam this close to the wall needs no rod. */
const MIN_REACH = 300 * MM;

/** The nearest of `centreLines` straight out from the wall at `offset`. */
function findOppositeBeam(centreLines: Polygon, wall: Line, offset: Micrometres): Hit | undefined {
  const hits = centreLines.flatMap(({ start, end }, beamIndex) => {
    const startOffset = getOffset(wall, start);
    const endOffset = getOffset(wall, end);
    if (offset <= endOffset || offset > startOffset) return [];
    const endInset = getInset(wall, end);
    const rise = getInset(wall, start) - endInset;
    const reach = endInset + divideHalfUp(rise * (offset - endOffset), startOffset - endOffset);
    return reach > 0 ? [{ beamIndex, reach }] : [];
  });
  return hits.sort((first, second) => first.reach - second.reach)[0];
}

/**
 * Hangs the opposite beams from the longest wall and from walls that face the same way, so rods never cross.
 * Each rod ends in a bracket on top of `roofTop`.
 */
export function addTieRods(context: BuildContext, roofTop: Surface): TieRod[] {
  const { series, frame, collector, basisCounts } = context;
  const walls = frame.edges.filter((edge) => edge.isWall);
  if (walls.length === 0) return [];

  const longestWall = walls.reduce((longest, wall) => (wall.lengthMm > longest.lengthMm ? wall : longest));
  const profile = getProfile(context, 'tie-rod');
  const standoff = profile.height / 2;
  const slope = series.rules.tieRodSlopePct * PERCENT;
  const lengthPerRun = getSquareRoot(RATIO_ONE * RATIO_ONE + slope * slope);
  const halfWidths = frame.outline.map((_, index) => getCyclic(frame.beams, index).profile.width / 2);
  const centreLines = insetPolygon(frame.outline, halfWidths);

  function addTieRod(edgeIndex: number, offsetMm: number): TieRod[] {
    const wall = getCyclic(frame.outline, edgeIndex);
    const hit = findOppositeBeam(centreLines, wall, offsetMm * MM);
    if (hit === undefined || hit.reach < MIN_REACH || getCyclic(frame.edges, hit.beamIndex).isWall) return [];

    const run = hit.reach - standoff;
    const lowEnd = getPointAt(wall, offsetMm * MM, hit.reach);
    const lowZ = getLevel(roofTop, lowEnd.y) + standoff;
    const highZ = lowZ + removeRatioScale(run * slope);
    collector.addPiece(profile, floorToMm(removeRatioScale(run * lengthPerRun)), {
      start: toPlanPoint3(frame.orientation, lowEnd, lowZ),
      end: toPlanPoint3(frame.orientation, getPointAt(wall, offsetMm * MM, standoff), highZ),
    });
    const point = toPlanPoint3(frame.orientation, getPointAt(wall, offsetMm * MM, 0), highZ);
    return [
      {
        anchor: { edgeIndex, offsetMm, point, carries: 'tie-rod' },
        beamIndex: hit.beamIndex,
        offset: getOffset(getCyclic(frame.outline, hit.beamIndex), lowEnd),
      },
    ];
  }

  const rods = frame.edges.flatMap((edge, edgeIndex) =>
    edge.isWall && edge.side === longestWall.side
      ? listSpacedOffsetsMm(getCyclic(frame.beams, edgeIndex), series.rules.tieRodSpacingMm).flatMap(
          (offsetMm) => addTieRod(edgeIndex, offsetMm),
        )
      : [],
  );
  basisCounts.push({ scope: 'structure', basis: 'tie-rod', count: rods.length });
  return rods;
}

import type { BuildContext } from '../assembly/build-context';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { setPosts } from '../design/edit-posts';
import { DESIGN_LIMITS } from '../design/limits';
import { exceedsLength, splitBeam } from '../frame/joints';
import type { Beam } from '../frame/lay-out-frame';
import { countFields, getMaxZoneDepth, layOutRoof } from '../frame/lay-out-roof';
import { listPostOffsets, listPostPositions } from '../frame/place-posts';
import { divideDown, divideUp, roundToMm, type Micrometres } from '../geometry/fixed-point';
import { getSize, type Range } from '../geometry/polygon';
import { getLongRange } from '../geometry/strip';
import type { Design, PostPosition } from '../model/design';
import type { SeriesRules } from '../model/series';

/** A stretch of a beam that is longer than `maxLength` allows. */
export interface OverlongSpan extends Range {
  maxLength: Micrometres;
}

interface SupportGoal {
  /** Null when the dividers are short enough already. */
  maxDividerLength: Micrometres | null;
  findOverlongSpan: (beam: Beam, beamIndex: number, postOffsets: Micrometres[]) => OverlongSpan | undefined;
}

interface UnsupportedBeam {
  beamIndex: number;
  span: OverlongSpan;
}

interface SupportPlan {
  addedPostCount: number;
  addedCrossBeamCount: number;
  changes: Pick<Design, 'crossBeamCount' | 'postCount' | 'posts'>;
}

/** A piece of the beam that is longer than its bar even when jointed. */
export function findOversizePiece(
  beam: Beam,
  postOffsets: Micrometres[],
  rules: SeriesRules,
): OverlongSpan | undefined {
  const { maxLength } = beam.profile;
  const range = splitBeam(beam, postOffsets, rules)
    .map(getLongRange)
    .find((piece) => exceedsLength(piece, maxLength));
  return range && { min: range.min, max: range.max, maxLength };
}

function listUnsupportedBeams(
  goal: SupportGoal,
  beams: Beam[],
  positions: PostPosition[],
): UnsupportedBeam[] {
  return beams.flatMap((beam, beamIndex) => {
    if (beam.isWall) return [];
    const span = goal.findOverlongSpan(beam, beamIndex, listPostOffsets(positions, beamIndex));
    return span === undefined ? [] : [{ beamIndex, span }];
  });
}

/** The first of the evenly spaced posts that the span needs. */
function createMissingPost({ beamIndex, span }: UnsupportedBeam): PostPosition {
  const spacing = divideDown(getSize(span), Math.max(2, divideUp(getSize(span), span.maxLength)));
  return { beamIndex, offsetMm: roundToMm(span.min + spacing), heightMm: null };
}

function addCrossBeams(context: BuildContext, { maxDividerLength }: SupportGoal): Design {
  const { design, frame } = context;
  if (maxDividerLength === null) return design;
  const crossBeamCount = countFields(context, getMaxZoneDepth(frame), maxDividerLength) - 1;
  return { ...design, crossBeamCount: Math.min(crossBeamCount, DESIGN_LIMITS.crossBeamCount.max) };
}

function searchSupports(context: BuildContext, goal: SupportGoal): SupportPlan | null {
  const { series, catalog, frame, roof } = context;
  let design = addCrossBeams(context, goal);
  const { beams } = design === context.design ? roof : layOutRoof({ design, series, catalog }, frame);

  let postCount = context.posts.length;
  while (postCount <= DESIGN_LIMITS.postCount.max) {
    const positions = listPostPositions({ design, series, catalog }, frame, beams);
    const unsupported = listUnsupportedBeams(goal, beams, positions);
    if (unsupported.length === 0) {
      return {
        addedPostCount: positions.length - context.posts.length,
        addedCrossBeamCount: beams.length - roof.beams.length,
        changes: { crossBeamCount: design.crossBeamCount, postCount: design.postCount, posts: design.posts },
      };
    }
    // Each of these beams needs at least one more post.
    postCount = positions.length + unsupported.length;
    design =
      design.posts === null
        ? { ...design, postCount }
        : setPosts(design, [...positions, ...unsupported.map(createMissingPost)]);
  }
  return null;
}

/**
 * The fewest further cross beams and posts that meet `goal`; null if none do. Automatic posts stay
 * automatic, and posts that the user positioned stay where they are.
 */
export function planSupports(context: BuildContext, goal: SupportGoal): SupportPlan | null {
  try {
    return searchSupports(context, goal);
  } catch (error) {
    // For example, the series has no cross beam. That rules out the fix, not the design as it is.
    if (error instanceof UnbuildableDesignError) return null;
    throw error;
  }
}

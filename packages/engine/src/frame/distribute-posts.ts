import type { DesignContext } from '../assembly/profiles';
import { getTurn } from '../geometry/corners';
import { divideHalfUp, MM, type Micrometres } from '../geometry/fixed-point';
import { getCyclic, getSize } from '../geometry/polygon';
import { getLongRange } from '../geometry/strip';
import type { Design, PostPosition } from '../model/design';
import { runsAlongWidth, type Beam, type Frame } from './lay-out-frame';

interface Allocation {
  beamIndex: number;
  length: Micrometres;
  /** The span above which the beam needs another post, for strength or for a joint. */
  maxSpan: Micrometres;
  /** Whether the beam takes posts that no beam needs. */
  isMain: boolean;
  spanCount: number;
}

/** The indexes of the edges that start at a corner which touches no wall. */
export function listOpenCorners({ edges, outline }: Frame): { outside: number[]; inside: number[] } {
  const indexes = edges.flatMap((edge, index) =>
    edge.isWall || getCyclic(edges, index - 1).isWall ? [] : [index],
  );
  const outside = indexes.filter((index) => getTurn(outline, index).sine > 0);
  return { outside, inside: indexes.filter((index) => !outside.includes(index)) };
}

/** A corner post belongs to the front or back beam. */
export function createCornerPost({ edges }: Frame, cornerIndex: number): PostPosition {
  if (runsAlongWidth(getCyclic(edges, cornerIndex)))
    return { beamIndex: cornerIndex, offsetMm: 0, heightMm: null };
  const previous = getCyclic(edges, cornerIndex - 1);
  return { beamIndex: edges.indexOf(previous), offsetMm: previous.lengthMm, heightMm: null };
}

/** Main beams are parallel to the wall, or to the longer side of a freestanding pergola. */
function areMainBeamsAlongWidth(design: Design, { edges }: Frame): boolean {
  const walls = edges.filter((edge) => edge.isWall);
  return walls.length === 0 ? design.widthMm >= design.depthMm : walls.some(runsAlongWidth);
}

function getPostPriority({ length, maxSpan, spanCount, isMain }: Allocation): number {
  if (length > maxSpan * spanCount) return 2;
  return isMain ? 1 : 0;
}

function hasHigherPostPriority(first: Allocation, second: Allocation): boolean {
  const difference =
    getPostPriority(first) - getPostPriority(second) ||
    first.length * second.spanCount - second.length * first.spanCount ||
    Number(first.isMain) - Number(second.isMain);
  return difference > 0;
}

/**
 * Positions `design.postCount` posts: at the open corners, then evenly along the beams whose spans are too
 * long, then along the main beams. Too few posts for the corners are spread along the beams instead.
 */
export function distributePosts(
  { design, series }: DesignContext,
  frame: Frame,
  beams: Beam[],
): PostPosition[] {
  const { outside, inside } = listOpenCorners(frame);
  const hasCornerPosts = design.postCount >= outside.length;
  const corners = hasCornerPosts ? [...outside, ...inside].slice(0, design.postCount) : [];
  const posts = corners.map((cornerIndex) => createCornerPost(frame, cornerIndex));

  const isMainAlongWidth = areMainBeamsAlongWidth(design, frame);
  const hasOpenBeam = beams.some((beam) => !beam.isWall);
  const allocations = beams.flatMap(({ profile, strip, length, isWall }, beamIndex): Allocation[] => {
    if (isWall && hasOpenBeam) return [];
    const edge = frame.edges[beamIndex];
    const mitreOverrun = Math.max(0, getSize(getLongRange(strip)) - length);
    const maxSpan = Math.min(series.rules.maxPostSpanMm * MM, profile.maxLength - mitreOverrun);
    const isMain = edge !== undefined && runsAlongWidth(edge) === isMainAlongWidth;
    return [{ beamIndex, length, maxSpan, isMain, spanCount: 1 }];
  });
  for (let count = posts.length; count < design.postCount; count++) {
    allocations.reduce((best, allocation) => (hasHigherPostPriority(allocation, best) ? allocation : best))
      .spanCount++;
  }

  for (const { beamIndex, length, spanCount } of allocations) {
    for (let index = 1; index < spanCount; index++) {
      posts.push({ beamIndex, offsetMm: divideHalfUp(length * index, spanCount * MM), heightMm: null });
    }
  }
  return posts.sort(
    (first, second) => first.beamIndex - second.beamIndex || first.offsetMm - second.offsetMm,
  );
}

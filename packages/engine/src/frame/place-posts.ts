import { getProfile, type DesignContext, type Profile } from '../assembly/profiles';
import { getClearRange } from '../geometry/corners';
import { floorToMm, MM, roundToMm, type Micrometres } from '../geometry/fixed-point';
import {
  getCyclic,
  getInset,
  getOffset,
  getOverlap,
  getPointAt,
  getRange,
  type Direction,
  type Line,
  type Range,
  type Vertex,
} from '../geometry/polygon';
import type { PostPosition } from '../model/design';
import { distributePosts } from './distribute-posts';
import type { Beam, Frame } from './lay-out-frame';

export interface PlacedPost {
  profile: Profile;
  position: PostPosition;
  centre: Vertex;
  direction: Direction;
  top: Micrometres;
}

/** The design's own posts on beams that exist, or automatic ones. Offsets are not clamped yet. */
export function listPostPositions(context: DesignContext, frame: Frame, beams: Beam[]): PostPosition[] {
  return (
    context.design.posts?.filter((post) => post.beamIndex < beams.length) ??
    distributePosts(context, frame, beams)
  );
}

/** The ascending offsets of the posts under one beam. */
export function listPostOffsets(positions: PostPosition[], beamIndex: number): Micrometres[] {
  return positions
    .filter((position) => position.beamIndex === beamIndex)
    .map((position) => position.offsetMm * MM)
    .sort((first, second) => first - second);
}

/** A post is centred under a cross beam, and flush with the outer face of a narrower frame beam. */
function placePost(frame: Frame, beams: Beam[], profile: Profile, position: PostPosition): PlacedPost {
  const { beamIndex, heightMm } = position;
  const beam = getCyclic(beams, beamIndex);
  const edgeBeams = beams.slice(0, frame.edges.length);
  const isOnEdge = beamIndex < edgeBeams.length;
  const inset = (isOnEdge ? Math.max(profile.height, beam.strip.width) : beam.strip.width) / 2;
  const range = isOnEdge
    ? getClearRange(
        frame.outline,
        beamIndex,
        edgeBeams.map((other) => (other === beam ? 2 * inset : 0)),
      )
    : { min: profile.width, max: beam.length - profile.width };
  const offsetMm = Math.min(
    Math.max(position.offsetMm, roundToMm(range.min + profile.width / 2)),
    floorToMm(range.max - profile.width / 2),
  );

  // At a corner the post also stands under the next beam, which may be deeper.
  const beamsAbove = [beam];
  if (isOnEdge && offsetMm * MM < range.min + 2 * profile.width)
    beamsAbove.push(getCyclic(edgeBeams, beamIndex - 1));
  if (isOnEdge && offsetMm * MM > range.max - 2 * profile.width)
    beamsAbove.push(getCyclic(edgeBeams, beamIndex + 1));
  return {
    profile,
    position: { beamIndex, offsetMm, heightMm },
    centre: getPointAt(beam.strip.line, offsetMm * MM, inset),
    direction: beam.strip.line.direction,
    top: frame.top - Math.max(...beamsAbove.map((above) => above.profile.height)),
  };
}

export function placePosts(context: DesignContext, frame: Frame, beams: Beam[]): PlacedPost[] {
  const positions = listPostPositions(context, frame, beams);
  if (positions.length === 0) return [];
  const profile = getProfile(context, 'post');
  return positions.map((position) => placePost(frame, beams, profile, position));
}

/** The offsets along `line` that posts take up between the two `insets`. */
export function listPostObstacles(posts: PlacedPost[], line: Line, insets: Range): Range[] {
  const obstacles: Range[] = [];
  for (const { profile, centre, direction } of posts) {
    const { width, height } = profile;
    const centreInset = getInset(line, centre);
    if (centreInset < insets.min - width - height || centreInset > insets.max + width + height) continue;

    const corners = [-1, 1].flatMap((along) =>
      [-1, 1].map((across) =>
        getPointAt({ start: centre, direction }, (along * width) / 2, (across * height) / 2),
      ),
    );
    if (getOverlap(insets, getRange(corners.map((corner) => getInset(line, corner)))) > 0) {
      obstacles.push(getRange(corners.map((corner) => getOffset(line, corner))));
    }
  }
  return obstacles;
}

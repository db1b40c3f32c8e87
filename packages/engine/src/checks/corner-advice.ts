import type { BuiltAssembly } from '../assembly/build-assembly';
import type { BuildContext } from '../assembly/build-context';
import { DESIGN_LIMITS } from '../design/limits';
import { createCornerPost, listOpenCorners } from '../frame/distribute-posts';
import { MM } from '../geometry/fixed-point';
import { getCyclic, getPointAt, getSquaredDistance } from '../geometry/polygon';
import type { Advice, Fix } from '../model/problems';
import { createCornerPostsFix } from './field-fixes';

/** Whether a post is within the series' overhang of the corner, or a tie rod within the rods' spacing. */
function isCornerSupported(
  { context: { series, frame, posts }, tieRods }: BuiltAssembly,
  cornerIndex: number,
): boolean {
  const corner = getCyclic(frame.outline, cornerIndex).start;
  const rodReach = series.rules.tieRodSpacingMm * MM;
  return (
    posts.some(({ centre, profile }) => {
      const postReach = series.rules.maxCantileverMm * MM + profile.width / 2;
      return getSquaredDistance(centre, corner) <= postReach * postReach;
    }) ||
    tieRods.some(({ beamIndex, offset }) => {
      const lowEnd = getPointAt(getCyclic(frame.outline, beamIndex), offset, 0);
      return getSquaredDistance(lowEnd, corner) <= rodReach * rodReach;
    })
  );
}

/** Posts that the user positioned stay where they are. */
function listCornerFixes({ design, frame }: BuildContext, cornerIndexes: number[]): Fix[] {
  if (design.posts === null) return [createCornerPostsFix(design)];
  const posts = [...design.posts, ...cornerIndexes.map((index) => createCornerPost(frame, index))];
  if (posts.length > DESIGN_LIMITS.postCount.max) return [];
  const changes = { posts, postCount: posts.length };
  return [
    {
      kind: 'add-supports',
      addedPostCount: cornerIndexes.length,
      addedCrossBeamCount: 0,
      designId: design.id,
      changes,
    },
  ];
}

/** An overhang is a span like any other, so one past the series' limit is advice, and can be quoted. */
export function listCornerAdvice(built: BuiltAssembly): Advice[] {
  const { design, series, frame } = built.context;
  const cornerIndexes = listOpenCorners(frame).outside.filter((index) => !isCornerSupported(built, index));
  if (cornerIndexes.length === 0) return [];
  const fixes = listCornerFixes(built.context, cornerIndexes);
  return [{ code: 'unsupported-corner', limitMm: series.rules.maxCantileverMm, designId: design.id, fixes }];
}

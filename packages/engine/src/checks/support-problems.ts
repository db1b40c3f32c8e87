import type { BuildContext } from '../assembly/build-context';
import { MIN_FREESTANDING_POST_COUNT } from '../design/limits';
import { getDefaultWallEdges } from '../design/walls';
import type { PlacedPost } from '../frame/place-posts';
import { getSquaredDistance } from '../geometry/polygon';
import type { DesignProblem } from '../model/problems';
import { createCornerPostsFix, createResetFix } from './field-fixes';

/** Two posts closer than a section's diagonal may touch, depending on how they are turned. */
function hasOverlappingPosts(posts: PlacedPost[]): boolean {
  return posts.some(({ centre, profile: { width, height } }, index) =>
    posts
      .slice(0, index)
      .some((other) => getSquaredDistance(centre, other.centre) < width * width + height * height),
  );
}

export function listSupportProblems({ design, frame, posts }: BuildContext): DesignProblem[] {
  const designId = design.id;
  const postField = design.posts === null ? 'postCount' : 'posts';
  const problems: DesignProblem[] = [];
  if (design.mount === 'wall' && !frame.edges.some((edge) => edge.isWall)) {
    const fixes = [createResetFix(design, 'wallEdges', getDefaultWallEdges(design.outline))];
    problems.push({ code: 'no-wall', designId, field: 'wallEdges', fixes });
  }
  if (design.mount === 'freestanding' && posts.length < MIN_FREESTANDING_POST_COUNT) {
    const fixes = [createCornerPostsFix(design)];
    problems.push({
      code: 'too-few-posts',
      min: MIN_FREESTANDING_POST_COUNT,
      designId,
      field: postField,
      fixes,
    });
  }
  if (hasOverlappingPosts(posts)) {
    problems.push({
      code: 'posts-overlap',
      designId,
      field: postField,
      fixes: [createCornerPostsFix(design)],
    });
  }
  return problems;
}

import type { BuildContext } from '../assembly/build-context';
import { MM } from '../geometry/fixed-point';
import type { Post } from '../model/assembly';
import { toPlanPoint2 } from '../outline/orientation';

export function addPosts({ design, series, frame, posts, collector, basisCounts }: BuildContext): Post[] {
  const { postFootAllowanceMm, postInsertionMm } = series.rules;
  basisCounts.push({ scope: 'structure', basis: 'post', count: posts.length });
  return posts.map((post) => {
    const { profile, position, centre, top } = post;
    const groundLevelMm = design.heightMm - (position.heightMm ?? design.heightMm);
    const bottom = (groundLevelMm + postFootAllowanceMm) * MM;
    const { mark } = collector.addUpright(profile, post, bottom, top, { hiddenLengthMm: postInsertionMm });
    return { mark, position, centre: toPlanPoint2(frame.orientation, centre), groundLevelMm };
  });
}

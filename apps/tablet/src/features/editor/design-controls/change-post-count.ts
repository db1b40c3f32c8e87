import { setPosts, type BeamLine, type Design, type PostPosition } from '@pergola/engine';

/** The middle of the longest stretch of an open beam that has no post. */
function findFreePosition(posts: PostPosition[], beamLines: BeamLine[]): PostPosition {
  let longest = { spanMm: 0, beamIndex: 0, offsetMm: 0 };
  beamLines.forEach(({ lengthMm, isWall }, beamIndex) => {
    if (isWall) return;
    const offsetsMm = posts
      .filter((post) => post.beamIndex === beamIndex)
      .map((post) => Math.min(post.offsetMm, lengthMm));
    let startMm = 0;
    for (const endMm of [...offsetsMm, lengthMm].sort((first, second) => first - second)) {
      const spanMm = endMm - startMm;
      if (spanMm > longest.spanMm)
        longest = { spanMm, beamIndex, offsetMm: startMm + Math.floor(spanMm / 2) };
      startMm = endMm;
    }
  });
  return { beamIndex: longest.beamIndex, offsetMm: longest.offsetMm, heightMm: null };
}

/** `postCount` is one more or one less than before. Posts that were positioned by hand stay where they are. */
export function changePostCount(design: Design, beamLines: BeamLine[], postCount: number): Design {
  const { posts } = design;
  if (posts === null) return { ...design, postCount };
  if (postCount < posts.length) return setPosts(design, posts.slice(0, postCount));
  return setPosts(design, [...posts, findFreePosition(posts, beamLines)]);
}

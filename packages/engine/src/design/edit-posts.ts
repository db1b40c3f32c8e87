import type { Assembly } from '../model/assembly';
import type { Design, PostPosition } from '../model/design';
import type { Point2 } from '../model/geometry';

const DRAG_STEP_MM = 50;

/** The position on a beam, other than a wall beam, nearest to a touched `point`, in steps of 50 mm. */
export function snapPostPosition(assembly: Assembly, point: Point2): Omit<PostPosition, 'heightMm'> {
  let nearest = { beamIndex: 0, offsetMm: 0 };
  let nearestDistance = Infinity;
  assembly.beamLines.forEach(({ start, end, lengthMm, isWall }, beamIndex) => {
    const unit = { x: (end.x - start.x) / lengthMm, y: (end.y - start.y) / lengthMm };
    const projection = (point.x - start.x) * unit.x + (point.y - start.y) * unit.y;
    const offset = Math.min(Math.max(projection, 0), lengthMm);
    const distance = Math.hypot(start.x + unit.x * offset - point.x, start.y + unit.y * offset - point.y);
    if (isWall || distance >= nearestDistance) return;
    nearestDistance = distance;
    nearest = { beamIndex, offsetMm: Math.round(offset / DRAG_STEP_MM) * DRAG_STEP_MM };
  });
  return nearest;
}

export function setPosts(design: Design, posts: PostPosition[]): Design {
  return { ...design, posts, postCount: posts.length };
}

/** Changes `assembly.posts[postIndex]`, and pins every other post where it stands. */
export function updatePost(
  design: Design,
  assembly: Assembly,
  postIndex: number,
  changes: Partial<PostPosition>,
): Design {
  return setPosts(
    design,
    assembly.posts.map(({ position }, index) =>
      index === postIndex ? { ...position, ...changes } : position,
    ),
  );
}

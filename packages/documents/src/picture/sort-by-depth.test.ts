import { expect, test } from 'vitest';

import { createConvexArea, getConvexHull } from '../drawing/polygon';
import { createPrism } from './solid';
import { sortByDepth } from './sort-by-depth';

const TOWARD_VIEWER = { x: 0, y: 1, z: 1 };

function createBox(name, [left, right], [back, front], [bottom, top]) {
  const corners = [bottom, top].flatMap((z) => [
    { x: left, y: back, z },
    { x: right, y: back, z },
    { x: right, y: front, z },
    { x: left, y: front, z },
  ]);
  const silhouette = createConvexArea(getConvexHull(corners.map(({ x, y, z }) => ({ x, y: y - z }))));
  return { name, silhouette, ...createPrism(corners) };
}

function listPasses(boxes) {
  return sortByDepth(boxes, TOWARD_VIEWER).map((pass) => pass.map((box) => box.name));
}

test("a long beam is painted over its front post, although the post's centre is nearer", () => {
  const beam = createBox('beam', [0, 100], [0, 6000], [2500, 2620]);
  const post = createBox('post', [0, 100], [5900, 6000], [0, 2500]);
  expect(listPasses([beam, post])).toEqual([['post'], ['beam']]);
});

test('solids side by side share a pass', () => {
  const posts = [0, 3000].map((x) => createBox(`post at ${x}`, [x, x + 100], [0, 100], [0, 2500]));
  expect(listPasses(posts)).toHaveLength(1);
});

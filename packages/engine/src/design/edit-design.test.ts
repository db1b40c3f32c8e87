import { expect, test } from 'vitest';

import {
  createOutline,
  OUTLINE_SHAPES,
  setDimension,
  setMount,
  setOutline,
  setTieRods,
  snapPostPosition,
  toggleWallEdge,
  updatePost,
} from '..';
import { calculateDesign } from '../testing/calculate';

const { design, assembly } = calculateDesign();

test.each(OUTLINE_SHAPES)('choosing the %s shape leaves a quotable design', (shape) => {
  expect(calculateDesign(setOutline(design, createOutline(shape, design))).problems).toEqual([]);
});

test('a notch at the back wraps around the corner of the house', () => {
  const outline = { shape: 'l', notchCorner: 'back-right', notchWidthMm: 1500, notchDepthMm: 1000 } as const;

  expect(setOutline(design, outline)).toMatchObject({ wallEdges: [1, 2], postCount: 3 });
});

test('a freestanding pergola gets a post at each corner', () => {
  expect(setMount(design, 'freestanding').postCount).toBe(4);
});

test('a second wall replaces the post in its corner', () => {
  expect(toggleWallEdge(design, 3)).toMatchObject({ wallEdges: [0, 3], postCount: 1 });
});

test('removing the last wall also removes the tie rods', () => {
  expect(toggleWallEdge(setTieRods(design, true), 0)).toMatchObject({
    mount: 'freestanding',
    hasTieRods: false,
    postCount: 4,
  });
});

test('a dimension of the outline is set by its field', () => {
  const trapezoid = setOutline(design, createOutline('trapezoid', design));

  expect(setDimension(trapezoid, 'outline.rightDepthMm', 3456).outline).toEqual({
    shape: 'trapezoid',
    rightDepthMm: 3456,
  });
});

test('a dragged post snaps to the nearest open beam and leaves the others where they stand', () => {
  const moved = updatePost(design, assembly, 1, snapPostPosition(assembly, { x: 612, y: 2800 }));

  expect(calculateDesign(moved).assembly.posts.map((post) => post.centre)).toEqual([
    { x: 3950, y: 2950 },
    { x: 600, y: 2950 },
  ]);
});

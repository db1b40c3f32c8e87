import { completeDesign, setPosts } from '@pergola/engine';
import { expect, test } from 'vitest';

import { changePostCount } from './change-post-count';

const design = completeDesign(
  {},
  { items: [], series: [], settings: { endTrimMm: 0, permitMaxAreaM2: 50, permitMinOpenPct: 40 } },
);
const beamLines = [
  { start: { x: 0, y: 0 }, end: { x: 6000, y: 0 }, lengthMm: 6000, isWall: true },
  { start: { x: 6000, y: 3000 }, end: { x: 0, y: 3000 }, lengthMm: 6000, isWall: false },
];
const posts = [
  { beamIndex: 1, offsetMm: 1000, heightMm: 2800 },
  { beamIndex: 1, offsetMm: 6000, heightMm: null },
];

test('a post that is added to positioned posts halves the longest open span', () => {
  expect(changePostCount(setPosts(design, posts), beamLines, 3).posts).toEqual([
    ...posts,
    { beamIndex: 1, offsetMm: 3500, heightMm: null },
  ]);
});

test('automatic posts stay automatic', () => {
  expect(changePostCount(design, beamLines, 3)).toMatchObject({ postCount: 3, posts: null });
});

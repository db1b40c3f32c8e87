import { expect, test } from 'vitest';

import type { Design } from '..';
import { calculateDesign, changeSeries, countPieces, PLAIN_SERIES } from '../testing/calculate';

function listPostCentres(fields: Partial<Design>) {
  return calculateDesign(fields).assembly.posts.map(({ centre }) => `${centre.x},${centre.y}`);
}

function createFrontPosts(...offsetsMm: number[]) {
  return offsetsMm.map((offsetMm) => ({ beamIndex: 2, offsetMm, heightMm: null }));
}

test('posts beyond the corners are spread along the front', () => {
  expect(listPostCentres({ widthMm: 6000, postCount: 4 })).toEqual([
    '5950,2950',
    '4000,2950',
    '2000,2950',
    '50,2950',
  ]);
});

test('a beam whose span is too long takes a post before the front does', () => {
  expect(listPostCentres({ depthMm: 5000, postCount: 4 })).toEqual([
    '3950,2500',
    '3950,4950',
    '50,4950',
    '50,2500',
  ]);
});

test('two freestanding posts stand under the middles of the long beams', () => {
  expect(listPostCentres({ mount: 'freestanding', postCount: 2 })).toEqual(['2000,50', '2000,2950']);
});

test('a post typed past the end of its beam stays under the frame', () => {
  expect(listPostCentres({ posts: createFrontPosts(300, 9000) })).toEqual(['3700,2950', '50,2950']);
});

test('a post is cut to its own height, plus the insertion, less the foot allowance', () => {
  const priceList = changeSeries({ rules: { ...PLAIN_SERIES.rules, postInsertionMm: 100 } });
  const { assembly } = calculateDesign(
    { posts: [{ beamIndex: 2, offsetMm: 0, heightMm: 2850 }] },
    { priceList },
  );

  expect(countPieces(assembly).post).toEqual({ 2940: 1 });
  expect(assembly.posts).toMatchObject([{ groundLevelMm: -350 }]);
});

test('a beam is jointed over the post where the user put it', () => {
  const { assembly } = calculateDesign({
    widthMm: 8000,
    hasJoints: true,
    posts: createFrontPosts(400, 3100, 7600),
  });

  expect(countPieces(assembly)['front-beam']).toEqual({ 3100: 1, 4900: 1 });
});

test('a post that stands in from a corner takes no joint', () => {
  const { problems } = calculateDesign({
    widthMm: 6300,
    hasJoints: true,
    posts: createFrontPosts(500, 5800),
  });

  expect(problems).toMatchObject([{ code: 'part-exceeds-stock', role: 'front-beam' }]);
});

test('tie rods at most 2000 apart rise from the front beam to the wall', () => {
  const { assembly } = calculateDesign({ widthMm: 5000, depthMm: 2000, hasTieRods: true, postCount: 0 });

  // The run is 2000 − 20 − 8 = 1972, and 1972 × √1.25 = 2204.76.
  expect(countPieces(assembly)['tie-rod']).toEqual({ 2204: 3 });
});

test('a wall beam has an anchor every 500', () => {
  const { assembly } = calculateDesign({ widthMm: 2000 });

  expect(assembly.wallAnchors.map((anchor) => anchor.offsetMm)).toEqual([250, 750, 1250, 1750]);
});

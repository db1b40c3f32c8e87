import { expect, test } from 'vitest';

import { calculateDesign } from '../testing/calculate';
import { getPieceSolid } from './piece-solid';
import { getPlanFootprint } from './plan-footprint';

const outline = { shape: 'quadrilateral', rightDepthMm: 3600, frontWidthMm: 4300, diagonalMm: 5500 } as const;

test.each(['slats', 'louvers'] as const)(
  'footprints in a skewed roof of %s equal the solids from above',
  (roofType) => {
    const { parts } = calculateDesign({ outline, roofType }).assembly;

    for (const part of parts.filter(({ role }) => role !== 'post' && role !== 'infill')) {
      const { corners } = getPieceSolid(part, part.placements[0]!);
      expect(getPlanFootprint(part, part.placements[0]!)).toEqual(
        [3, 7, 4, 0].map((index) => ({
          x: expect.closeTo(corners[index]!.x),
          y: expect.closeTo(corners[index]!.y),
        })),
      );
    }
  },
);

test.each(['post', 'sheet', 'flashing'])('a %s has no plan footprint', (role) => {
  const part = calculateDesign({ roofType: 'solid' }).assembly.parts.find(
    (candidate) => candidate.role === role,
  )!;

  expect(getPlanFootprint(part, part.placements[0]!)).toBeNull();
});

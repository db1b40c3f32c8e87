import { expect, test } from 'vitest';

import { calculateDesign, DOUBLE_T_SERIES } from '../testing/calculate';
import { listPieces } from '../testing/contacts';
import { findUncarriedPieces } from '../testing/structure-checks';
import { getAssemblyBounds, getPieceSolid } from './piece-solid';

const { assembly } = calculateDesign();

test('the bounds run from the foot brackets to the top of the frame', () => {
  expect(getAssemblyBounds(assembly)).toEqual({
    min: { x: expect.closeTo(0), y: expect.closeTo(0), z: 10 },
    max: { x: expect.closeTo(4000), y: expect.closeTo(3000), z: 2620 },
  });
});

test('the solid of a frame beam is mitred at both ends', () => {
  const beam = assembly.parts.find((part) => part.role === 'wall-beam')!;
  const { corners } = getPieceSolid(beam, beam.placements[0]!);

  expect(new Set(corners.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`))).toEqual(
    new Set(['0,0', '40,40', '3960,40', '4000,0']),
  );
});

test('a double-T side beam is sawn at 3030, and loses the 30 of its tip that would enter the wall', () => {
  const beam = calculateDesign({ seriesId: DOUBLE_T_SERIES.id }).assembly.parts.find(
    (part) => part.role === 'side-beam',
  )!;
  const wallEndCorners = getPieceSolid(beam, beam.placements[0]!).corners.filter(({ y }) => y < 100);

  expect(beam).toMatchObject({ lengthMm: 3030, count: 2, tipTrimsMm: [30] });
  expect(new Set(wallEndCorners.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`))).toEqual(
    new Set(['3930,40', '3970,0', '4000,0']),
  );
});

test('a trimmed tip leaves the mitre of an obtuse corner closed', () => {
  const outline = { shape: 'trapezoid', rightDepthMm: 1500 } as const;
  const skewed = calculateDesign({
    seriesId: DOUBLE_T_SERIES.id,
    depthMm: 5500,
    outline,
    wallEdges: [1],
  }).assembly;

  expect(findUncarriedPieces(listPieces(skewed), skewed)).toEqual([]);
});

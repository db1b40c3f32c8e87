import { expect, test } from 'vitest';

import type { Outline } from '..';
import { calculateDesign, countPieces } from '../testing/calculate';

const SQUARE_YARD: Outline = {
  shape: 'quadrilateral',
  rightDepthMm: 3000,
  frontWidthMm: 4000,
  diagonalMm: 5000,
};

test.each<[Outline, string]>([
  [{ shape: 'rectangle' }, '12'],
  [{ shape: 'trapezoid', rightDepthMm: 4000 }, '14'],
  [{ shape: 'l', notchCorner: 'back-left', notchWidthMm: 1500, notchDepthMm: 1000 }, '10.5'],
  [{ shape: 'u', notchSide: 'back', notchOffsetMm: 1000, notchWidthMm: 2000, notchDepthMm: 1000 }, '10'],
  [SQUARE_YARD, '12'],
])('the area of %j is %s m²', (outline, expected) => {
  expect(calculateDesign({ outline }).assembly.areaM2).toBe(expected);
});

test('four sides and a diagonal that are square give the parts of the rectangle', () => {
  expect(countPieces(calculateDesign({ outline: SQUARE_YARD }).assembly)).toEqual(
    countPieces(calculateDesign().assembly),
  );
});

test('the second diagonal of a parallelogram follows from the first', () => {
  const { assembly } = calculateDesign({ outline: { ...SQUARE_YARD, diagonalMm: 5200 } });

  // √(2 × 4000² + 2 × 3000² − 5200²) = 4791.66
  expect(assembly.diagonals).toMatchObject([
    { lengthMm: 5200, field: 'outline.diagonalMm' },
    { lengthMm: 4792, field: null },
  ]);
});

test.each([1000, 6950, 7000])('a diagonal of %i makes no frame of 4000 by 3000', (diagonalMm) => {
  expect(calculateDesign({ outline: { ...SQUARE_YARD, diagonalMm } }).problems).toMatchObject([
    { code: 'impossible-outline', field: 'outline.diagonalMm' },
  ]);
});

test('mitres halve the corners of a trapezoid', () => {
  const { assembly } = calculateDesign({
    widthMm: 2000,
    outline: { shape: 'trapezoid', rightDepthMm: 5000 },
  });

  expect(assembly.parts.find((part) => part.role === 'front-beam')).toMatchObject({
    lengthMm: 2828,
    endAnglesDeg: ['67.5', '22.5'],
  });
});

test('a beam from an outside to an inside corner has parallel cuts', () => {
  const { assembly } = calculateDesign({
    outline: { shape: 'l', notchCorner: 'front-right', notchWidthMm: 1500, notchDepthMm: 1000 },
  });

  expect(assembly.parts.find((part) => part.lengthMm === 1540)?.endAnglesDeg).toEqual(['45', '-45']);
});

test('an edge just under half a millimetre rounds down', () => {
  const { assembly } = calculateDesign({
    widthMm: 3600,
    outline: { shape: 'trapezoid', rightDepthMm: 3060 },
  });

  // √(3600² + 60²) = 3600.49997
  expect(countPieces(assembly)['front-beam']).toEqual({ 3600: 1 });
});

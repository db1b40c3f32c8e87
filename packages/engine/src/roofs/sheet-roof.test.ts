import { expect, test } from 'vitest';

import type { Design } from '..';
import { calculateDesign, countPieces } from '../testing/calculate';

function getFirstSheet(fields: Partial<Design>) {
  const { assembly } = calculateDesign({ roofType: 'solid', ...fields });
  return assembly.parts.find((part) => part.role === 'sheet')!.placements[0]!;
}

test('a solid roof falls 5% from the wall to 150 past the front', () => {
  const { start, end } = getFirstSheet({});

  expect([start.y, end.y, start.z - end.z]).toEqual([0, 3150, 157.5]);
});

test('a solid roof on a side wall falls away from that wall', () => {
  const { start, end } = getFirstSheet({ wallEdges: [1] });

  expect([start.x, end.x]).toEqual([4000, -150]);
});

test('each sheet of a trapezoid reaches past the deepest point that it covers', () => {
  const { assembly } = calculateDesign({
    roofType: 'solid',
    outline: { shape: 'trapezoid', rightDepthMm: 4000 },
  });

  expect(countPieces(assembly).sheet).toEqual({ 3400: 1, 3650: 1, 3900: 1, 4150: 1 });
});

test('sheets are billed by their full area, laps included', () => {
  const line = calculateDesign({ roofType: 'solid' }).lines.find(({ itemCode }) => itemCode === 'SH-WV');

  // 4 × 3.15 × 1.045
  expect(line).toMatchObject({ unit: 'm2', qty: '13.167', scope: 'structure' });
});

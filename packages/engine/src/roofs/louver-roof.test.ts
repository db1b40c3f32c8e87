import { expect, test } from 'vitest';

import { calculateDesign } from '../testing/calculate';

function getQuantitiesByCode(widthMm: number, depthMm: number) {
  const { lines } = calculateDesign({ roofType: 'louvers', widthMm, depthMm });
  return Object.fromEntries(lines.map((line) => [line.itemCode, line.qty]));
}

test.each([
  [4620, 8120, '1'],
  [4621, 8120, '2'],
  [4620, 8121, '2'],
  [12_000, 12_000, '6'],
])('%i × %i takes %s motors, since a module is at most 4500 × 8000 clear', (widthMm, depthMm, expected) => {
  expect(getQuantitiesByCode(widthMm, depthMm)['LV-MOT']).toBe(expected);
});

test('each of 15 blades takes two caps, pins and bushes and its length of seal', () => {
  expect(getQuantitiesByCode(4000, 3000)).toMatchObject({
    'LV-CAP': '30',
    'LV-PIN': '30',
    'LV-BSH': '30',
    'LV-SEAL': '57.6',
  });
});

test('the skewed end of a trapezoid takes fixed plates, since a blade cannot pivot there', () => {
  const { assembly } = calculateDesign({
    roofType: 'louvers',
    widthMm: 3000,
    outline: { shape: 'trapezoid', rightDepthMm: 3600 },
  });

  // The clear width is 2880, over which the front beam moves 576.
  expect(assembly.parts.filter(({ role }) => role === 'blade' || role === 'infill')).toMatchObject([
    { role: 'blade', count: 15, lengthMm: 2840, endAnglesDeg: ['0', '0'] },
    { role: 'infill', count: 1, lengthMm: 576, section: { widthMm: 2880 } },
  ]);
});

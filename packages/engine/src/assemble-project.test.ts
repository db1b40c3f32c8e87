import { expect, test } from 'vitest';

import { assembleProject } from './assemble-project';
import { changeSeries, countPieces, PRICE_LIST } from './testing/calculate';
import { createSampleDesigns } from './testing/sample-designs';

const { standard, balcony } = createSampleDesigns(PRICE_LIST);

test('editing one pergola does not reassemble the others', () => {
  const before = assembleProject([standard, balcony], PRICE_LIST);
  const after = assembleProject([standard, { ...balcony, widthMm: 5000 }], PRICE_LIST);

  expect(after.assemblies[0]).toBe(before.assemblies[0]);
});

test('an unchanged design follows a new catalog', () => {
  assembleProject([standard], PRICE_LIST);
  const { assemblies } = assembleProject([standard], changeSeries({ cutAllowancesMm: { slat: 2 } }));

  expect(countPieces(assemblies[0]!).slat).toEqual({ 942: 128 });
});

test('an unchanged design takes the marks of its new position', () => {
  assembleProject([standard, balcony], PRICE_LIST);

  expect(assembleProject([balcony], PRICE_LIST).assemblies[0]?.parts[0]?.mark).toBe('A1');
});

import { expect, test } from 'vitest';

import type { Design, Extras } from '..';
import { calculateDesign, countPieces } from '../testing/calculate';

function calculateExtras(extras: Partial<Extras>, fields: Partial<Design> = {}) {
  return calculateDesign({ ...fields, extras: { led: 'none', hasGutter: false, screens: [], ...extras } });
}

test('LED under the dividers is billed by the metre', () => {
  const line = calculateExtras({ led: 'dividers' }).lines.find(({ itemCode }) => itemCode === 'LED-24');

  expect(line).toMatchObject({ scope: 'led', qty: '8.76', lineTotal: '1752.00' });
});

test('a gutter has one downpipe for each 20 m² or part of it', () => {
  const { assembly } = calculateExtras({ hasGutter: true }, { widthMm: 5001, depthMm: 4000 });

  expect(countPieces(assembly).downpipe).toEqual({ 2500: 2 });
});

test('a gutter with no open low edge is reported as omitted', () => {
  const { advice } = calculateExtras({ hasGutter: true }, { wallEdges: [0, 2] });

  expect(advice).toContainEqual(expect.objectContaining({ code: 'extra-omitted', extra: 'gutter' }));
});

test('a zip screen is billed by the opening between the posts', () => {
  const { lines } = calculateExtras({ screens: [{ edgeIndex: 2, kind: 'zip-screen' }] });

  // 3.8 × 2.5
  expect(lines.find((line) => line.scope === 'zip-screen')).toMatchObject({ unit: 'm2', qty: '9.5' });
});

test('a slatted screen has uprights within the slat span', () => {
  const { assembly } = calculateExtras({ screens: [{ edgeIndex: 1, kind: 'slat-screen' }] });

  // 2900 from the wall to the post, in two panels of floor(2500 / 90) = 27 slats.
  expect(countPieces(assembly)).toMatchObject({ 'screen-upright': { 2500: 3 }, 'screen-slat': { 1450: 54 } });
});

test('LED takes a power supply for each 15 m or part of it', () => {
  // Four dividers of 3920 are 15.68 m.
  const { lines } = calculateExtras({ led: 'dividers' }, { widthMm: 6000, depthMm: 4000 });

  expect(lines.find(({ itemCode }) => itemCode === 'LED-PS')?.qty).toBe('2');
});

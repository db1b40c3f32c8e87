import { expect, test } from 'vitest';

import { wrapText } from './wrap-text';

// At this size a digit of Heebo is 5.6 wide and a space 2.5.
const FONT = { size: 10, isBold: false };

test('lines break at spaces', () => {
  expect(wrapText('1111 2222 3333', FONT, 50)).toEqual(['1111 2222', '3333']);
});

test('a word wider than the line is broken inside', () => {
  expect(wrapText('123456789012', FONT, 30)).toEqual(['12345', '67890', '12']);
});

test('direction marks take no room', () => {
  expect(wrapText('\u206612345\u2069', FONT, 30)).toHaveLength(1);
});

test('text beyond the last allowed line becomes an ellipsis', () => {
  expect(wrapText('1111 2222 3333', FONT, 35, 2)).toEqual(['1111', '2222…']);
});

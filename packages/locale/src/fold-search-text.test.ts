import { expect, test } from 'vitest';

import { foldSearchText } from './fold-search-text';

test.each([
  ['כֹּהֵן', 'כהנ'],
  ['  Café   LEVI ', 'cafe levi'],
  ['050-1234567', '0501234567'],
  ['בע״מ', 'בעמ'],
])('folds %s to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

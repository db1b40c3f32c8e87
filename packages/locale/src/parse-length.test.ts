import { expect, test } from 'vitest';

import { parseLength } from './parse-length';

test.each([
  '4200',
  '4,200',
  '4.200',
  '4 200',
  '4200 mm',
  '4,200mm',
  '420cm',
  '420c',
  '420.0 CM',
  '4.2m',
  '4,2 m',
  '4,200 m',
  '4.2 metres',
  '4.2',
  '4,20',
  '4200 מ״מ',
  '4200 מ"מ',
  '420 ס״מ',
  '420 ס”מ',
  '420סמ',
  "4.2 מ'",
  '4.2 מ׳',
  '\u200f4.2 מטר',
])('reads %s as 4200 mm', (text) => {
  expect(parseLength(text)).toEqual({ lengthMm: 4200 });
});

test.each([
  ['1.005m', 1005],
  ['1,200 cm', 12000],
  ['12,000', 12000],
  ['4.', 4000],
  ['0', 0],
])('reads %s as %i mm', (text, expected) => {
  expect(parseLength(text)).toEqual({ lengthMm: expected });
});

test.each(['420x', '4.2 ft', "14'", '-300', '4200.5', '420.5', '4.2005m', '4 20', '4m20', '1e3', '.', 'm'])(
  'refuses %s',
  (text) => {
    expect(parseLength(text)).toEqual({ error: 'invalid' });
  },
);

test('reports blank text as empty', () => {
  expect(parseLength(' ')).toEqual({ error: 'empty' });
});

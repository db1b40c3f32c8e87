import { expect, test } from 'vitest';

import { defineTexts } from './texts';

const texts = defineTexts({
  bars: { en: '{{count}} bars', he: '{{count}} מוטות' },
  bars_one: { en: '1 bar', he: 'מוט אחד' },
  greeting: { en: 'Hello {{name}}', he: 'שלום {{name}}' },
});

test('selects the plural form by count', () => {
  expect([1, 2, 5].map((count) => texts.he('bars', { count }))).toEqual(['מוט אחד', '2 מוטות', '5 מוטות']);
});

test('inserts user text literally', () => {
  expect(texts.en('greeting', { name: '$t(bars) {{name}} <b>' })).toBe('Hello $t(bars) {{name}} <b>');
});

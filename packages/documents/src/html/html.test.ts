import { expect, test } from 'vitest';

import { html } from './html';

test('text is escaped in element content', () => {
  expect(String(html`<p>${'gap <20 mm & level'}</p>`)).toBe('<p>gap &lt;20 mm &amp; level</p>');
});

test('a quotation mark cannot end an attribute', () => {
  expect(String(html`<p title="${'" hidden="'}"></p>`)).toBe('<p title="&quot; hidden=&quot;"></p>');
});

test('nested templates are escaped once', () => {
  const items = ['a&b', 'c'].map((name) => html`<b>${name}</b>`);
  expect(String(html`<p>${items}</p>`)).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

test('absent values insert nothing, and zero is kept', () => {
  expect(String(html`<p>${false}${null}${undefined}${0}</p>`)).toBe('<p>0</p>');
});

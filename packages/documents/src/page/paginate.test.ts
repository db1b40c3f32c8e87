import { expect, test } from 'vitest';

import { html } from '../html';
import { createSpace, PAGE_BREAK } from './blocks';
import { paginate } from './paginate';

function createBlock(name, height, options = {}) {
  return { height, markup: html`${name}`, ...options };
}

function listPages(blocks) {
  return paginate(blocks, 100).map((page) => page.map((block) => String(block.markup)).join(' '));
}

test('blocks fill a page exactly before the next one starts', () => {
  expect(listPages([createBlock('a', 60), createBlock('b', 40), createBlock('c', 1)])).toEqual(['a b', 'c']);
});

test('a heading moves to the page of its content', () => {
  const heading = createBlock('heading', 10, { isKeptWithNext: true });
  expect(listPages([createBlock('a', 80), heading, createBlock('b', 20)])).toEqual(['a', 'heading b']);
});

test('a repeated header takes up room on each later page', () => {
  const repeatedHeader = createBlock('header', 30);
  const rows = ['a', 'b'].map((name) => createBlock(name, 40, { repeatedHeader }));
  expect(listPages(rows)).toEqual(['header a', 'header b']);
});

test('space is dropped at the top of a page', () => {
  expect(listPages([createBlock('a', 95), createSpace(10), createBlock('b', 2)])).toEqual(['a', 'b']);
});

test('page breaks never make an empty page', () => {
  const blocks = [PAGE_BREAK, createBlock('a', 1), PAGE_BREAK, PAGE_BREAK, createBlock('b', 1), PAGE_BREAK];
  expect(listPages(blocks)).toEqual(['a', 'b']);
});

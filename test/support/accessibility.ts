import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** One "rule: element" for each violation that axe finds. Previews are frames that allow no script. */
export async function listAccessibilityViolations(page: Page) {
  if (await page.evaluate('window.axe === undefined')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, resultTypes: ['violations'] })",
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The texts and controls that are cut off sideways, unless their container scrolls sideways. */
export function listClippedElements(page: Page) {
  return page.locator('[dir=auto], input, button, [role=radio], [role=switch]').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        for (
          let parent = element.parentElement;
          parent !== null && width > 0;
          parent = parent.parentElement
        ) {
          const { overflowX } = getComputedStyle(parent);
          if (overflowX === 'auto') return false;
          const bounds = parent.getBoundingClientRect();
          if (overflowX === 'hidden' && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
        }
        return false;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

/** The words and numbers that wrap in the middle, because their container is too narrow. */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.textContent!.matchAll(/[\p{L}\d,.]+/gu)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

/** Changes the font size in the browser's settings, where the default is 16. */
export async function setBrowserFontSize(page: Page, fontSize: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
}

import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** One "rule: element" for each violation that axe finds. */
export async function listAccessibilityViolations(page: Page) {
  if (await page.evaluate('window.axe === undefined')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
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

/** Changes the font size in the browser's settings, where the default is 16. */
export async function setBrowserFontSize(page: Page, fontSize: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
}

import type { Page } from '@playwright/test';

/** A fast one-finger stroke across the element. */
export async function swipeAcross(page: Page, selector: string) {
  await page.locator(selector).hover();
  const { x, y, height } = (await page.locator(selector).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < 6; index++) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 280 - index * 40, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

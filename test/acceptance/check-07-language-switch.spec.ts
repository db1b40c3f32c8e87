import { expect, openSection, test } from '../support/browser-test';

/** The side on which the rail and the text of the screen's title are drawn. */
async function getLayout(page) {
  const rail = await page.getByRole('navigation').boundingBox();
  const content = await page.getByRole('main').boundingBox();
  const titleX = await page.getByRole('heading', { level: 1 }).evaluate((heading) => {
    const range = document.createRange();
    range.selectNodeContents(heading);
    return range.getBoundingClientRect().x;
  });
  return {
    rail: rail.x < content.x ? 'left' : 'right',
    title: titleX < content.x + content.width / 2 ? 'left' : 'right',
  };
}

test('check 7: switching to Hebrew mirrors every section without a restart', async ({ page, signIn }) => {
  await signIn('owner', '/app/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await getLayout(page)).toEqual({ rail: 'left', title: 'left' });
  const startTime = await page.evaluate(() => performance.timeOrigin);

  await page.getByRole('radio', { name: 'עברית' }).click();

  await expect(page.getByRole('heading', { name: 'הגדרות' })).toBeVisible();
  expect(await getLayout(page)).toEqual({ rail: 'right', title: 'right' });
  const sectionNames = await page.getByRole('navigation').getByRole('button').allInnerTexts();
  expect(sectionNames).toContain('פרויקטים');
  for (const sectionName of sectionNames) {
    await openSection(page, sectionName);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^[א-ת]/);
    expect(await getLayout(page), sectionName).toEqual({ rail: 'right', title: 'right' });
  }
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(startTime);
});

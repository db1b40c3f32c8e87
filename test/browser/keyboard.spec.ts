import { listAccessibilityViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { getButton, getRadio } from '../support/editor';

test.beforeEach(async ({ page, signIn }) => {
  await signIn('owner', '/app/settings/team');
  await getButton(page, 'Invite').press('Enter');
  await expect(getButton(page, 'Close')).toBeFocused();
});

test('a dialog keeps the focus, and Escape returns it to the opening button', async ({ page }) => {
  await getButton(page, 'Send invitation').press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(getButton(page, 'Send invitation')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Invite')).toBeFocused();
  await expect(getButton(page, 'Invite')).toHaveCSS('outline-style', 'auto');
});

test('a form is completed with an arrow key and Enter', async ({ page }) => {
  await getRadio(page, /^Sales/).press('ArrowDown');
  await expect(getRadio(page, /^Production/)).toBeChecked();

  await page.getByLabel('Email').fill('saw@invited.test');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
});

test('Escape asks before discarding typed text, in a nested dialog that passes axe', async ({ page }) => {
  await page.getByLabel('Email').fill('saw@invited.test');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Discard')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(page.getByLabel('Email')).toBeFocused();
});

import type { Locator, Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** A dialog's button is rendered after any button of the same name that it covers. */
export function clickLastButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).last().click();
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

export async function runMenuAction(page: Page, name: string) {
  await getButton(page, /^More actions/).click();
  await getButton(page, name).click();
}

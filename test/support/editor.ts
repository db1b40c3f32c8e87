import type { Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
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

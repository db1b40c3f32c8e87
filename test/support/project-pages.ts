import { expect, type Page } from '@playwright/test';

export function getProjectRow(page: Page, name: string) {
  return page.getByTestId('project-row').filter({ hasText: name, visible: true });
}

/** Expands the editor's customer section, and returns its project name field. */
export async function openNameField(page: Page) {
  await page.getByRole('button', { name: /^Customer/ }).click();
  return page.getByLabel('Project name');
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByTestId('sync-banner')).toContainText('Offline');
}

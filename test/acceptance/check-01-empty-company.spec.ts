import { expect, openSection, test } from '../support/browser-test';
import { getProjectRow } from '../support/project-pages';

test('check 1: a new company shows the empty state, and a new project is added to the list', async ({
  page,
  signIn,
}) => {
  await signIn('owner');
  await expect(page.getByText('No projects yet — create your first')).toBeInViewport();

  await page.getByRole('button', { name: 'Create a project' }).click();
  await page.getByLabel('Project name').fill('Garden pergola');
  await page.getByLabel('Customer name').fill('Dana Cohen');
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByRole('heading', { name: 'Garden pergola' })).toBeVisible();

  await openSection(page, 'Projects');
  await expect(getProjectRow(page, 'Garden pergola')).toContainText('Dana Cohen');
  await expect(page.getByText('No projects yet')).toBeHidden();
});

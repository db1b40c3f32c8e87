import { projectRoutes } from '@pergola/api/routes/projects';

import { expect, test } from '../support/browser-test';
import { getProjectRow, goOffline, openNameField } from '../support/project-pages';
import { changeDesign, createTestProject, getProject, updateProject } from '../support/projects';

test('the list is searched by folded text and filtered by status', async ({ page, company, signIn }) => {
  const api = await company.signIn('owner');
  await createTestProject(api, { name: 'Balcony', customerName: 'אַבְרָהָם כֹּהֵן' });
  await createTestProject(api, { name: 'Garden' });
  await signIn('sales');

  await page.getByLabel(/^Search by/).fill('כהנ אברהם');
  await expect(page.getByTestId('project-row')).toHaveText([/Balcony/]);
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(page.getByText('No matching projects')).toBeVisible();
});

test('a draft is deleted after confirmation', async ({ page, company, signIn }) => {
  const api = await company.signIn('owner');
  await createTestProject(api);
  await signIn('sales');

  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('button', { name: 'Delete project' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect
    .poll(async () => (await api.call(projectRoutes.listProjects, { query: {} })).items)
    .toEqual([]);
});

test('a conflict shows both versions and their editor, and Overwrite keeps the other fields', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  await signIn('sales', `/app/projects/${id}`);
  const nameField = await openNameField(page);
  await goOffline(page);
  await nameField.fill('Local name');
  await updateProject(api, id, (project) => ({
    name: 'Remote name',
    ...changeDesign({ widthMm: 3500 })(project),
  }));
  await page.context().setOffline(false);

  await expect(page.getByTestId('conflict-field')).toHaveText([
    /Project name.*Local name.*Changed by you.*Remote name.*Changed by .Test owner/,
    /Width.*4000.*3500.*Changed by .Test owner/,
  ]);
  await page.getByRole('button', { name: 'Overwrite' }).click();
  await expect
    .poll(() => getProject(api, id))
    .toMatchObject({ name: 'Local name', designs: [{ widthMm: 3500 }] });
});

test('an open project that another member deletes is reported as not found', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  await signIn('sales', `/app/projects/${id}`);
  await expect(page.getByTestId('editor-total')).toBeVisible();
  await goOffline(page);
  await api.call(projectRoutes.deleteProject, { params: { id } });
  await page.context().setOffline(false);

  await expect(page.getByText('This project was not found')).toBeVisible();
});

test('an edit of a project that was deleted meanwhile can be saved as a new project', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  await signIn('sales', `/app/projects/${id}`);
  const nameField = await openNameField(page);
  await goOffline(page);
  await nameField.fill('Patio');
  await api.call(projectRoutes.deleteProject, { params: { id } });
  await page.context().setOffline(false);

  await page.getByRole('button', { name: /This project was deleted/ }).click();
  await page.getByRole('button', { name: 'Save as a new project' }).click();
  await expect(page.getByRole('heading', { name: 'Patio', level: 1 })).toBeVisible();
  await expect
    .poll(async () => (await api.call(projectRoutes.listProjects, { query: {} })).items)
    .toMatchObject([{ name: 'Patio' }]);
});

test('offline edits in two tabs reach the server in one write', async ({
  page,
  company,
  context,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const { id, name } = await createTestProject(api);
  await signIn('sales', `/app/projects/${id}`);
  const nameField = await openNameField(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await getProjectRow(otherTab, name).click();
  const otherNameField = await openNameField(otherTab);

  await Promise.all([goOffline(page), goOffline(otherTab)]);
  await nameField.fill('Patio');
  await otherTab.getByLabel('Site address').fill('Haifa');
  await expect(otherNameField).toHaveValue('Patio');
  await expect(page.getByLabel('Site address')).toHaveValue('Haifa');
  await context.setOffline(false);

  for (const tab of [page, otherTab]) await expect(tab.getByTestId('sync-banner')).toBeHidden();
  expect(await getProject(api, id)).toMatchObject({ name: 'Patio', siteAddress: 'Haifa', version: 2 });
});

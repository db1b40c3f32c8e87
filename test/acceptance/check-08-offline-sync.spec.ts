import { expect, test } from '../support/browser-test';
import { goOffline, openNameField } from '../support/project-pages';
import { createTestProject, getProject } from '../support/projects';

test('check 8: a name that is edited offline shows 1 pending, and reaches the server on reconnection', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const project = await createTestProject(api, { name: 'Garden' });
  await signIn('sales', `/app/projects/${project.id}`);
  const nameField = await openNameField(page);

  await goOffline(page);
  await nameField.selectText();
  await nameField.pressSequentially('Patio');
  await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');

  await page.context().setOffline(false);
  await expect(page.getByTestId('sync-banner')).toBeHidden();
  expect((await getProject(api, project.id)).name).toBe('Patio');
});

import { expect, test } from '../support/browser-test';
import { createTestProject } from '../support/projects';

test('check 9: with the camera denied, AR shows an explanation and a Settings button', async ({
  page,
  company,
  signIn,
}) => {
  const project = await createTestProject(await company.signIn('sales'));
  await signIn('sales', `/app/projects/${project.id}/ar?yard=denied-camera`);

  await expect(page.getByText('Allow camera access in Settings')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

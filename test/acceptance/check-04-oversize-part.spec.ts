import { expect, test } from '../support/browser-test';
import { getButton, getField } from '../support/editor';
import { createTestProject } from '../support/projects';

test('check 4: a 6500 mm part on 6000 mm stock shows the error and blocks quoting', async ({
  page,
  company,
  signIn,
}) => {
  const project = await createTestProject(await company.signIn('sales'));
  await signIn('sales', `/app/projects/${project.id}`);

  await getField(page, 'Width').fill('6500');

  await expect(page.getByTestId('problem-bar')).toContainText('Part exceeds stock bar');
  await getButton(page, 'Quote').click();
  await expect(getButton(page, 'Generate')).toBeDisabled();
});

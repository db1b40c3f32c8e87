import { expect, test } from '../support/browser-test';
import { getButton, getField } from '../support/editor';
import { createTestProject } from '../support/projects';

test('check 5: a width of 500 shows an error and disables Generate', async ({ page, company, signIn }) => {
  const project = await createTestProject(await company.signIn('sales'));
  await signIn('sales', `/app/projects/${project.id}`);

  await getField(page, 'Width').fill('500');

  await expect(getField(page, 'Width')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Enter 1000 to 12000 mm')).toBeVisible();
  await getButton(page, 'Quote').click();
  await expect(getButton(page, 'Generate')).toBeDisabled();
});

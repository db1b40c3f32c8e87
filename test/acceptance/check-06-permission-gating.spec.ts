import { randomUUID } from 'node:crypto';

import { quoteRoutes } from '@pergola/api/routes/quotes';
import { PERMISSIONS } from '@pergola/domain/permissions';

import { assignCustomRole } from '../support/accounts';
import { expect, test } from '../support/browser-test';
import { createTestProject } from '../support/projects';

test('check 6: without quotes.create there is no Quote button, and the server refuses a quote', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  const quoteButton = page.getByRole('button', { name: 'Quote', exact: true });
  await signIn('sales', `/app/projects/${project.id}`);
  await expect(quoteButton).toBeVisible();

  await assignCustomRole(
    company,
    PERMISSIONS.filter((permission) => permission !== 'quotes.create'),
  );
  await page.reload();

  // One assertion covers both, so that an editor that is still loading cannot pass it.
  await expect(page.getByTestId('editor-total').or(quoteButton)).toHaveText([/₪/]);
  const write = api.call(quoteRoutes.saveQuoteDraft, { body: { id: randomUUID(), projectId: project.id } });
  await expect(write).rejects.toMatchObject({ status: 403, code: 'not-permitted' });
});

import { snapshotRoutes } from '@pergola/api/routes/snapshots';

import { expect, test } from '../support/browser-test';
import { createTestProject } from '../support/projects';
import { createSentQuote } from '../support/quotes';
import { addTestPhoto } from '../support/scene';

test("a member without design.view sees the quote's picture in its document", async ({
  page,
  company,
  signIn,
}) => {
  const owner = await company.signIn('owner');
  const params = await addTestPhoto(owner, (await createTestProject(owner)).id);
  const { bytes } = await owner.call(snapshotRoutes.getSnapshotImage, { params, query: {} });
  const quote = await createSentQuote(owner, params.projectId, { snapshotId: params.snapshotId });

  await signIn('bookkeeper', `/app/quotes/${quote.id}/document`);

  await expect(page.frameLocator('iframe').locator('img[src^="data:image/jpeg"]')).toHaveAttribute(
    'src',
    `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
  );
});

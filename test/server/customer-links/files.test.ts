import { getBounds, NodeIO } from '@gltf-transform/core';
import { companyRoutes } from '@pergola/api/routes/company';
import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import sharp from 'sharp';
import { expect } from 'vitest';

import { getLinkParams } from '../../support/customer-links';
import { changeDesign, createTestProject, updateProject } from '../../support/projects';
import { createSentQuote } from '../../support/quotes';
import { addTestPhoto, createPhoto } from '../../support/scene';
import { test } from './link-test';

test('the AR model has the quoted size in metres after the project changes', async ({
  api,
  customer,
  quote,
}) => {
  await updateProject(api, quote.projectId, changeDesign({ widthMm: 5000 }));
  const params = { ...getLinkParams(quote), designIndex: 0, fileName: 'pergola.glb' };
  const { bytes } = await customer.call(customerLinkRoutes.getCustomerModel, { params });
  const { min, max } = getBounds((await new NodeIO().readBinary(bytes)).getRoot().listScenes()[0]);
  expect(max[0] - min[0]).toBeCloseTo(4, 3);
});

test('a design that the quote lacks is not found', async ({ customer, quote }) => {
  const params = { ...getLinkParams(quote), designIndex: 1 };
  await expect(customer.call(customerLinkRoutes.getCustomerScene, { params })).rejects.toThrow('not-found');
});

test("the logo is the one in the quote's copy, reduced to the header's size", async ({ api, customer }) => {
  await api.call(companyRoutes.uploadLogo, { file: await createPhoto(600, 300) });
  const quote = await createSentQuote(api, (await createTestProject(api)).id);
  await api.call(companyRoutes.uploadLogo, { file: await createPhoto(300, 300) });
  const { bytes } = await customer.call(customerLinkRoutes.getCustomerLogo, { params: getLinkParams(quote) });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 176, height: 88 });
});

test('the photo is the snapshot that the rep chose', async ({ api, customer }) => {
  const project = await createTestProject(api);
  const { snapshotId } = await addTestPhoto(api, project.id, { file: await createPhoto(500, 200) });
  const quote = await createSentQuote(api, project.id, { snapshotId });
  const { bytes } = await customer.call(customerLinkRoutes.getCustomerPhoto, {
    params: getLinkParams(quote),
  });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 500, height: 200 });
});

test('an address gets 60 pages a minute', async ({ server }) => {
  const responses = await Promise.all(Array.from({ length: 61 }, () => fetch(`${server.url}/q/unknown`)));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

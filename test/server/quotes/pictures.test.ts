import { randomUUID } from 'node:crypto';

import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect } from 'vitest';

import { changeDesign, createTestProject, updateProject } from '../../support/projects';
import { createNumberedQuote, createSentQuote } from '../../support/quotes';
import { addTestCapture, addTestPhoto } from '../../support/scene';
import { test as serverTest } from '../../support/server-test';

const test = serverTest.extend({
  api: async ({ company }, provide) => provide(await company.signIn('sales')),
  project: async ({ api }, provide) => provide(await createTestProject(api)),
});

async function expectNoPicture(api, { id, copy }) {
  expect(copy.content.snapshotId).toBeNull();
  await expect(api.call(quoteRoutes.getQuotePicture, { params: { id } })).rejects.toThrow('not-found');
}

test('a quote leaves out a capture of an earlier design', async ({ api, project }) => {
  const snapshotId = await addTestCapture(api, project);
  await updateProject(api, project.id, changeDesign({ widthMm: 5000 }));
  await expectNoPicture(api, await createNumberedQuote(api, project.id, { snapshotId }));
});

test('a quote leaves out an offline capture that was uploaded after the change', async ({ api, project }) => {
  await updateProject(api, project.id, changeDesign({ widthMm: 5000 }));
  const snapshotId = await addTestCapture(api, project);
  await expectNoPicture(api, await createNumberedQuote(api, project.id, { snapshotId }));
});

test("a changed design does not inherit the last quote's picture", async ({ api, project }) => {
  await createSentQuote(api, project.id, { snapshotId: await addTestCapture(api, project) });
  await updateProject(api, project.id, changeDesign({ widthMm: 5000 }));
  await expectNoPicture(api, await createNumberedQuote(api, project.id));
});

test('a capture of the second pergola is not printed as the first', async ({ api, project }) => {
  const snapshotId = await addTestCapture(api, project);
  const [design] = project.designs;
  await updateProject(api, project.id, { designs: [{ ...design, id: randomUUID(), widthMm: 5000 }, design] });
  await expectNoPicture(api, await createNumberedQuote(api, project.id, { snapshotId }));
});

test('a renamed pergola keeps its capture', async ({ api, project }) => {
  const snapshotId = await addTestCapture(api, project);
  await updateProject(api, project.id, changeDesign({ name: 'Patio' }));
  expect(await createNumberedQuote(api, project.id, { snapshotId })).toMatchObject({ snapshotId });
});

test('a changed design keeps a site photo', async ({ api, project }) => {
  const { snapshotId } = await addTestPhoto(api, project.id);
  await updateProject(api, project.id, changeDesign({ widthMm: 5000 }));
  expect(await createNumberedQuote(api, project.id, { snapshotId })).toMatchObject({ snapshotId });
});

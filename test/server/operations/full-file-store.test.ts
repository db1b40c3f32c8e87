import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { expect, vi } from 'vitest';

import { createTestProject, updateProject } from '../../support/projects';
import { addTestPhoto, listSnapshots } from '../../support/scene';
import { createSignedInClient, createTestCompany } from '../../support/test-company';
import { test, WAIT_OPTIONS } from './deployment-test';

test('an upload that the file store has no room for is refused, leaves nothing, and can be resent', async ({
  deployment,
}) => {
  const [fullServer, otherServer] = await Promise.all([
    deployment.startProcess({}, { isDiskFull: true }),
    deployment.startProcess(),
  ]);
  const company = await createTestCompany(fullServer);
  const api = await company.signIn('owner');
  const project = await createTestProject(api);
  const snapshotId = randomUUID();

  await expect(addTestPhoto(api, project.id, { snapshotId })).rejects.toMatchObject({
    code: 'storage-unavailable',
  });

  // The image and its thumbnail are written in parallel, and the first failure is answered at once.
  await vi.waitFor(async () => {
    const entries = await readdir(deployment.fileDirectory, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  }, WAIT_OPTIONS);
  expect(await listSnapshots(api, project.id)).toEqual([]);
  expect(await updateProject(api, project.id, { name: 'Still editable' })).toMatchObject({
    name: 'Still editable',
  });

  await addTestPhoto(await createSignedInClient(otherServer.url, company.getEmail('owner')), project.id, {
    snapshotId,
  });
  expect(await listSnapshots(api, project.id)).toHaveLength(1);
});

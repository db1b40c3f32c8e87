import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { operationsRoutes } from '@pergola/api/routes/operations';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { createS3FileStore } from '@pergola/server/files/s3-file-store';
import { unzipSync } from 'fflate';
import { beforeAll, expect, onTestFinished } from 'vitest';

import { startServerWithOwner, test } from '../server/operations/deployment-test';
import { createTestProject } from '../support/projects';
import { createNumberedQuote, createPdfBytes } from '../support/quotes';
import { addTestPhoto, listSnapshots } from '../support/scene';
import { startTcpProxy } from '../support/tcp-proxy';
import { createSignedInClient } from '../support/test-company';
import { startSeaweedFs } from './seaweedfs';

let seaweedFs;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  return seaweedFs.stop;
}, 120_000);

function getS3Variables(endpoint = seaweedFs.settings.endpoint) {
  const { bucket, accessKeyId, secretAccessKey } = seaweedFs.settings;
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
}

async function uploadQuotePdf(api, pdfBytes) {
  const params = { id: (await createNumberedQuote(api, (await createTestProject(api)).id)).id };
  await api.call(quoteRoutes.uploadQuotePdf, { params, file: pdfBytes });
  return params;
}

test('a PDF that is uploaded to one server is served by another, through the bucket', async ({
  deployment,
}) => {
  const [{ company, api }, otherServer] = await Promise.all([
    startServerWithOwner(deployment, getS3Variables()),
    deployment.startProcess(getS3Variables()),
  ]);
  const otherApi = await createSignedInClient(otherServer.url, company.getEmail('owner'));
  const pdfBytes = createPdfBytes('shared');

  const params = await uploadQuotePdf(api, pdfBytes);

  expect((await otherApi.call(quoteRoutes.getQuotePdf, { params })).bytes).toEqual(pdfBytes);
  expect(existsSync(deployment.fileDirectory)).toBe(false);
});

test("a company's archive holds its files from the bucket", async ({ deployment }) => {
  const { api } = await startServerWithOwner(deployment, getS3Variables());
  const pdfBytes = createPdfBytes('archived');
  await uploadQuotePdf(api, pdfBytes);

  const { bytes } = await api.call(operationsRoutes.exportCompanyData);

  const files = unzipSync(bytes, { filter: ({ name }) => name.startsWith('files/') });
  expect(Object.values(files)).toEqual([pdfBytes]);
});

test('an upload is refused while S3 is unreachable, and can be resent afterwards', async ({ deployment }) => {
  const proxy = await startTcpProxy('127.0.0.1', seaweedFs.port);
  onTestFinished(proxy.close);
  const { api } = await startServerWithOwner(deployment, getS3Variables(`http://${proxy.host}`));
  const project = await createTestProject(api);
  const snapshotId = randomUUID();

  proxy.disconnect();
  await expect(addTestPhoto(api, project.id, { snapshotId })).rejects.toMatchObject({
    code: 'storage-unavailable',
  });
  expect(await listSnapshots(api, project.id)).toEqual([]);

  proxy.reconnect();
  await addTestPhoto(api, project.id, { snapshotId });
  expect(await listSnapshots(api, project.id)).toHaveLength(1);
});

test('a removed file reads as null', async () => {
  const fileStore = createS3FileStore(seaweedFs.settings);
  await fileStore.write('company-b/logo.png', Buffer.from('logo'));
  await fileStore.remove('company-b/logo.png');
  expect(await fileStore.read('company-b/logo.png')).toBeNull();
});

test("a listing holds one company's files only", async () => {
  const fileStore = createS3FileStore(seaweedFs.settings);
  await fileStore.write('company-c/snapshots/1.jpg', Buffer.from('1'));
  await fileStore.write('company-c2/snapshots/2.jpg', Buffer.from('2'));
  expect(await fileStore.listPaths('company-c')).toEqual(['company-c/snapshots/1.jpg']);
});

test('a refused write is reported as unavailable storage', async () => {
  const fileStore = createS3FileStore({ ...seaweedFs.settings, secretAccessKey: 'wrong' });
  await expect(fileStore.write('company-d/a.pdf', Buffer.from('a'))).rejects.toMatchObject({
    code: 'storage-unavailable',
  });
});

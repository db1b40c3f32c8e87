import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { createDirectoryFileStore } from '@pergola/server/files/directory-file-store';
import { expect, vi } from 'vitest';

import { createDatabase, getDatabaseUrl } from '../../../dev/server/databases';
import { countBlockedQueries } from '../../support/count-blocked-queries';
import { createTestProject } from '../../support/projects';
import { createDraft, createNumberedQuote, createPdfBytes } from '../../support/quotes';
import { createSignedInClient, TEST_PASSWORD } from '../../support/test-company';
import { interruptWrite, startServerWithOwner, test, WAIT_OPTIONS } from './deployment-test';

test('two servers that start together on an empty database both become ready', async ({ deployment }) => {
  // The run's teardown drops every database with the template's prefix.
  const databaseName = `${process.env.PERGOLA_TEMPLATE_DATABASE}_empty`;
  await createDatabase(databaseName);
  const variables = { DATABASE_URL: getDatabaseUrl(databaseName) };

  const servers = await Promise.all([deployment.startProcess(variables), deployment.startProcess(variables)]);

  for (const { url } of servers) expect((await fetch(`${url}/ready`)).status).toBe(200);
});

test('two servers that number the same twenty drafts at once issue 41 to 60, once each', async ({
  deployment,
}) => {
  const [{ company, api }, secondServer] = await Promise.all([
    startServerWithOwner(deployment),
    deployment.startProcess(),
  ]);
  const secondApi = await createSignedInClient(secondServer.url, company.getEmail('sales'));
  const drafts = await Promise.all(
    Array.from({ length: 20 }, async () => createDraft(api, (await createTestProject(api)).id)),
  );
  const numberDrafts = (client) =>
    Promise.all(
      drafts.map(
        async ({ id }) => (await client.call(quoteRoutes.numberQuote, { body: { quoteId: id } })).number,
      ),
    );

  const [firstNumbers, secondNumbers] = await Promise.all([numberDrafts(api), numberDrafts(secondApi)]);

  expect(secondNumbers).toEqual(firstNumbers);
  expect(firstNumbers.sort()).toEqual(Array.from({ length: 20 }, (_, index) => 41 + index));
});

test('SIGTERM lets a write in progress finish before the server exits', async ({ deployment }) => {
  const { server, api } = await startServerWithOwner(deployment);
  let pendingExitCode;

  const result = await interruptWrite(
    deployment,
    () => createTestProject(api),
    async () => {
      pendingExitCode = server.kill('SIGTERM');
      await vi.waitFor(() => expect(server.getOutput()).toContain('shutting down'), WAIT_OPTIONS);
    },
  );

  expect(result.status).toBe('fulfilled');
  expect(await pendingExitCode).toBe(0);
});

test('the log holds no token, password or customer detail', async ({ deployment }) => {
  const { server, company, api } = await startServerWithOwner(deployment);
  await createTestProject(api, { customerName: 'Zebulun' });
  await api.call(projectRoutes.listProjects, { query: { search: 'Zebulun' } });
  await fetch(`${server.url}/invitations/secret-link-token`);
  await server.kill('SIGTERM');

  expect(server.getOutput()).toContain('"url":"/invitations/:token"');
  for (const secret of ['Zebulun', 'secret-link-token', 'eyJ', TEST_PASSWORD, company.getEmail('owner')]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

test('the server refuses to start without a token secret', async ({ deployment }) => {
  await expect(deployment.startProcess({ TOKEN_SECRET: '' })).rejects.toThrow('TOKEN_SECRET is required');
});

test('two servers that render and receive a PDF at once keep one file, and both serve it', async ({
  deployment,
}) => {
  const [{ company, api }, secondServer] = await Promise.all([
    startServerWithOwner(deployment),
    deployment.startProcess(),
  ]);
  const clients = [api, await createSignedInClient(secondServer.url, company.getEmail('sales'))];
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  const params = { id };

  // The row lock holds all four writers after each has stored its own file.
  const { downloads, uploads } = await deployment.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('quotes').select('id').where('id', '=', id).forUpdate().execute();
    const requests = {
      downloads: clients.map((client) => client.call(quoteRoutes.getQuotePdf, { params })),
      uploads: clients.map((client, index) =>
        client.call(quoteRoutes.uploadQuotePdf, { params, file: createPdfBytes(`Device ${index}`) }),
      ),
    };
    await expect.poll(() => countBlockedQueries(deployment.database), WAIT_OPTIONS).toBe(4);
    return requests;
  });
  const pdfs = await Promise.all(downloads);
  await Promise.all(uploads);

  const fileStore = createDirectoryFileStore(deployment.fileDirectory);
  const paths = await fileStore.listPaths(company.companyId);
  expect(paths).toHaveLength(1);
  for (const { bytes } of pdfs) expect(Buffer.compare(bytes, await fileStore.read(paths[0]))).toBe(0);
});

import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';

import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect, onTestFinished } from 'vitest';

import { startServerWithOwner, test } from '../server/operations/deployment-test';
import { createTestProject, getProject } from '../support/projects';
import { createNumberedQuote, createPdfBytes } from '../support/quotes';
import { createSignedInClient } from '../support/test-company';
import { startTemporaryCluster } from './temporary-cluster';

test('the documented backup restores projects, PDFs and the quote counter on a new cluster', async ({
  deployment,
}) => {
  const { company, api } = await startServerWithOwner(deployment);
  const project = await createTestProject(api);
  const params = { id: (await createNumberedQuote(api, project.id)).id };
  const pdfBytes = createPdfBytes('original');
  await api.call(quoteRoutes.uploadQuotePdf, { params, file: pdfBytes });

  const login = new URL(deployment.databaseUrl).username;
  const cluster = await startTemporaryCluster(login);
  onTestFinished(cluster.stop);
  const variables = {
    DATABASE_URL: cluster.databaseUrl,
    FILE_DIRECTORY: `${deployment.fileDirectory}-restored`,
  };
  const dump = execFileSync('pg_dump', ['--format=custom', deployment.databaseUrl]);
  await cp(deployment.fileDirectory, variables.FILE_DIRECTORY, { recursive: true });
  execFileSync('psql', [
    variables.DATABASE_URL,
    `--command=create role pergola_request_${login} nologin`,
    `--command=grant pergola_request_${login} to ${login}`,
  ]);
  execFileSync('pg_restore', ['--single-transaction', '--dbname', variables.DATABASE_URL], { input: dump });

  const restoredServer = await deployment.startProcess(variables);
  const restoredApi = await createSignedInClient(restoredServer.url, company.getEmail('owner'));
  expect(await getProject(restoredApi, project.id)).toEqual(await getProject(api, project.id));
  expect((await restoredApi.call(quoteRoutes.getQuotePdf, { params })).bytes).toEqual(pdfBytes);
  expect((await createNumberedQuote(restoredApi, (await createTestProject(restoredApi)).id)).number).toBe(42);
});

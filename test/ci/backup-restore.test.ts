import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';

import { quoteRoutes } from '@pergola/api/routes/quotes';
import { expect } from 'vitest';

import { createDatabase, getDatabaseUrl } from '../../dev/server/databases';
import { startServerWithOwner, test } from '../server/operations/deployment-test';
import { createTestProject, getProject } from '../support/projects';
import { createNumberedQuote, createPdfBytes } from '../support/quotes';
import { createSignedInClient } from '../support/test-company';

test('the documented backup restores projects, PDFs and the quote counter', async ({ deployment }) => {
  const { company, api } = await startServerWithOwner(deployment);
  const project = await createTestProject(api);
  const params = { id: (await createNumberedQuote(api, project.id)).id };
  const pdfBytes = createPdfBytes('original');
  await api.call(quoteRoutes.uploadQuotePdf, { params, file: pdfBytes });

  const databaseName = `${process.env.PERGOLA_TEMPLATE_DATABASE}_restored`;
  const variables = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    FILE_DIRECTORY: `${deployment.fileDirectory}-restored`,
  };
  const dump = execFileSync('pg_dump', ['--format=custom', deployment.databaseUrl]);
  await cp(deployment.fileDirectory, variables.FILE_DIRECTORY, { recursive: true });
  await createDatabase(databaseName);
  execFileSync('pg_restore', ['--single-transaction', '--dbname', variables.DATABASE_URL], { input: dump });

  const restoredServer = await deployment.startProcess(variables);
  const restoredApi = await createSignedInClient(restoredServer.url, company.getEmail('owner'));
  expect(await getProject(restoredApi, project.id)).toEqual(await getProject(api, project.id));
  expect((await restoredApi.call(quoteRoutes.getQuotePdf, { params })).bytes).toEqual(pdfBytes);
  expect((await createNumberedQuote(restoredApi, (await createTestProject(restoredApi)).id)).number).toBe(42);
});

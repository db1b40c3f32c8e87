import { calculationRoutes } from '@pergola/api/routes/calculations';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { applyImport, previewImport, updateItem } from '../../support/catalog';
import { createTestProject } from '../../support/projects';
import { test } from '../../support/server-test';

const COST = '7351.97';
const CSV_QUERY = { format: 'csv', language: 'en' };

function serializeResponse(response) {
  return response.bytes ? new TextDecoder().decode(response.bytes) : JSON.stringify(response);
}

test('no response or export gives a sales rep a cost', async ({ company }) => {
  await updateItem(await company.signIn('owner'), 'BM-120', { unitCost: COST });
  const api = await company.signIn('sales');
  const params = { id: (await createTestProject(api)).id };
  const responses = await Promise.all([
    api.call(catalogRoutes.listItems),
    api.call(catalogRoutes.listSeries),
    api.call(catalogRoutes.getCatalog),
    api.call(catalogRoutes.getPriceList),
    api.call(catalogRoutes.exportPriceList, { query: CSV_QUERY }),
    api.call(calculationRoutes.calculateDesign, { body: { design: {} } }),
    api.call(calculationRoutes.exportBoq, { params, query: CSV_QUERY }),
    api.call(calculationRoutes.exportCutList, { params, query: CSV_QUERY }),
    api.call(projectRoutes.getProject, { params }),
  ]);
  const text = responses.map(serializeResponse).join();
  expect(text).not.toContain(COST);
  expect(text).not.toMatch(/cost/i);
});

test("the owner's export has the cost", async ({ company }) => {
  const api = await company.signIn('owner');
  await updateItem(api, 'BM-120', { unitCost: COST });
  expect(serializeResponse(await api.call(catalogRoutes.exportPriceList, { query: CSV_QUERY }))).toContain(
    COST,
  );
});

test('a sales rep is refused the routes that answer with costs', async ({ company }) => {
  const api = await company.signIn('sales');
  await expect(api.call(catalogRoutes.listItemCosts)).rejects.toThrow('not-permitted');
  await expect(previewImport(api, 'code,price\nBM-120,1')).rejects.toThrow('not-permitted');
});

test('a cost is stored in item_costs and no other table', async ({ server, company }) => {
  const api = await company.signIn('owner');
  await updateItem(api, 'BM-120', { unitCost: COST });
  await applyImport(api, await previewImport(api, `code,cost\nSL-70,${COST}`));
  await createTestProject(api);

  const { database } = server.services;
  const tablesWithCost = [];
  for (const { name, schema } of await database.introspection.getTables()) {
    if (schema !== 'public') continue;
    const query = sql`select from ${sql.table(name)} entry where strpos(entry::text, ${COST}) > 0`;
    if ((await query.execute(database)).rows.length > 0) tablesWithCost.push(name);
  }
  expect(tablesWithCost).toEqual(['item_costs']);
});

test('a member without boq.view receives the catalog without prices or rates', async ({ company }) => {
  const api = await company.signIn('bookkeeper');
  const text = JSON.stringify([
    await api.call(catalogRoutes.getCatalog),
    await api.call(catalogRoutes.listSeries),
  ]);
  expect(text).toContain('BM-120');
  expect(text).not.toMatch(/unitPrice|ratePerM2/);
});

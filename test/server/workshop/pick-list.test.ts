import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import { expect } from 'vitest';

import { addFreeLine, createTestProject, updateProject } from '../../support/projects';
import { createOrder } from '../../support/quotes';
import { readPdf } from '../../support/read-pdf';
import { test } from '../../support/server-test';
import { planBatch, releaseProject } from '../../support/workshop';

/** Its quote has a crane, a ceiling fan and a heater. */
async function createWorkOrderWithAddedLines(owner: ApiClient) {
  const { id } = await createTestProject(owner);
  const { items } = await owner.call(catalogRoutes.listItems);
  const crane = { id: randomUUID(), itemId: items.find(({ code }) => code === 'SV-CRANE')!.id, qty: '1' };
  await updateProject(owner, id, ({ adjustments }) => ({
    adjustments: { ...adjustments, services: [crane] },
  }));
  await updateProject(owner, id, addFreeLine({ name: 'Ceiling fan', qty: '2', unitPrice: '851.37' }));
  await updateProject(owner, id, addFreeLine({ name: 'Heater', qty: '3' }));
  await createOrder(owner, id);
  return releaseProject(owner, id);
}

test("the pick list has the quote's services and free lines, without prices", async ({ company }) => {
  const owner = await company.signIn('owner');
  const { id, content } = await createWorkOrderWithAddedLines(owner);

  const { bytes } = await owner.call(workshopRoutes.getWorkOrderPdf, {
    params: { id },
    query: { document: 'list', language: 'en' },
  });

  const text = (await readPdf(bytes)).map((page) => page.text).join('\n');
  expect(text).toMatch(/pick list[^]*Crane[^]*Ceiling fan\s+2[^]*Heater\s+3/);
  expect(JSON.stringify(content)).not.toMatch(/unitPrice|lineTotal|851\.37/);
});

test('the purchase list has no service', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { id } = await planBatch(owner, [await createWorkOrderWithAddedLines(owner)]);

  const { items } = await owner.call(workshopRoutes.listBatchPurchases, { params: { id } });

  expect(items.map(({ code }) => code)).not.toContain('SV-CRANE');
});

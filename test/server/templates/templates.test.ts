import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { templateRoutes } from '@pergola/api/routes/templates';
import { completeDesign } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { expect } from 'vitest';

import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

const design = completeDesign({ widthMm: 4200 }, createStarterPriceList(randomUUID));

function saveTemplate(api: ApiClient, name: string, templateId: string = randomUUID()) {
  return api.call(templateRoutes.saveTemplate, { params: { templateId }, body: { name, design } });
}

async function listTemplates(api: ApiClient) {
  return (await api.call(templateRoutes.listTemplates)).items;
}

test('a saved template is listed for the whole team', async ({ company }) => {
  const { id } = await saveTemplate(await company.signIn('sales'), 'מרפסת');

  expect(await listTemplates(await company.signIn('owner'))).toEqual([{ id, name: 'מרפסת', design }]);
});

test('saving to an existing id leaves the stored template unchanged', async ({ company }) => {
  const api = await company.signIn('sales');
  const template = await saveTemplate(api, 'Balcony');

  await saveTemplate(api, 'Renamed', template.id);

  expect(await listTemplates(api)).toEqual([template]);
});

test('a second template with the same name is refused', async ({ company }) => {
  const api = await company.signIn('sales');
  await saveTemplate(api, 'Balcony');

  await expect(saveTemplate(api, ' Balcony ')).rejects.toMatchObject({ code: 'template-name-taken' });
});

test('the 51st template is refused', async ({ company }) => {
  const api = await company.signIn('sales');
  await Promise.all(Array.from({ length: 50 }, (_, index) => saveTemplate(api, `Template ${index}`)));

  await expect(saveTemplate(api, 'Balcony')).rejects.toMatchObject({ code: 'too-many-templates' });
});

test('a deleted template is no longer listed', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id } = await saveTemplate(api, 'Balcony');

  await api.call(templateRoutes.deleteTemplate, { params: { templateId: id } });

  expect(await listTemplates(api)).toEqual([]);
});

test('another company can neither list nor delete a template', async ({ server, company }) => {
  const { id } = await saveTemplate(await company.signIn('sales'), 'Balcony');
  const otherApi = await (await createTestCompany(server)).signIn('owner');

  expect(await listTemplates(otherApi)).toEqual([]);
  await expect(
    otherApi.call(templateRoutes.deleteTemplate, { params: { templateId: id } }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

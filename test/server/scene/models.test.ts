import { modelRoutes } from '@pergola/api/routes/models';
import { projectRoutes } from '@pergola/api/routes/projects';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { test } from '../../support/server-test';

async function createLinks(company, design = {}) {
  const api = await company.signIn('owner');
  const project = await createTestProject(api, { design });
  const params = { projectId: project.id, designId: project.designs[0].id };
  return { api, project, ...(await api.call(modelRoutes.getModelLinks, { params })) };
}

test.for([
  ['glbUrl', 'model/gltf-binary', 'glTF'],
  ['usdzUrl', 'model/vnd.usdz+zip', 'PK'],
])('%s serves %s with no sign-in', async ([key, contentType, signature], { company }) => {
  const response = await fetch((await createLinks(company))[key]);
  expect(response.headers.get('content-type')).toBe(contentType);
  expect((await response.text()).slice(0, signature.length)).toBe(signature);
});

test('an address stops working when it expires', async ({ server, company }) => {
  const { glbUrl, expiresAt } = await createLinks(company);
  server.setTime(new Date(Date.parse(expiresAt) + 5000));
  expect((await fetch(glbUrl)).status).toBe(410);
});

test('an address stops working when its project is deleted', async ({ company }) => {
  const { api, project, glbUrl } = await createLinks(company);
  await api.call(projectRoutes.deleteProject, { params: { id: project.id } });
  expect((await fetch(glbUrl)).status).toBe(404);
});

test('an address with an altered token is refused', async ({ company }) => {
  const { glbUrl } = await createLinks(company);
  expect((await fetch(glbUrl.replace('/pergola.glb', 'AA/pergola.glb'))).status).toBe(410);
});

test('a design that cannot be built gets no address', async ({ company }) => {
  await expect(createLinks(company, { widthMm: 500 })).rejects.toMatchObject({ code: 'nothing-to-show' });
});

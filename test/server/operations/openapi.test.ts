import { ROUTE_TABLE } from '@pergola/api/routes/table';
import { expect } from 'vitest';

import { test } from '../../support/server-test';

test('operation ids are unique', () => {
  const names = ROUTE_TABLE.map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
});

test('an open route is marked as needing no token', async ({ server }) => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(document.paths['/auth/sign-in'].post.security).toEqual([]);
  expect(document.paths['/account'].get.security).toEqual([{ bearerAuth: [] }]);
});

test('a request body is described from its joi schema', async ({ server }) => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  const { schema } = document.paths['/auth/sign-in'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'password']);
});

test("a route's rate limit is stated", async ({ server }) => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(document.paths['/company/export'].get['x-max-requests-per-minute']).toBe(20);
});

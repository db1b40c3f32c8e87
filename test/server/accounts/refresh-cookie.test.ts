import { authRoutes } from '@pergola/api/routes/auth';
import { expect } from 'vitest';

import { test } from '../../support/server-test';
import { TEST_PASSWORD, type TestCompany } from '../../support/test-company';
import type { TestServer } from '../../support/test-server';

/** `cookies` are Set-Cookie values from earlier responses. */
function postJson(server: TestServer, path: string, body: object, cookies: string[] = []) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Cookie: cookies.map((cookie) => cookie.split(';')[0]).join('; '),
    },
    body: JSON.stringify(body),
  });
}

async function signIn(server: TestServer, company: TestCompany) {
  const body = { email: company.getEmail('sales'), password: TEST_PASSWORD, useCookie: true };
  const response = await postJson(server, authRoutes.signIn.path, body);
  const cookies = response.headers.getSetCookie();
  return {
    accessToken: (await response.json()).accessToken,
    refreshCookie: cookies.find((cookie) => cookie.includes('HttpOnly')) ?? '',
    secretCookie: cookies.find((cookie) => !cookie.includes('HttpOnly')) ?? '',
  };
}

function refreshTokens(server: TestServer, cookies: string[]) {
  return postJson(server, authRoutes.refreshTokens.path, { useCookie: true }, cookies);
}

test('a browser that keeps its cookies can refresh repeatedly', async ({ server, company }) => {
  const { refreshCookie, secretCookie } = await signIn(server, company);
  const { headers } = await refreshTokens(server, [refreshCookie, secretCookie]);
  const response = await refreshTokens(server, [...headers.getSetCookie(), secretCookie]);
  expect(await response.json()).toEqual({ accessToken: expect.any(String) });
});

test('the HttpOnly cookie alone is refused', async ({ server, company }) => {
  const { refreshCookie } = await signIn(server, company);
  expect((await refreshTokens(server, [refreshCookie])).status).toBe(401);
});

test('sending the HttpOnly cookie alone ends the sign-in', async ({ server, company }) => {
  const { accessToken, refreshCookie } = await signIn(server, company);
  await refreshTokens(server, [refreshCookie]);
  const headers = { Authorization: `Bearer ${accessToken}` };
  expect((await fetch(server.url + authRoutes.getAccount.path, { headers })).status).toBe(401);
});

test("the HttpOnly cookie's value is refused in the body", async ({ server, company }) => {
  const { refreshCookie } = await signIn(server, company);
  const [, refreshToken] = refreshCookie.split(/[=;]/);
  expect((await postJson(server, authRoutes.refreshTokens.path, { refreshToken })).status).toBe(401);
});

test("the HttpOnly cookie is refused with another sign-in's secret", async ({ server, company }) => {
  const { refreshCookie } = await signIn(server, company);
  const { secretCookie } = await signIn(server, company);
  expect((await refreshTokens(server, [refreshCookie, secretCookie])).status).toBe(401);
});

test('a refresh response that arrives after a sign-out does not undo it', async ({ server, company }) => {
  const { refreshCookie, secretCookie } = await signIn(server, company);
  const lateResponse = await refreshTokens(server, [refreshCookie, secretCookie]);
  expect((await refreshTokens(server, lateResponse.headers.getSetCookie())).status).toBe(401);
});

test('the HttpOnly cookie alone is enough to sign out', async ({ server, company }) => {
  const { refreshCookie, secretCookie } = await signIn(server, company);
  await postJson(server, authRoutes.signOut.path, { useCookie: true }, [refreshCookie]);
  expect((await refreshTokens(server, [refreshCookie, secretCookie])).status).toBe(401);
});

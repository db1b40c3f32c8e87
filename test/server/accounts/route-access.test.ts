import { randomUUID } from 'node:crypto';

import { ROUTE_TABLE } from '@pergola/api/routes/table';
import { accountRoutes } from '@pergola/api/routes/account';
import { teamRoutes } from '@pergola/api/routes/team';
import { PERMISSIONS } from '@pergola/domain/permissions';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { assignCustomRole, findMember } from '../../support/accounts';
import { createTestCompany, TEST_PASSWORD } from '../../support/test-company';
import { startTestServer } from '../../support/test-server';

let server;
let customRole;
const accessTokens = {};

async function fetchAccessToken(email) {
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  return (await response.json()).accessToken;
}

/** The guard runs before input is read, so a request needs no valid parameters or body to reach it. */
async function requestRoute(route, accessToken) {
  const response = await fetch(server.url + route.path.replace(/:\w+/g, randomUUID()), {
    method: route.method,
    headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
  });
  const body = await response.text();
  return { status: response.status, code: response.ok ? null : JSON.parse(body).code };
}

function getSufficientPermissions({ access }) {
  return ['public', 'user', 'member', 'owner'].includes(access) ? [] : (access?.anyOf ?? [access]);
}

/** Writes to the database, because the API refuses a role that lacks a prerequisite. */
async function grantAllExcept(withheldPermissions) {
  await server.services.database
    .updateTable('roles')
    .set({ permissions: PERMISSIONS.filter((permission) => !withheldPermissions.includes(permission)) })
    .where('id', '=', customRole.id)
    .execute();
}

beforeAll(async () => {
  server = await startTestServer();
  const company = await createTestCompany(server);
  const unsubscribedCompany = await createTestCompany(server, { isEntitled: false });
  customRole = await assignCustomRole(company, PERMISSIONS);

  accessTokens.customRole = await fetchAccessToken(company.getEmail('sales'));
  accessTokens.removed = await fetchAccessToken(company.getEmail('production'));
  accessTokens.signedOut = await fetchAccessToken(company.getEmail('owner'));
  accessTokens.unsubscribed = await fetchAccessToken(unsubscribedCompany.getEmail('owner'));

  const owner = await company.signIn('owner');
  const { id: memberId } = await findMember(owner, company.getEmail('production'));
  await owner.call(teamRoutes.removeMember, { params: { memberId } });
  await owner.call(accountRoutes.endAllSessions);
});

afterAll(() => server.stop());

describe.each(ROUTE_TABLE)('$name', ({ route }) => {
  test('declares a known kind of access', () => {
    expect(PERMISSIONS).toEqual(expect.arrayContaining(getSufficientPermissions(route)));
  });
  if (route.access === 'public') return;

  test('refuses a request with no token', async () => {
    expect(await requestRoute(route)).toEqual({ status: 401, code: 'unauthenticated' });
  });

  test('refuses the token of a session that has ended', async () => {
    expect(await requestRoute(route, accessTokens.signedOut)).toEqual({
      status: 401,
      code: 'unauthenticated',
    });
  });
  if (route.access === 'user') return;

  test('refuses a removed member', async () => {
    expect(await requestRoute(route, accessTokens.removed)).toEqual({ status: 403, code: 'no-membership' });
  });

  if (route.isEntitlementExempt) {
    test('admits the owner of a company with no entitlement', async () => {
      expect([401, 402, 403]).not.toContain((await requestRoute(route, accessTokens.unsubscribed)).status);
    });
  } else {
    test('refuses a company with no entitlement', async () => {
      const expected = { status: 402, code: 'subscription-required' };
      expect(await requestRoute(route, accessTokens.unsubscribed)).toEqual(expected);
    });
  }
  if (route.access === 'member') return;

  test('refuses a member who has every other permission', async () => {
    await grantAllExcept(getSufficientPermissions(route));
    expect(await requestRoute(route, accessTokens.customRole)).toEqual({
      status: 403,
      code: 'not-permitted',
    });
  });
});

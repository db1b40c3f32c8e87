import { authRoutes } from '@pergola/api/routes/auth';
import { ROUTE_TABLE } from '@pergola/api/routes/table';
import { PERMISSIONS } from '@pergola/domain/permissions';

import { createDatabaseSnapshot } from '../../support/database-snapshot';
import { setRolePermissions } from '../../support/projects';
import { TEST_PASSWORD } from '../../support/test-company';
import { startTestServer } from '../../support/test-server';
import { populateCompany } from './populate-company';
import { sendRawRequest } from './raw-requests';
import { createSampleRequests } from './sample-requests';

function omitPermissions(pattern) {
  return PERMISSIONS.filter((permission) => !pattern.test(permission));
}

/** A server with two populated companies. Requests are sent by members of the first. */
export async function startRouteServer() {
  const server = await startTestServer({ trustedProxies: ['127.0.0.1'] });
  const [company, otherCompany] = await Promise.all([
    populateCompany(server, { name: 'Own Pergolas', imageWidthPx: 32 }),
    populateCompany(server, { name: 'Other Pergolas', imageWidthPx: 48 }),
  ]);

  async function fetchTokens(role) {
    const body = { email: company.getEmail(role), password: TEST_PASSWORD };
    return JSON.parse((await sendRawRequest(server.url, authRoutes.signIn, { body })).bytes);
  }

  await setRolePermissions(server, company.roleIds.bookkeeper, omitPermissions(/^boq\.pricelist$/));
  await setRolePermissions(server, company.roleIds.production, omitPermissions(/^(boq|quotes)\./));
  const tokensBySender = {
    owner: await fetchTokens('owner'),
    memberWithCustomRole: await fetchTokens('sales'),
    memberWithoutCosts: await fetchTokens('bookkeeper'),
    memberWithoutPrices: await fetchTokens('production'),
  };
  const sharedValues = {
    refreshToken: tokensBySender.owner.refreshToken,
    pageAssetName: [...(await server.services.loadPageAssets()).keys()][0],
  };

  return {
    server,
    company,
    otherCompany,
    samples: createSampleRequests({ ...company, ...sharedValues }),
    otherSamples: createSampleRequests({ ...otherCompany, ...sharedValues }),
    snapshot: await createDatabaseSnapshot(server.services.database),
    /** The default sender has every permission, and is the owner only where the route requires it. */
    sendRequest(routeName, input, sender) {
      const { route } = ROUTE_TABLE.find(({ name }) => name === routeName);
      const { accessToken } =
        tokensBySender[sender ?? (route.access === 'owner' ? 'owner' : 'memberWithCustomRole')];
      const headers = { authorization: `Bearer ${accessToken}`, ...input.headers };
      return sendRawRequest(server.url, route, { ...input, headers });
    },
  };
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { endGrant, grantUntilDate } from '@pergola/server/admin/entitlement-commands';
import { readEnvironment } from '@pergola/server/read-environment';
import { readStoreSettings, STORE_VARIABLES } from '@pergola/server/store-settings';
import { describe, expect, onTestFinished } from 'vitest';

import { LOCAL_STORE_APP } from '../../../dev/server/local-store';
import { createStoreSigner } from '../../../dev/server/local-store/create-signer';
import {
  createAppleTransaction,
  getDayTimestamp,
  getEntitlement,
  verifyAppleTransaction,
  verifyReceipt,
} from '../../support/billing';
import { test as deploymentTest } from '../operations/deployment-test';
import { createUnsubscribedOwner, test } from './billing-test';

function runCommand({ services: { database, settings } }, command, options) {
  return database
    .transaction()
    .execute((transaction) => command({ transaction, settings, now: new Date() }, options));
}

describe('a grant', () => {
  const GRANT = { until: '2040-01-31', plan: 'yearly' };

  test("lasts to the end of its last day in the company's time zone", async ({ server, owner }) => {
    await runCommand(server, grantUntilDate, { ...GRANT, company: owner.companyId });
    expect(await getEntitlement(owner.api)).toMatchObject({
      active: true,
      source: 'operator',
      expiresAt: '2040-01-31T21:59:59.000Z',
    });
  });

  test('replaces an earlier, longer grant', async ({ server, owner }) => {
    await runCommand(server, grantUntilDate, { ...GRANT, company: owner.companyId, until: '2045-01-31' });
    await runCommand(server, grantUntilDate, { ...GRANT, company: owner.companyId });
    expect(await getEntitlement(owner.api)).toMatchObject({ expiresAt: '2040-01-31T21:59:59.000Z' });
  });

  test('that ends in the past is refused', async ({ server, owner }) => {
    const options = { ...GRANT, company: owner.companyId, until: '2020-01-31' };
    await expect(runCommand(server, grantUntilDate, options)).rejects.toThrow('is in the past');
  });

  test('that is ended gives no more access', async ({ server, company }) => {
    await runCommand(server, endGrant, company.companyId);
    const api = await company.signIn('sales');
    await expect(api.call(catalogRoutes.getCatalogStatus)).rejects.toMatchObject({ status: 402 });
  });

  test('that is ended leaves a paid store subscription in force', async ({ server, company }) => {
    const api = await company.signIn('owner');
    await verifyAppleTransaction(api, createAppleTransaction(company.companyId));
    await runCommand(server, endGrant, company.companyId);
    expect(await getEntitlement(api)).toMatchObject({
      active: true,
      source: 'apple',
      expiresAt: getDayTimestamp(30),
    });
  });
});

test('a store that is not configured refuses', async ({ owner }) => {
  await expect(verifyReceipt(owner.api, 'google', 'token')).rejects.toMatchObject({
    code: 'store-not-configured',
  });
});

/** Writes a new root certificate and API key, and returns the variables that name them. */
async function createAppleVariables(namedCurve = 'P-256') {
  const directory = await mkdtemp(join(tmpdir(), 'pergola-certificate-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'root.cer'), (await createStoreSigner()).rootCertificate);
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  await writeFile(join(directory, 'key.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return {
    APPLE_BUNDLE_ID: LOCAL_STORE_APP.bundleId,
    APPLE_APP_ID: String(LOCAL_STORE_APP.appAppleId),
    APPLE_ROOT_CERTIFICATE_FILE: join(directory, 'root.cer'),
    APPLE_ISSUER_ID: randomUUID(),
    APPLE_KEY_ID: 'TESTKEY123',
    APPLE_PRIVATE_KEY_FILE: join(directory, 'key.p8'),
    APPLE_ONLINE_CHECKS: 'off',
    TERMS_URL: 'https://pergola.test/terms',
    PRIVACY_URL: 'https://pergola.test/privacy',
  };
}

describe("the App Store's API key", () => {
  test('is read from its variables', async () => {
    const variables = await createAppleVariables();
    expect(readStoreSettings(readEnvironment(STORE_VARIABLES, variables)).apple?.apiKey).toEqual({
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: 'TESTKEY123',
      privateKey: expect.stringContaining('BEGIN PRIVATE KEY'),
    });
  });

  test('is refused at start when it cannot sign ES256', async () => {
    const variables = readEnvironment(STORE_VARIABLES, await createAppleVariables('P-384'));
    expect(() => readStoreSettings(variables)).toThrow('APPLE_PRIVATE_KEY_FILE must name');
  });
});

describe("the production entry refuses the local store's receipt", () => {
  deploymentTest('with no store settings', async ({ deployment }) => {
    const { api, companyId } = await createUnsubscribedOwner(await deployment.startProcess());
    await expect(verifyAppleTransaction(api, createAppleTransaction(companyId))).rejects.toMatchObject({
      code: 'store-not-configured',
    });
  });

  deploymentTest("with the same app ids and the operator's own root certificate", async ({ deployment }) => {
    // This server stores no App Store subscription, so it never has one to ask Apple about.
    const server = await deployment.startProcess(await createAppleVariables());
    const { api, companyId } = await createUnsubscribedOwner(server);
    await expect(verifyAppleTransaction(api, createAppleTransaction(companyId))).rejects.toMatchObject({
      code: 'receipt-invalid',
      details: { reason: 'VERIFICATION_FAILURE' },
    });
  });
});

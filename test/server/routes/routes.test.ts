import { randomUUID } from 'node:crypto';

import { ROUTE_TABLE } from '@pergola/api/routes/table';
import { PERMISSIONS } from '@pergola/domain/permissions';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { addFreeLine, setRolePermissions } from '../../support/projects';
import { listBadRequests, listBoundaryRequests } from './bad-requests';
import { COSTS, PRICES } from './populate-company';
import { readResponseText } from './raw-requests';
import { getField, listFields, replaceField } from './request-fields';
import { startRouteServer } from './start-route-server';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const COST_MARKERS = [...COSTS, '"unitCost":"'];
const PRICE_MARKERS = [
  ...PRICES,
  '"unitPrice"',
  '"lineTotal"',
  '"subtotal"',
  '"total"',
  '"amount"',
  '"rates"',
];

let context;

function listUuids(value) {
  return [...new Set(JSON.stringify(value).match(/[0-9a-f-]{36}/g))];
}

async function findMarkers(response, markers) {
  const text = (await readResponseText(response)).replaceAll(',', '');
  return markers.filter((marker) => text.includes(marker));
}

/** A public page answers with a page; everything else with a problem. */
function isRefusal({ status, headers }) {
  const hasKnownFormat = /^(application\/problem\+json|text\/html)/.test(headers['content-type']);
  return (
    status >= 400 && status < 500 && status !== 429 && hasKnownFormat && UUID.test(headers['x-request-id'])
  );
}

beforeAll(async () => {
  context = await startRouteServer();
});
afterAll(() => context.server.stop());

describe.each(ROUTE_TABLE)('$name', ({ name, route }) => {
  const isWrite = route.method !== 'GET';
  const isMemberRoute = !['public', 'user'].includes(route.access);
  const hasInput = [route.params, route.query, route.body, route.maxUploadBytes].some(Boolean);
  const sendRequest = (input, sender) => context.sendRequest(name, input, sender);
  const sendSample = (changes, sender) => sendRequest({ ...context.samples[name], ...changes }, sender);

  /** The fields in which the two companies' samples name different records. */
  function listIdFields() {
    return listFields(route, context.otherSamples[name]).filter(
      ({ path, value }) => typeof value === 'string' && value !== getField(context.samples[name], path),
    );
  }

  if (isWrite || route.params) afterEach(() => context.snapshot.restoreRows());

  test('has a sample request, which succeeds and records its changes in the history', async () => {
    expect(context.samples[name], 'Add a sample to sample-requests.ts').toBeDefined();
    const { status, bytes } = await sendSample();
    expect(status, bytes.toString('utf8', 0, 500)).toBeOneOf([200, 204]);
    if (typeof route.response === 'object')
      expect(route.response.validate(JSON.parse(bytes)).error).toBeUndefined();

    const changedTables = isWrite && isMemberRoute ? await context.snapshot.listChangedTables() : [];
    if (changedTables.length > 0) expect(changedTables).toContain('history_entries');
  });

  if (isMemberRoute && route.method === 'POST') {
    test('changes nothing when it is resent', async () => {
      const headers = { 'idempotency-key': randomUUID() };
      await sendSample({ headers });
      const checksums = await context.snapshot.listChecksums();
      await sendSample({ headers });
      expect(await context.snapshot.listChecksums()).toEqual(checksums);
    });
  }

  if (hasInput) {
    test('refuses bad input with a 4xx problem', async () => {
      const failures = [];
      for (const { label, input } of listBadRequests(route, context.samples[name])) {
        const response = await sendRequest(input);
        if (!isRefusal(response)) failures.push(`${label}: ${response.status}`);
      }
      expect(failures).toEqual([]);
    });

    test('answers the limits of its numbers without a server error', async () => {
      for (const input of listBoundaryRequests(route, context.samples[name])) {
        expect((await sendRequest(input)).status).toBeLessThan(500);
        await context.snapshot.restoreRows();
      }
    });
  }

  if (isMemberRoute) {
    test('refuses to act for another company', async () => {
      const headers = { 'x-company-id': context.otherCompany.companyId };
      expect((await sendRequest({ ...context.otherSamples[name], headers })).status).toBe(403);
    });

    test("neither discloses nor changes another company's records", async () => {
      const { otherCompany, otherSamples, snapshot, server } = context;
      const listFiles = () => server.services.fileStore.listPaths(otherCompany.companyId);
      const filesBefore = await listFiles();
      const response = await sendRequest(otherSamples[name]);
      expect(response.status).toBeLessThan(500);
      const sentIds = listUuids(otherSamples[name]);
      const unsentIds = listUuids(otherCompany).filter((id) => !sentIds.includes(id));
      expect(await findMarkers(response, [otherCompany.name, ...unsentIds])).toEqual([]);
      expect(await snapshot.listChangedTables(otherCompany.companyId)).toEqual([]);
      expect(await listFiles()).toEqual(filesBefore);
    });
  }

  if (isMemberRoute && hasInput) {
    test("answers each of another company's ids as it answers an unknown id", async () => {
      for (const { path, value } of listIdFields().filter((field) => /^[0-9a-f-]+$/.test(field.value))) {
        const outcomes = [];
        for (const id of [value, value.replace(/\w/g, 'f')]) {
          const { status } = await sendRequest(replaceField(context.samples[name], path, id));
          expect(await context.snapshot.listChangedTables(context.otherCompany.companyId)).toEqual([]);
          outcomes.push(status);
          if (status < 400) await context.snapshot.restoreRows();
        }
        expect(outcomes[0], path.join('.')).toBe(outcomes[1]);
        expect(outcomes[0], path.join('.')).toBeLessThan(500);
      }
    });
  }

  if (route.response !== undefined) {
    test('discloses no cost without boq.pricelist', async () => {
      expect(await findMarkers(await sendSample({}, 'memberWithoutCosts'), COST_MARKERS)).toEqual([]);
    });
  }

  if (route.response !== undefined && route.access !== 'public') {
    test('discloses no price without boq.view or quotes.view', async () => {
      expect(await findMarkers(await sendSample({}, 'memberWithoutPrices'), PRICE_MARKERS)).toEqual([]);
    });
  }
});

test('the costs and prices that must not be disclosed are in the records', async () => {
  const archive = await context.sendRequest('exportCompanyData', {});
  expect(await findMarkers(archive, [...COSTS, ...PRICES])).toEqual([...COSTS, ...PRICES]);
});

test('a conflict discloses no price without boq.view or quotes.view', async () => {
  const input = replaceField(context.samples.updateProject, ['body', 'version'], 0);
  const response = await context.sendRequest('updateProject', input, 'memberWithoutPrices');
  expect([response.status, await findMarkers(response, PRICE_MARKERS)]).toEqual([409, []]);
});

test('a key that is resent with the same fields in another order gets the first response', async () => {
  const { body } = context.samples.createProject;
  const headers = { 'idempotency-key': randomUUID() };
  const reversedBody = Object.fromEntries(Object.entries(body).reverse());
  const { bytes } = await context.sendRequest('createProject', { body, headers });
  expect((await context.sendRequest('createProject', { body: reversedBody, headers })).bytes).toEqual(bytes);
  await context.snapshot.restoreRows();
});

test('an empty JSON body counts as no body', async () => {
  const input = { ...context.samples.restoreProject, rawBody: '' };
  expect((await context.sendRequest('restoreProject', input)).status).toBe(200);
});

test("a browser past a public page's rate limit gets a page in its language", async () => {
  const { route } = ROUTE_TABLE.find(({ name }) => name === 'getCustomerPage');
  const headers = { accept: 'text/html', 'accept-language': 'he-IL', 'x-forwarded-for': '198.19.0.1' };
  const sendRequest = () => context.sendRequest('getCustomerPage', { params: { token: 'unknown' }, headers });
  await Promise.all(Array.from({ length: route.maxRequestsPerMinute }, sendRequest));
  const { status, bytes } = await sendRequest();
  expect([status, bytes.toString()]).toEqual([429, expect.stringContaining('<p>יותר מדי ניסיונות')]);
});

test('an address that exceeds the header limit gets a problem', async () => {
  expect(await context.sendRequest('listProjects', { query: { search: 'a'.repeat(20_000) } })).toSatisfy(
    isRefusal,
  );
});

test('an oversize multipart upload gets a 413', async () => {
  const { route } = ROUTE_TABLE.find(({ name }) => name === 'uploadLogo');
  const partHeader = '--a\r\ncontent-disposition: form-data; name="file"; filename="logo.png"\r\n\r\n';
  const rawBody = `${partHeader}${'x'.repeat(route.maxUploadBytes + 1)}\r\n--a--`;
  const headers = { 'content-type': 'multipart/form-data; boundary=a' };
  expect((await context.sendRequest('uploadLogo', { rawBody, headers })).status).toBe(413);
});

describe('each permission gates a request that succeeds with it', () => {
  /** These permissions apply to parts of a project update, and have no route of their own. */
  function createProjectUpdate(permission) {
    const { project } = context.company;
    const changeFreeLines = (freeLines) => ({ adjustments: { ...project.adjustments, freeLines } });
    const changes = {
      'design.edit': { designs: [{ ...project.designs[0], widthMm: 2000 }] },
      'boq.create': addFreeLine()(project),
      'boq.edit': changeFreeLines([{ ...project.adjustments.freeLines[0], qty: '2' }]),
      'boq.delete': changeFreeLines([]),
    }[permission];
    return { params: { id: project.id }, body: { version: project.version, ...changes } };
  }

  afterEach(() => context.snapshot.restoreRows());

  test.each(PERMISSIONS)('%s', async (permission) => {
    const { server, company, samples, sendRequest } = context;
    const name = ROUTE_TABLE.find(({ route }) => route.access === permission)?.name;
    const request = name ? [name, samples[name]] : ['updateProject', createProjectUpdate(permission)];

    await setRolePermissions(
      server,
      company.customRole.id,
      PERMISSIONS.filter((other) => other !== permission),
    );
    expect((await sendRequest(...request)).status).toBe(403);
    await setRolePermissions(server, company.customRole.id, PERMISSIONS);
    expect((await sendRequest(...request)).status).toBeOneOf([200, 204]);
  });
});

import { authRoutes } from '@pergola/api/routes/auth';
import { companyRoutes, getLogoHash } from '@pergola/api/routes/company';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { createNumberedQuote } from '../../support/quotes';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

async function uploadLogo(api, width) {
  const file = await sharp({ create: { width, height: 40, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { logoUrl } = await api.call(companyRoutes.uploadLogo, { file });
  return { params: { hash: getLogoHash(logoUrl) } };
}

test('every member receives the saved profile', async ({ company }) => {
  const profile = {
    name: 'צל ואור בע״מ',
    dealerNumber: '510000000',
    address: 'המלאכה 12, נתניה',
    phone: '+972-9-0000000',
    currency: 'EUR',
    timeZone: 'Europe/Athens',
    defaultVatPct: '17.5',
    nextQuoteNo: 2400,
  };
  await (await company.signIn('owner')).call(companyRoutes.updateCompany, { body: profile });
  const { memberships } = await (await company.signIn('production')).call(authRoutes.getAccount);
  expect(memberships[0].company).toMatchObject(profile);
});

test('the second edit of the default VAT is refused', async ({ server }) => {
  const api = await (await createTestCompany(server)).signIn('owner');
  const { memberships } = await api.call(authRoutes.getAccount);
  const base = { defaultVatPct: memberships[0].company.defaultVatPct };
  await api.call(companyRoutes.updateCompany, { body: { defaultVatPct: '19', base } });
  await expect(
    api.call(companyRoutes.updateCompany, { body: { defaultVatPct: '17', base } }),
  ).rejects.toThrow('edit-conflict');
});

test('the next quote number cannot go down', async ({ server }) => {
  const api = await (await createTestCompany(server, { nextQuoteNo: 41 })).signIn('owner');
  await expect(api.call(companyRoutes.updateCompany, { body: { nextQuoteNo: 40 } })).rejects.toMatchObject({
    code: 'quote-number-too-low',
    details: { nextQuoteNo: 41 },
  });
});

test.for([
  ['timeZone', 'Asia/Netanya'],
  ['currency', 'NIS'],
  ['defaultVatPct', '31'],
])('%s refuses %s', async ([field, value], { company }) => {
  const api = await company.signIn('owner');
  await expect(api.call(companyRoutes.updateCompany, { body: { [field]: value } })).rejects.toMatchObject({
    details: { field },
  });
});

test('PostgreSQL can use every time zone on offer', async ({ server, company }) => {
  const { items } = await (await company.signIn('owner')).call(companyRoutes.listTimeZones);
  expect(items).toEqual(expect.arrayContaining(['Asia/Jerusalem', 'Asia/Kolkata', 'UTC']));
  const query = sql`select now() at time zone name from unnest(${items}::text[]) as name`;
  expect((await query.execute(server.services.database)).rows).toHaveLength(items.length);
});

test('a former logo stays available after it is replaced and removed', async ({ company }) => {
  const api = await company.signIn('owner');
  const firstLogo = await uploadLogo(api, 100);
  await uploadLogo(api, 200);
  await api.call(companyRoutes.removeLogo);

  const { bytes } = await api.call(companyRoutes.getLogo, firstLogo);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 100 });
});

test('another company cannot read the logo', async ({ server, company }) => {
  const logo = await uploadLogo(await company.signIn('owner'), 100);
  const otherApi = await (await createTestCompany(server)).signIn('owner');
  await expect(otherApi.call(companyRoutes.getLogo, logo)).rejects.toMatchObject({ code: 'not-found' });
});

test('the currency cannot change once a quote is numbered', async ({ company }) => {
  const owner = await company.signIn('owner');
  await createNumberedQuote(owner, (await createTestProject(owner)).id);
  await expect(owner.call(companyRoutes.updateCompany, { body: { currency: 'EUR' } })).rejects.toMatchObject({
    code: 'currency-in-use',
  });
});

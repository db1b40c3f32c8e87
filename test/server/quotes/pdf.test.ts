import { hash, randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { companyRoutes } from '@pergola/api/routes/company';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import sharp from 'sharp';
import { expect } from 'vitest';

import { createTestProject, updateProject } from '../../support/projects';
import {
  acceptQuote,
  createNumberedQuote,
  createPdfBytes,
  createProjectWithSubtotal,
  createSentQuote,
  getQuote,
  TEST_SIGNER,
} from '../../support/quotes';
import { readPdf } from '../../support/read-pdf';
import { test } from '../../support/server-test';

function createImage(width: number) {
  return sharp({ create: { width, height: 50, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

async function getPdf(api: ApiClient, id: string) {
  return (await api.call(quoteRoutes.getQuotePdf, { params: { id } })).bytes;
}

function uploadPdf(api: ApiClient, id: string, file: Uint8Array) {
  return api.call(quoteRoutes.uploadQuotePdf, { params: { id }, file });
}

function listImageWidths(pdf: Uint8Array) {
  const matches = Buffer.from(pdf)
    .toString('latin1')
    .matchAll(/\/Subtype \/Image\s+\/Width (\d+)/g);
  return [...matches].map(([, width]) => Number(width));
}

test('a sent quote and its PDF ignore a later price, VAT default, logo and site address', async ({
  company,
}) => {
  const api = await company.signIn('owner');
  await api.call(companyRoutes.uploadLogo, { file: await createImage(111) });
  const project = await createProjectWithSubtotal(api, '10000', { siteAddress: 'Olive Street' });
  const quote = await createSentQuote(api, project.id, { language: 'en', discountPct: '10' });

  const itemId = quote.copy!.content.lines[0]!.itemId!;
  await api.call(catalogRoutes.updateItem, { params: { itemId }, body: { unitPrice: '9999' } });
  await api.call(companyRoutes.updateCompany, { body: { defaultVatPct: '25' } });
  await api.call(companyRoutes.uploadLogo, { file: await createImage(222) });
  await updateProject(api, project.id, { siteAddress: 'Cedar Street' });

  expect(await getQuote(api, quote.id)).toEqual(quote);
  const text = (await readPdf(await getPdf(api, quote.id))).map((page) => page.text).join();
  expect(text).toContain('10,620.00');
  expect(text).toContain('Olive Street');
  expect(listImageWidths(await getPdf(api, quote.id))).toEqual([111]);
});

test('a quote keeps its picture after the snapshot is deleted', async ({ company }) => {
  const api = await company.signIn('owner');
  const params = { projectId: (await createTestProject(api)).id, snapshotId: randomUUID() };
  const query = { kind: 'photo' as const, createdAt: new Date().toISOString() };
  await api.call(snapshotRoutes.uploadPhoto, { params, query, file: await createImage(77) });
  const quote = await createNumberedQuote(api, params.projectId, { snapshotId: params.snapshotId });

  await api.call(snapshotRoutes.deleteSnapshot, { params });

  expect(listImageWidths(await getPdf(api, quote.id))).toEqual([77]);
});

test('of several uploads at once, one becomes the PDF and the others leave no file', async ({
  server,
  company,
}) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  const uploads = ['first', 'second', 'third'].map(createPdfBytes);

  const results = await Promise.all(uploads.map((file) => uploadPdf(api, id, file)));

  expect(uploads.filter((_, index) => results[index]!.isStored)).toEqual([await getPdf(api, id)]);
  const { pdfPath } = await getQuote(api, id);
  expect(await server.services.fileStore.listPaths(pdfPath!.split('/')[0]!)).toEqual([pdfPath]);
});

test('a repeated upload of the same PDF keeps it', async ({ company }) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  const file = createPdfBytes('printed');
  await uploadPdf(api, id, file);

  expect(await uploadPdf(api, id, file)).toEqual({ isStored: true });
  expect(await getPdf(api, id)).toEqual(file);
});

test.for([
  ['HTML', new TextEncoder().encode('<html></html>')],
  ['a truncated PDF', createPdfBytes('printed').slice(0, 20)],
] as const)('an upload of %s is refused', async ([, file], { company }) => {
  const api = await company.signIn('sales');
  const { id } = await createNumberedQuote(api, (await createTestProject(api)).id);
  await expect(uploadPdf(api, id, file)).rejects.toMatchObject({ code: 'invalid-pdf' });
});

test("a signature is recorded with the signer's name and the PDF's hash", async ({ company }) => {
  const api = await company.signIn('sales');
  const { id } = await createSentQuote(api, (await createTestProject(api)).id);

  await acceptQuote(api, id, TEST_SIGNER);

  expect((await getQuote(api, id)).signedAcceptance).toEqual({
    ...TEST_SIGNER,
    pdfSha256: hash('sha256', await getPdf(api, id)),
  });
});

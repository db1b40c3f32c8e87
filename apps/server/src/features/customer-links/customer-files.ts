import { getLogoHash } from '@pergola/api/routes/company';
import { ProblemError } from '@pergola/domain/problems';
import type { Assembly } from '@pergola/engine';
import sharp from 'sharp';

import type { FileResponse } from '../../http/handle';
import { readLogo } from '../company/logo-files';
import { loadQuotePdfFile } from '../quotes/quote-pdf';
import type { CustomerQuote } from './customer-quotes';
import { loadRequestedQuote, type LinkRequest } from './run-as-customer';

/** Twice the largest size at which the header shows it. */
const LOGO_SIZE_PX = { width: 280, height: 88 };

/** A rejected quote's page shows none of its contents, and neither do its files. */
async function loadVisibleQuote(request: LinkRequest): Promise<CustomerQuote> {
  const quote = await loadRequestedQuote(request);
  if (quote.status === 'rejected') throw new ProblemError('quote-not-open');
  return quote;
}

export async function loadQuotedAssembly(
  request: LinkRequest & { params: { designIndex: number } },
): Promise<Assembly> {
  const { copy } = await loadVisibleQuote(request);
  const assembly = copy.content.assemblies[request.params.designIndex];
  if (assembly === undefined) throw new ProblemError('not-found');
  return assembly;
}

export async function readCustomerPdf(request: LinkRequest): Promise<FileResponse> {
  const { companyId, id } = await loadVisibleQuote(request);
  return loadQuotePdfFile(request.services, { companyId, quoteId: id });
}

export async function readCustomerLogo(request: LinkRequest): Promise<FileResponse> {
  const { companyId, copy } = await loadRequestedQuote(request);
  const { logoUrl } = copy.content.company;
  if (logoUrl === null) throw new ProblemError('not-found');
  const bytes = await sharp(await readLogo(request.services.fileStore, companyId, getLogoHash(logoUrl)))
    .resize({ ...LOGO_SIZE_PX, fit: 'inside' })
    .webp()
    .toBuffer();
  return { bytes, contentType: 'image/webp' };
}

export async function readCustomerPhoto(request: LinkRequest): Promise<FileResponse> {
  const { picturePath } = await loadVisibleQuote(request);
  const bytes = picturePath === null ? null : await request.services.fileStore.read(picturePath);
  if (bytes === null) throw new ProblemError('not-found');
  return { bytes, contentType: 'image/jpeg' };
}

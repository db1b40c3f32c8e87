import { getLogoHash } from '@pergola/api/routes/company';
import type { DrawingName } from '@pergola/api/routes/customer-links';
import { html } from '@pergola/documents/html';
import { createDrawingBlock } from '@pergola/documents/page';
import { layOutAxonometric } from '@pergola/documents/picture';
import { layOutPlan } from '@pergola/documents/plan';
import { ProblemError } from '@pergola/domain/problems';
import { getQuoteTitle } from '@pergola/domain/quotes';
import type { Assembly } from '@pergola/engine';
import { buildScene } from '@pergola/scene/build';
import sharp from 'sharp';

import type { FileResponse } from '../../http/handle';
import { readLogo } from '../company/logo-files';
import { ensureQuotePdf } from '../quotes/quote-pdf';
import type { CustomerQuote } from './customer-quotes';
import { loadRequestedQuote, type LinkRequest } from './run-as-customer';

/** Twice the largest size at which the header shows it. */
const LOGO_SIZE_PX = { width: 280, height: 88 };
const DRAWING_VIEWPORT = { width: 400, height: 300, fontSize: 14 };
/** A scene is in metres, so this keeps a tenth of a millimetre. */
const SCENE_DECIMAL_PLACES = 4;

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
  const { bytes, quote } = await ensureQuotePdf(request.services, { companyId, quoteId: id });
  return { bytes, contentType: 'application/pdf', fileName: `${getQuoteTitle(quote, quote.language)}.pdf` };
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

export function renderDrawingFile(assembly: Assembly, drawingName: DrawingName): FileResponse {
  const { width, height } = DRAWING_VIEWPORT;
  const drawing =
    drawingName === 'plan' ? layOutPlan(assembly, DRAWING_VIEWPORT) : layOutAxonometric(assembly, width);
  const svg = html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="sans-serif">
    ${createDrawingBlock(drawing, DRAWING_VIEWPORT).markup}
  </svg>`;
  return { bytes: Buffer.from(String(svg)), contentType: 'image/svg+xml' };
}

/** The scene without the workshop's part marks and catalog codes. */
export function renderSceneFile(assembly: Assembly): FileResponse {
  const scene = buildScene(assembly, { surroundings: 'terrace' });
  const meshes = scene.meshes.map((mesh) => ({
    ...mesh,
    rows: mesh.rows.map((row) => ({ ...row, mark: null, code: null })),
  }));
  const json = JSON.stringify({ ...scene, meshes }, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(SCENE_DECIMAL_PLACES)) : value,
  );
  return { bytes: Buffer.from(json), contentType: 'application/json' };
}

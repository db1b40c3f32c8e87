import { hash } from 'node:crypto';

import { buildPath } from '@pergola/api';
import { companyRoutes, getLogoHash, MAX_LOGO_SIZE_PX } from '@pergola/api/routes/company';
import { ProblemError } from '@pergola/domain/problems';

import { getCompanyFilePath, type FileStore } from '../../files/file-store';
import { normalizeImage } from '../../images/normalize-image';

function getLogoPath(companyId: string, contentHash: string): string {
  return getCompanyFilePath(companyId, 'logos', `${contentHash}.png`);
}

/** Returns the new `logoUrl`. Files are named by content and never removed, so a numbered quote keeps its logo. */
export async function storeLogo(
  fileStore: FileStore,
  companyId: string,
  upload: Uint8Array,
): Promise<string> {
  const { bytes } = await normalizeImage(upload, { maxSizePx: MAX_LOGO_SIZE_PX, format: 'png' });
  const contentHash = hash('sha256', bytes);
  await fileStore.write(getLogoPath(companyId, contentHash), bytes);
  return buildPath(companyRoutes.getLogo, { hash: contentHash });
}

export async function readLogo(
  fileStore: FileStore,
  companyId: string,
  contentHash: string,
): Promise<Buffer> {
  const bytes = await fileStore.read(getLogoPath(companyId, contentHash));
  if (bytes === null) throw new ProblemError('not-found');
  return bytes;
}

/** `logoUrl` is the company's current one, or the one in a quote's copy. */
export async function readLogoDataUri(
  fileStore: FileStore,
  companyId: string,
  logoUrl: string | null,
): Promise<string | null> {
  if (logoUrl === null) return null;
  const bytes = await readLogo(fileStore, companyId, getLogoHash(logoUrl));
  return `data:image/png;base64,${bytes.toString('base64')}`;
}

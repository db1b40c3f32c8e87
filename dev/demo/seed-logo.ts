import type { ApiClient } from '@pergola/api';
import { companyRoutes } from '@pergola/api/routes/company';
import sharp from 'sharp';

const SLATS = Array.from({ length: 7 }, (_, index) => `M${21 + index * 12} 47h6v11h-6z`).join('');

/** The sun behind a slatted roof, and the bands of shade under it. It has no text, so it needs no font. */
const LOGO_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 120 120">
  <rect width="120" height="120" rx="14" fill="#1F3D3A"/>
  <path d="M37 43a23 23 0 0 1 46 0z" fill="#F0B04A"/>
  <path d="${SLATS}M15 57h90v7H15zM27 63h7v37h-7zM86 63h7v37h-7z" fill="#FBF6EA"/>
  <path d="M50 78h20l1.5 3h-23zM46 86h28l2 4H44zM41.5 95h37l2.5 5H39z" fill="#F0B04A"/>
</svg>`;

/** `api` is signed in as a member with `team.manage`. */
export async function seedLogo(api: ApiClient): Promise<void> {
  await api.call(companyRoutes.uploadLogo, { file: await sharp(Buffer.from(LOGO_SVG)).png().toBuffer() });
}

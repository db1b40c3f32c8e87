import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { accountRoutes } from '@pergola/api/routes/account';

import { handlePublic } from '../http/handle';

const { resolve } = createRequire(import.meta.url);

export const pageFontHandler = handlePublic(
  accountRoutes.getPageFont,
  async ({ params: { weight }, reply }) => {
    const bytes = await readFile(resolve(`@expo-google-fonts/heebo/${weight}/Heebo_${weight}.ttf`));
    reply.header('cache-control', 'public, max-age=2592000');
    return { bytes, contentType: 'font/ttf' };
  },
);

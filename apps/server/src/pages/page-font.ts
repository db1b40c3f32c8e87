import { readFile } from 'node:fs/promises';

import { accountRoutes } from '@pergola/api/routes/account';

import { FONT_PATHS } from '../font-paths';
import { handlePublic } from '../http/handle';

export const pageFontHandler = handlePublic(
  accountRoutes.getPageFont,
  async ({ params: { weight }, reply }) => {
    const bytes = await readFile(FONT_PATHS[weight]);
    reply.header('cache-control', 'public, max-age=2592000');
    return { bytes, contentType: 'font/ttf' };
  },
);

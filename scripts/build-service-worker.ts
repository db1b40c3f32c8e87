import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { ROOT_DIRECTORY } from '../dev/server/environment';

const SCRIPT_NAME = 'service-worker.js';
/** The app registers the worker only when its page has this element. */
const META_ELEMENT = `<meta name="service-worker" content="/${SCRIPT_NAME}" />`;

/**
 * Adds a service worker to the web export in `webDirectory`, so that the app starts and opens every screen
 * offline. It rewrites index.html: call it before the files are compressed.
 */
export async function buildServiceWorker(webDirectory: string): Promise<void> {
  const indexPath = join(webDirectory, 'index.html');
  await writeFile(
    indexPath,
    (await readFile(indexPath, 'utf8')).replace('</head>', `${META_ELEMENT}</head>`),
  );

  const { manifestEntries } = await getManifest({
    globDirectory: webDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,svg}'],
    // Expo exports fonts under assets/**/node_modules, which the default would skip.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await build({
    entryPoints: [join(ROOT_DIRECTORY, 'apps/tablet/src/platform/storage/service-worker.ts')],
    outfile: join(webDirectory, SCRIPT_NAME),
    bundle: true,
    minify: true,
    define: { PRECACHE_MANIFEST: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}

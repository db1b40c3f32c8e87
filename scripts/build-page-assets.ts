import { basename, join } from 'node:path';

import type { PageAssets } from '@pergola/server/pages/page-assets';
import { build, type BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from '../dev/server/environment';

const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server/src/pages/customer');

const BUILD_OPTIONS = {
  entryPoints: {
    script: join(SOURCE_DIRECTORY, 'browser/main.ts'),
    styles: join(SOURCE_DIRECTORY, 'styles/main.css'),
  },
  entryNames: '[name]-[hash]',
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
  target: ['safari16', 'chrome103'],
  loader: { '.woff2': 'file', '.svg': 'dataurl' },
} satisfies BuildOptions;

export async function writePageAssets(outputDirectory: string): Promise<void> {
  await build({ ...BUILD_OPTIONS, outdir: outputDirectory });
}

let pendingAssets: Promise<PageAssets> | undefined;

/** Builds the assets in memory on the first call, for development and tests. */
export function buildPageAssetsOnce(): Promise<PageAssets> {
  pendingAssets ??= build({ ...BUILD_OPTIONS, outdir: 'page-assets', write: false }).then(
    ({ outputFiles }) => new Map(outputFiles.map((file) => [basename(file.path), file.contents])),
  );
  return pendingAssets;
}

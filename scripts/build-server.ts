import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build, type BuildOptions, type Plugin } from 'esbuild';

import { ROOT_DIRECTORY } from '../dev/server/environment';
import { writePageAssets } from './build-page-assets';

/** Workspace packages are TypeScript source and are bundled; everything else loads from node_modules. */
const externalDependencies: Plugin = {
  name: 'external-dependencies',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@pergola/') ? undefined : { external: true },
    );
  },
};

const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server/src');
const WORKER_ENTRY_POINT = join(SOURCE_DIRECTORY, 'workers/run-task.ts');
const BUILD_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalDependencies],
};

let pendingWorkerUrl: Promise<URL> | undefined;

async function buildDevWorker(): Promise<URL> {
  const workerPath = join(ROOT_DIRECTORY, 'apps/server/.data/worker.js');
  // The rename keeps a parallel test process from loading a partly written file.
  const temporaryPath = `${workerPath}.${process.pid}`;
  await build({ ...BUILD_OPTIONS, entryPoints: [WORKER_ENTRY_POINT], outfile: temporaryPath });
  await rename(temporaryPath, workerPath);
  return pathToFileURL(workerPath);
}

/** For a server that runs from source: worker threads do not inherit its TypeScript loader. */
export function buildDevWorkerOnce(): Promise<URL> {
  pendingWorkerUrl ??= buildDevWorker();
  return pendingWorkerUrl;
}

export async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    ...BUILD_OPTIONS,
    entryPoints: { main: join(SOURCE_DIRECTORY, 'main.ts'), worker: WORKER_ENTRY_POINT },
    outdir: outputDirectory,
    splitting: true,
  });
  await writePageAssets(join(outputDirectory, 'page-assets'));
}

import { join } from 'node:path';

import { build, type Plugin } from 'esbuild';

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

export async function buildServer(outputDirectory: string): Promise<void> {
  const sourceDirectory = join(ROOT_DIRECTORY, 'apps/server/src');
  await build({
    entryPoints: {
      main: join(sourceDirectory, 'main.ts'),
      worker: join(sourceDirectory, 'workers/run-task.ts'),
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    plugins: [externalDependencies],
  });
  await writePageAssets(join(outputDirectory, 'page-assets'));
}

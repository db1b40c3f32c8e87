import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

export { EXPECTED_DIGEST } from '../../packages/engine/src/testing/seeded-results';

/** A script that defines the global `seededResults`, whose `writeSeededResults` runs the engine. */
export function bundleSeededResults(): string {
  const { outputFiles } = buildSync({
    entryPoints: [
      fileURLToPath(new URL('../../packages/engine/src/testing/seeded-results.ts', import.meta.url)),
    ],
    bundle: true,
    write: false,
    globalName: 'seededResults',
  });
  return `${outputFiles[0]!.text}\nglobalThis.seededResults = seededResults;`;
}

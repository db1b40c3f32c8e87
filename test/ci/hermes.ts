// Checks that the engine gives the same bytes in Hermes as in Node: `npx tsx test/ci/hermes.ts`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { transformSync } from '@babel/core';

import { bundleSeededResults, EXPECTED_DIGEST } from '../support/bundle-seeded-results';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
};

// React Native provides these globals. joi reads them when it loads, and the engine never calls them.
const HOST_GLOBALS =
  'globalThis.self = globalThis; globalThis.TextEncoder = globalThis.URL = function () {};';

const { code } = transformSync(
  `${HOST_GLOBALS}\n${bundleSeededResults()}\nseededResults.writeSeededResults(print);`,
  {
    filename: 'seeded-results.js',
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
  },
)!;

const require = createRequire(import.meta.url);
const hermesPath = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARY_PATHS[process.platform],
);
const output = execFileSync(hermesPath, ['-w', '-O', '-'], { input: code!, maxBuffer: Infinity });

assert.equal(createHash('sha256').update(output).digest('hex'), EXPECTED_DIGEST);
console.log('Hermes gives the pinned results for 1,000 seeded designs.');

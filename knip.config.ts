import type { KnipConfig } from 'knip';

/** Turns a style sheet's `@import` and `url()` references into imports. */
function compileCss(source: string): string {
  const references = source.matchAll(/(?:@import |url\()('[^']+')/g);
  return Array.from(references, ([, specifier]) => `import ${specifier};`).join('\n');
}

// knip finds the other entry points in package.json files and the tools' own configuration.
export default {
  compilers: { css: compileCss },
  // System programs that .ci/run installs.
  ignoreBinaries: ['pg_restore', 'pg_virtualenv', 'weed'],
  treatConfigHintsAsErrors: true,
  workspaces: {
    '.': {
      entry: [
        'bench/*.bench.ts',
        'dev/artwork/draw-{icons,textures}.ts',
        'scripts/take-screenshots.ts',
        'test/ci/hermes.ts',
      ],
    },
    'apps/server': {
      entry: ['src/pages/customer/{browser/main.ts,styles/main.css}!'],
      includeEntryExports: true,
    },
    'apps/tablet': {
      entry: ['plugins/*.cjs!', 'src/**/*.web.{ts,tsx}!', 'src/platform/storage/service-worker.ts!'],
    },
    'packages/*': { includeEntryExports: true },
  },
} satisfies KnipConfig;

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
    maxWorkers: 2,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{apps,packages,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
        },
      },
      // Checks that need more than Node, PostgreSQL and Chromium. Only .ci/run runs them.
      {
        extends: true,
        test: {
          name: 'ci',
          include: ['test/ci/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
        },
      },
    ],
  },
});

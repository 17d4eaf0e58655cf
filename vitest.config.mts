import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    globalSetup: 'dev/testing/check-database.ts',
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{core,server,dev}/test/**/*.test.ts', 'mobile/test/node/**/*.test.ts'],
          // Importing the server takes longer than most files' tests.
          isolate: false,
          // Each worker's server holds up to 12 of PostgreSQL's default 100 connections.
          maxWorkers: 3,
          exclude: ['server/test/faults/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['server/test/faults/**/*.test.ts'],
          testTimeout: 600_000,
          fileParallelism: false,
        },
      },
    ],
  },
});

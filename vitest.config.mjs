import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Neither UTC nor Caracas, so that code that depends on the process's time zone fails.
    env: { TZ: 'Asia/Tokyo' },
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['packages/core/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: 'apps/server/test/globalSetup.ts',
        },
      },
    ],
    setupFiles: ['packages/core/test/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});

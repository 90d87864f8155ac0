import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Metro needs minutes to bundle the app with an empty cache.
  test: { include: ['e2e/*.test.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});

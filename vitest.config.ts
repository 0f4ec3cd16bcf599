import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'scripts/**/*.test.ts'],
    setupFiles: ['scripts/seed-property-tests.ts'],
    // Files share a worker's modules, so the place list and the languages load once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

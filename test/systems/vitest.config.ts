import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/systems/*.test.ts'],
    globalSetup: ['test/systems/build.ts'],
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});

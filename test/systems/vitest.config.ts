import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/systems/*.test.ts'],
    globalSetup: ['test/systems/build.ts'],
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});

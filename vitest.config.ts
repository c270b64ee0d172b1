import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    setupFiles: ['test/support/seeded.ts'],
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

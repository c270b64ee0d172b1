import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    setupFiles: ['test/support/seeded.ts'],
    isolate: false,
    // A worker opens up to 32 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

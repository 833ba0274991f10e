import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const DATA_TEST_PATTERN = '**/*.data.test.ts';
const PREBUILD_TEST_PATTERN = '**/*.prebuild.test.ts';
/** More workers could exhaust PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    setupFiles: ['./vitest.setup.ts'],
    // No test mocks a module, so files can share a worker's imports.
    isolate: false,
    restoreMocks: true,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, DATA_TEST_PATTERN, PREBUILD_TEST_PATTERN],
        },
      },
      {
        extends: true,
        test: {
          name: 'data',
          include: [DATA_TEST_PATTERN],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
      { extends: true, test: { name: 'prebuild', include: [PREBUILD_TEST_PATTERN] } },
    ],
  },
});

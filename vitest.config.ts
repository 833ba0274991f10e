import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const DATA_TEST_PATTERN = '**/*.data.test.ts';
const EXTENDED_TEST_PATTERN = '**/*.extended.test.ts';
const PREBUILD_TEST_PATTERN = '**/*.prebuild.test.ts';
/** More workers could exhaust PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

/** With `extends`, a project would also inherit `maxWorkers`, and override the command line's. */
const SHARED_OPTIONS = {
  setupFiles: ['./vitest.setup.ts'],
  // No test mocks a module, so files can share a worker's imports.
  isolate: false,
  execArgv: ['--max-semi-space-size=64'],
  restoreMocks: true,
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'default',
          include: ['**/*.test.ts'],
          exclude: [
            ...defaultExclude,
            DATA_TEST_PATTERN,
            EXTENDED_TEST_PATTERN,
            PREBUILD_TEST_PATTERN,
          ],
        },
      },
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'data',
          include: [DATA_TEST_PATTERN],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
      { test: { ...SHARED_OPTIONS, name: 'extended', include: [EXTENDED_TEST_PATTERN] } },
      { test: { ...SHARED_OPTIONS, name: 'prebuild', include: [PREBUILD_TEST_PATTERN] } },
    ],
  },
});

import { defaultExclude, defineConfig } from 'vitest/config';

const DATA_TEST_PATTERN = '**/*.data.test.ts';

export default defineConfig({
  test: {
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, DATA_TEST_PATTERN],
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
    ],
  },
});

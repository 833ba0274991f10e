import { availableParallelism } from 'node:os';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { defineConfig } from '@playwright/test';
import type { TestOptions } from './fixtures';
import { getLaunchOptions, PHONE_OPTIONS } from './support/browser-options';

const DATA_TEST_PATTERN = '**/*.data.spec.ts';
const SAMPLE_TEST_FILES = { testMatch: '**/*.spec.ts', testIgnore: DATA_TEST_PATTERN };
const EXTENDED_TAG_PATTERN = /@extended/;

/** A test's page closes before optimizing its code or compacting its heap pays off. */
const V8_FLAGS = [
  '--no-turbofan',
  '--no-maglev',
  '--no-wasm-tier-up',
  '--no-wasm-dynamic-tiering',
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
];

export default defineConfig<TestOptions>({
  globalSetup: './support/build-clients.ts',
  fullyParallel: true,
  // A test keeps about one core busy. More servers could exhaust PostgreSQL's 100 connections.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 20 * SECOND_MS },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS.join(' ')}`]),
    actionTimeout: 20 * SECOND_MS,
    screenshot: 'only-on-failure',
    // Each frame of a map animation is drawn in software.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'default', ...SAMPLE_TEST_FILES, grepInvert: EXTENDED_TAG_PATTERN },
    { name: 'extended', ...SAMPLE_TEST_FILES, grep: EXTENDED_TAG_PATTERN },
    {
      name: 'data',
      testMatch: DATA_TEST_PATTERN,
      timeout: 5 * MINUTE_MS,
      use: { datasetName: 'budapest', shouldRasterizeMaps: true },
    },
  ],
});

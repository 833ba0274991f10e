import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ApiClientOptions } from '@guide/core/api';
import type { Clock } from '@guide/core/time';
import { createLibsqlDriver } from '@guide/replica/node';
import { expect, onTestFinished } from 'vitest';
import { createSimulatedDevice } from '../dev/stand-ins/simulated-device';
import type { AppRuntime } from '../src/runtime/create-app-runtime';
import { createRuntimeLoader } from '../src/runtime/runtime-loader';
import { createAppProcess } from './app-process';
import { createTestDataset, type TestBundle } from './test-dataset';

/** 10:00 on a working Tuesday in Budapest. */
const DEFAULT_TIME_MS = Date.parse('2026-03-10T09:00:00Z');

export interface TestDeviceOptions {
  /** The origin of a test server. Without it or `fetch`, every request fails. */
  apiUrl?: string;
  fetch?: ApiClientOptions['fetch'];
  /** The base of the device's clock. By default only `advanceClock` changes the time. */
  clock?: Clock;
  bundle?: TestBundle;
  localeTags?: string[];
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/**
 * Creates a phone with the app installed but not running. It is removed when the current test
 * ends, which fails if `reportedErrors` is not empty by then.
 */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
  const { services, ...controls } = createSimulatedDevice({
    baseClock: options.clock ?? { getTimeMs: () => DEFAULT_TIME_MS },
    baseFetch: options.fetch ?? (options.apiUrl ? fetch : rejectRequest),
    localeTags: options.localeTags ?? ['en-GB'],
  });
  const installedAtMs = services.clock.getTimeMs();
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'guide-device-'));
  const databases = createLibsqlDriver(databaseDirectory);
  const reportedErrors: unknown[] = [];
  let bundle = options.bundle ?? {};
  let appProcess: ReturnType<typeof createAppProcess> | null = null;
  let runtime: AppRuntime | null = null;

  /** Terminates the process immediately, without waiting for pending operations. */
  async function killApp(): Promise<void> {
    const exit = appProcess?.kill();
    // This clears the runtime's timers. It can no longer reach the device, so it may never settle.
    void runtime?.dispose();
    appProcess = null;
    runtime = null;
    await exit;
  }

  /** Starts the app, after killing it if it is running. `updatedBundle` simulates an app update. */
  async function launchApp(updatedBundle?: TestBundle): Promise<AppRuntime> {
    await killApp();
    bundle = updatedBundle ?? bundle;
    appProcess = createAppProcess({
      ...services,
      apiUrl: options.apiUrl ?? 'http://server.invalid',
      databases,
      dataset: createTestDataset(databaseDirectory, bundle, installedAtMs),
      reportError: (error) => void reportedErrors.push(error),
    });
    runtime = await createRuntimeLoader(appProcess.platformServices).loadRuntime();
    return runtime;
  }

  onTestFinished(async () => {
    await killApp();
    await rm(databaseDirectory, { recursive: true, force: true });
    expect(reportedErrors).toEqual([]);
  });

  return {
    ...services,
    ...controls,
    databases,
    databaseDirectory,
    reportedErrors,
    launchApp,
    killApp,
    get runtime(): AppRuntime {
      if (!runtime) throw new Error('The app is not running: call launchApp first');
      return runtime;
    },
  };
}

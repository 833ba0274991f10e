import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { isTaskDefined } from 'expo-task-manager';
import { createTestDataset } from '../test/test-dataset';
import { AppRoot } from './app-root';
import { createBetterSqliteDriver } from './platform/database/better-sqlite-driver';
import { createExpoPlatformServices } from './platform/expo-platform-services';
import { ExpoBarcodeScanner } from './platform/scanner/expo-barcode-scanner';
import { createRuntimeLoader } from './runtime/runtime-loader';

const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'guide-device-'));
const reportedErrors: unknown[] = [];
const runtimeLoader = createRuntimeLoader({
  ...createExpoPlatformServices(
    { apiUrl: 'https://server.invalid' },
    { manifest: null, publicDatabaseModuleId: 0, streetFileModuleId: 0 },
  ),
  // jest-expo has no working SQLite or network.
  databases: createBetterSqliteDriver(databaseDirectory),
  dataset: createTestDataset(databaseDirectory, {}, 0),
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  reportError: (error) => void reportedErrors.push(error),
});

afterEach(() => expect(reportedErrors).toEqual([]));

test('the drive task is defined before any screen exists', () => {
  expect(isTaskDefined('drive-location-updates')).toBe(true);
});

test('every tab opens on the production services, offline and without a Maps key', async () => {
  render(
    <AppRoot
      runtimeLoader={runtimeLoader}
      routeContext={getMockContext(path.join(__dirname, 'app'))}
      mapComponent={null}
      scannerComponent={ExpoBarcodeScanner}
    />,
  );
  try {
    expect(
      await screen.findByRole('button', { name: 'Drive mode' }, { timeout: 120_000 }),
    ).toBeVisible();
    for (const name of ['Parking', 'Cards', 'Discover', 'Account']) {
      await userEvent.press(screen.getByText(name));
      expect(await screen.findByRole('heading', { name })).toBeVisible();
    }
  } finally {
    screen.unmount();
    await (await runtimeLoader.loadRuntime()).dispose();
    rmSync(databaseDirectory, { recursive: true });
  }
});

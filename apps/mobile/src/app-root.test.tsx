import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@guide/core/time';
import { afterEach, expect, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import {
  getAllScheduledNotificationsAsync,
  getNotificationCategoriesAsync,
} from 'expo-notifications';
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
const productionServices = createExpoPlatformServices(
  { apiUrl: 'https://server.invalid' },
  { manifest: null, publicDatabaseModuleId: 0, streetFileModuleId: 0 },
);
const runtimeLoader = createRuntimeLoader({
  ...productionServices,
  // jest-expo has no working SQLite, network, random numbers or location permission.
  createUuid: randomUUID,
  location: { ...productionServices.location, getPermission: async () => 'granted' },
  databases: createBetterSqliteDriver(databaseDirectory),
  dataset: createTestDataset(databaseDirectory, {}, 0),
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  reportError: (error) => void reportedErrors.push(error),
});

afterEach(() => expect(reportedErrors).toEqual([]));

test('the drive task is defined before any screen exists', () => {
  expect(isTaskDefined('drive-location-updates')).toBe(true);
});

test('a reminder reaches the system with its time, button and paths, unless it is overdue', async () => {
  const { notifications } = productionServices;
  const paths = { path: '/parking', actionPath: '/parking?stop=1' };
  const reminder = {
    ...paths,
    channel: 'parking',
    title: 'Title',
    body: 'Body',
    actionLabel: 'Leállítás',
  } as const;
  const triggerTimeMs = Date.now() + HOUR_MS;

  await notifications.scheduleNotification({ ...reminder, id: 'parking-end', triggerTimeMs });
  await notifications.scheduleNotification({
    ...reminder,
    id: 'parking-warning',
    triggerTimeMs: 1,
  });

  const [category] = await getNotificationCategoriesAsync();
  expect(category).toMatchObject({
    identifier: expect.stringMatching(/^\w+$/),
    actions: [{ buttonTitle: 'Leállítás' }],
  });
  expect(await getAllScheduledNotificationsAsync()).toMatchObject([
    {
      identifier: 'parking-end',
      content: {
        data: paths,
        categoryIdentifier: category?.identifier,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', timestamp: triggerTimeMs, channelId: 'parking' },
    },
  ]);
  await notifications.cancelNotifications('parking-');
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});

test.each(['sms:+12025550100', 'intent://example.com', 'javascript:void(0)'])(
  'refuses to open %s',
  async (url) => {
    await expect(productionServices.links.openUrl(url)).rejects.toThrow(RangeError);
  },
);

test('every tab opens on the production services, offline and without a Maps key', async () => {
  const routeContext = getMockContext(path.join(__dirname, 'app'));
  // Jest compiles on demand, which would otherwise count against the timeouts below.
  routeContext.keys().forEach(routeContext);
  const runtime = await runtimeLoader.loadRuntime();
  render(
    <AppRoot
      runtimeLoader={runtimeLoader}
      routeContext={routeContext}
      mapComponent={null}
      scannerComponent={ExpoBarcodeScanner}
    />,
  );
  try {
    expect(
      await screen.findByRole('button', { name: 'Drive mode' }, { timeout: 30_000 }),
    ).toBeVisible();
    for (const name of ['Parking', 'Cards', 'Discover', 'Account']) {
      await userEvent.press(screen.getByText(name));
      expect(await screen.findByRole('heading', { name })).toBeVisible();
    }
  } finally {
    screen.unmount();
    await runtime.dispose();
    rmSync(databaseDirectory, { recursive: true });
  }
});

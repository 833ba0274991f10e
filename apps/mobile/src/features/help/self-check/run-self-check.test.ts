import { offsetCoordinates } from '@guide/core/geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { createTestRoad, encodeTestRoads } from '@guide/streets/test';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice, type TestDevice } from '../../../../test';
import type { CheckName } from './checks';
import type { FindingCode } from './findings';
import { formatResults, getVerdict, runSelfCheck } from './run-self-check';

const POSITION = { lat: 47.123456, lon: 19.654321 };
const STREET_FILE = encodeTestRoads([createTestRoad('0,0 100,0')]);
const EMPTY_PAGE = {
  epoch: 'test-bundle',
  revision: 1,
  isReset: false,
  hasMore: false,
  upserts: [],
  deletedIds: [],
};

async function launchDevice(): Promise<TestDevice> {
  const device = createTestDevice({
    fetch: async () => Response.json(EMPTY_PAGE),
    bundle: { streetFile: STREET_FILE, manifest: { isSample: false } },
  });
  await (await device.launchApp()).sync.runAllTasks();
  return device;
}

function checkRuntime(runtime: TestDevice['runtime']) {
  return runSelfCheck({ ...runtime, isMapAvailable: true });
}

async function getResult(device: TestDevice, checkName: CheckName) {
  return (await checkRuntime(device.runtime)).find(({ name }) => name === checkName);
}

async function listProblems(device: TestDevice): Promise<FindingCode[]> {
  const results = await checkRuntime(device.runtime);
  return results.flatMap(({ status, code }) =>
    ['failed', 'warning'].includes(status) ? code : [],
  );
}

test('a working phone passes, except for what only a drive can show', async () => {
  const device = await launchDevice();
  await device.location.emitFixes({ ...POSITION, accuracyMeters: 8 });

  const results = await checkRuntime(device.runtime);

  expect(results.filter(({ status }) => status !== 'passed')).toMatchObject([
    { code: 'backgroundUntested' },
  ]);
  expect([getVerdict(results, 'alerts'), getVerdict(results, 'reminders')]).toEqual([
    'passed',
    'passed',
  ]);
});

test.each<[FindingCode[], (device: TestDevice) => unknown]>([
  [['locationDisabled'], ({ location }) => location.store.setState({ isLocationEnabled: false })],
  [['locationDenied'], ({ location }) => location.store.setState({ permission: 'denied' })],
  [
    ['locationApproximate'],
    ({ location }) => location.store.setState({ permission: 'approximate' }),
  ],
  [
    ['voiceDisabled'],
    ({ runtime }) => runtime.drive.settings.updateState({ isVoiceEnabled: false }),
  ],
  [['voiceMissing'], ({ diagnostics }) => diagnostics.store.setState({ voiceLanguages: ['hu'] })],
  [
    ['typesMuted'],
    ({ runtime }) => runtime.notificationPreferences.setTopicEnabled('police', false),
  ],
  [['powerSaver'], ({ diagnostics }) => diagnostics.store.setState({ isPowerSaverEnabled: true })],
  [
    ['batteryOptimized'],
    ({ diagnostics }) => diagnostics.store.setState({ isBatteryOptimized: true }),
  ],
  [['eventsOutdated'], (device) => device.advanceClock(HOUR_MS)],
  [['updateRequired'], ({ runtime }) => runtime.connectivity.markRecordsSkipped()],
  [
    ['notificationsDenied', 'bannersMuted'],
    ({ notifications }) => notifications.store.setState({ permission: 'denied' }),
  ],
  [
    ['remindersMuted'],
    ({ diagnostics }) => diagnostics.store.setState({ mutedChannels: ['parking'] }),
  ],
  [['bannersMuted'], ({ diagnostics }) => diagnostics.store.setState({ mutedChannels: ['road'] })],
  [
    ['doNotDisturb'],
    ({ diagnostics }) => diagnostics.store.setState({ isDoNotDisturbEnabled: true }),
  ],
  [
    ['alarmsDenied'],
    ({ notifications }) => notifications.store.setState({ exactAlarmPermission: 'unknown' }),
  ],
  [
    ['clockWrong'],
    ({ clock, runtime }) => runtime.referenceClock.synchronizeTime(clock.getTimeMs() + HOUR_MS),
  ],
  [['smsUnavailable'], ({ diagnostics }) => diagnostics.store.setState({ canSendSms: false })],
  [['navigatorMissing'], ({ links }) => links.store.setState({ installedNavigatorIds: [] })],
  [['cameraBlocked'], ({ diagnostics }) => diagnostics.store.setState({ isCameraBlocked: true })],
  [['storageLow'], ({ mapStorage }) => mapStorage.store.setState({ capacityBytes: 1e6 })],
])('finds %j and nothing else', async (expectedCodes, changeDevice) => {
  const device = await launchDevice();
  await changeDevice(device);
  expect(await listProblems(device)).toEqual(expectedCodes);
});

test('finds a missing street file, and sample data', async () => {
  const device = createTestDevice();
  await device.launchApp();
  expect(await getResult(device, 'streets')).toMatchObject({ code: 'streetsUnreadable' });
  await device.launchApp({ streetFile: STREET_FILE });
  expect(await getResult(device, 'streets')).toMatchObject({ code: 'sampleData' });
});

test('finds that no map can be drawn, which does not affect the alerts', async () => {
  const { runtime } = await launchDevice();
  const results = await runSelfCheck({ ...runtime, isMapAvailable: false });
  expect(results[0]).toMatchObject({ name: 'map', code: 'mapUnavailable' });
  expect(getVerdict(results, 'alerts')).toBe('passed');
});

test("checks a member's push registration, and omits it for a guest", async () => {
  const device = await launchDevice();
  expect(await getResult(device, 'push')).toBeUndefined();

  device.runtime.session.getUserId = () => 'unregistered-member';
  expect(await listProblems(device)).toEqual(['pushPending']);
  device.notifications.store.setState({ permission: 'denied' });
  expect(await getResult(device, 'push')).toMatchObject({ code: 'pushBlocked' });
});

test('a check that rejects or hangs is a warning, and the others complete', async () => {
  const { runtime, diagnostics } = await launchDevice();
  await runtime.loadStreetNetwork();
  diagnostics.hasVoice = () => new Promise(() => undefined);
  diagnostics.canSendSms = () => Promise.reject(new Error('React context lost'));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  const results = checkRuntime(runtime);
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect((await results).filter(({ status }) => status === 'warning')).toMatchObject([
    { name: 'voice', code: 'unreadable' },
    { name: 'sms', code: 'unreadable' },
  ]);
});

test('reports a gap in the fixes of the last drive only at speed and in the background', async () => {
  const device = await launchDevice();
  let position = POSITION;
  async function emitFixes(count: number, intervalMs: number, speedMps = 20): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      device.advanceClock(intervalMs);
      position = offsetCoordinates(position, 0, (speedMps * intervalMs) / SECOND_MS);
      await device.location.emitFixes({ ...position, speedMps });
    }
  }

  await device.runtime.drive.startDrive();
  await emitFixes(2, 3 * MINUTE_MS);
  device.device.setForeground(false);
  await emitFixes(2, 3 * MINUTE_MS, 0);
  await emitFixes(31, 4 * SECOND_MS);
  await device.runtime.drive.stopDrive();
  expect(await getResult(device, 'background')).toMatchObject({
    code: 'backgroundSteady',
    values: { duration: '2\u00a0min', gapSeconds: 4 },
  });

  device.device.setForeground(true);
  await device.runtime.drive.startDrive();
  device.device.setForeground(false);
  await emitFixes(2, 3 * MINUTE_MS);
  await expect
    .poll(() => device.runtime.drive.backgroundStore.getState().maxGapMs)
    .toBe(3 * MINUTE_MS);
  await device.launchApp();
  expect(await getResult(device, 'background')).toMatchObject({
    code: 'backgroundGap',
    values: { gapSeconds: 180 },
  });
});

test('the shared text has the verdicts and remedies, and neither the position nor the plate', async () => {
  const { location, notifications, runtime } = await launchDevice();
  await runtime.parking.vehicles.saveVehicle({
    id: crypto.randomUUID(),
    plate: 'XYZ789',
    label: '',
  });
  await location.emitFixes({ ...POSITION, accuracyMeters: 8 });
  notifications.store.setState({ permission: 'denied' });

  const text = formatResults(await checkRuntime(runtime), runtime.i18n.getFixedT('en', 'help'));

  expect(text.split('\n').slice(0, 4)).toEqual([
    'You may miss some alerts',
    'Parking reminders will not sound',
    '',
    '✗ Notifications: Allow notifications in the app’s settings.',
  ]);
  expect(text.match(/\d+/g)).toEqual(['8']);
});

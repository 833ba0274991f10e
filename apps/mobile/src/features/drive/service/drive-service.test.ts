import { createTestEvent, encodeTestRoads, simulateDrive } from '@guide/streets/test';
import { expect, test } from 'vitest';
import {
  createCamera,
  driveBetween,
  getNotificationTitles,
  getSpokenTexts,
  road,
  startDrive,
} from '../../../../test/drive/drive-test-support';

test('a camera ahead is announced once in the background', async () => {
  const device = await startDrive();
  await driveBetween(device, 300, 1300);
  expect(getSpokenTexts(device)).toEqual(['Speed camera in 450 metres, Minta út. Speed limit 70.']);
  expect(getNotificationTitles(device)).toEqual(['Speed camera']);
  expect(device.notifications.store.getState().visible).toEqual([]);
});

test('a super speed camera has its own phrase, in the language of the device', async () => {
  const device = await startDrive({ roadEvents: [createCamera({ type: 'superSpeedcam' })] }, [
    'hu-HU',
  ]);
  await driveBetween(device, 300, 700);
  expect(device.audio.store.getState().announcements).toMatchObject([
    { text: 'Szupertraffipax 450 méter múlva a Minta úton. A sebességhatár 70!', language: 'hu' },
  ]);
});

test.each([
  { language: 'hu', speedKmh: 95, expectedText: 'Baleset 800 méter múlva az M7-esen.' },
  { language: 'hu', speedKmh: 130, expectedText: 'Baleset egy kilométer múlva az M7-esen.' },
  { language: 'en', speedKmh: 130, expectedText: 'Accident in one kilometre on the M7.' },
])('rounds the distance: $expectedText', async ({ language, speedKmh, expectedText }) => {
  const accident = createTestEvent([0, 2000], { type: 'accident', street: 'M7' });
  const device = await startDrive({ roadEvents: [accident] }, [language]);
  await driveBetween(device, 700, 1400, speedKmh);
  expect(getSpokenTexts(device)).toEqual([expectedText]);
});

test('each event of a close pair is spoken and keeps its notification', async () => {
  const accident = createTestEvent([0, 1030], { id: 'accident', type: 'accident' });
  const device = await startDrive({ roadEvents: [accident, createCamera()] });
  await driveBetween(device, 700, 900);
  expect(getSpokenTexts(device)).toHaveLength(2);
  expect(device.notifications.store.getState().visible).toMatchObject([
    { title: 'Speed camera' },
    { title: 'Accident' },
  ]);
});

test('an assumed limit is shown but not spoken', async () => {
  const device = await startDrive({
    streetFile: encodeTestRoads([road], {
      findSettlementName: () => 'Mintafalva',
      isBuiltUp: () => true,
    }),
    roadEvents: [createCamera({ speedLimit: undefined })],
  });
  await driveBetween(device, 0, 950, 36);
  expect(device.runtime.drive.store.getState().driveState?.speedLimit).toEqual({
    speedKmh: 50,
    isAssumed: true,
  });
  expect(getSpokenTexts(device)).toEqual([
    expect.stringMatching(/^Speed camera in (90|100) metres, Minta út\.$/),
  ]);
});

test('an alert vibrates and notifies when a call suppresses the audio', async () => {
  const device = await startDrive();
  device.audio.store.setState({ result: 'suppressed' });
  await driveBetween(device, 300, 700);
  expect(device.audio.store.getState().vibrationCount).toBe(1);
  expect(getNotificationTitles(device)).toEqual(['Speed camera']);
});

test('music returns to its volume after a call during which an alert played', async () => {
  const device = await startDrive();
  device.audio.store.setState({ result: 'tone' });
  await driveBetween(device, 300, 700);
  device.audio.store.setState({ result: 'spoken' });
  expect(device.audio.store.getState().isMusicDucked).toBe(true);

  await driveBetween(device, 700, 750);
  expect(device.audio.store.getState().isMusicDucked).toBe(false);
});

test('the driver is told once that speech fails, until it works again', async () => {
  const device = await startDrive({
    roadEvents: [createCamera(), createTestEvent([0, 1500], { id: 'second' })],
  });
  device.audio.store.setState({ result: 'speechFailed' });
  await driveBetween(device, 300, 1700);
  expect(getNotificationTitles(device)).toEqual([
    'Speed camera',
    'Alerts cannot be spoken',
    'Speed camera',
  ]);

  device.audio.store.setState({ result: 'spoken' });
  await device.runtime.drive.playSoundTest();
  expect(device.notifications.store.getState().visible).toEqual([]);
});

test('settings changed during a drive apply at once', async () => {
  const device = await startDrive({
    roadEvents: [createCamera(), createTestEvent([0, 2000], { id: 'second' })],
  });
  await driveBetween(device, 300, 450);

  await device.runtime.drive.settings.updateState({ isVoiceEnabled: false });
  await driveBetween(device, 450, 1200);
  await device.runtime.notificationPreferences.setTopicEnabled('speedcam', false);
  await driveBetween(device, 1200, 2100);

  expect(getSpokenTexts(device)).toEqual([]);
  expect(getNotificationTitles(device)).toEqual(['Speed camera']);
});

test('a process that the system restarts in the background keeps alerting', async () => {
  const device = await startDrive();
  await device.launchApp();
  await driveBetween(device, 300, 700);
  expect(getSpokenTexts(device)).toHaveLength(1);
});

test('the driver is warned when fixes stop, even after the process was killed', async () => {
  const device = await startDrive();
  await driveBetween(device, 0, 200);
  await device.killApp();

  device.advanceClock(29_000);
  expect(getNotificationTitles(device)).toEqual([]);
  device.advanceClock(6_000);
  expect(device.notifications.store.getState().delivered).toMatchObject([
    { title: 'Alerts paused', hasSound: true },
  ]);
});

test('stale fixes do not reset the fix timeout', async () => {
  const device = await startDrive();
  const startTimeMs = device.clock.getTimeMs() - 15_000;
  // A throttled job queue falls further behind with each fix.
  for (const fix of simulateDrive('0,300 0,900', { startTimeMs })) {
    device.advanceClock(2000);
    await device.location.emitFixes(fix);
  }
  expect(getNotificationTitles(device)).toEqual(['Alerts paused']);
  expect(device.runtime.drive.store.getState().driveState).toBeNull();
});

test('stopping ends the updates, the alerts and the warning', async () => {
  const device = await startDrive();
  await device.runtime.drive.stopDrive();
  await driveBetween(device, 300, 1300);
  expect(await device.location.hasDriveUpdates()).toBe(false);
  expect([...getSpokenTexts(device), ...getNotificationTitles(device)]).toEqual([]);
});

test('a damaged street file is reported and alerts continue', async () => {
  const device = await startDrive({ streetFile: new Uint8Array(100) });
  await driveBetween(device, 200, 900);
  expect(getSpokenTexts(device)).toHaveLength(1);
  expect(device.reportedErrors.splice(0)).toMatchObject([{ name: 'StreetFileError' }]);
});

test.each([
  { isEnabled: true, expectedTexts: ['Watch your speed. Speed limit 70.'] },
  { isEnabled: false, expectedTexts: [] },
])('overspeed with the warning enabled=$isEnabled', async ({ isEnabled, expectedTexts }) => {
  const device = await startDrive();
  await device.runtime.drive.settings.updateState({ isOverspeedWarningEnabled: isEnabled });
  await driveBetween(device, 0, 950, 90);
  expect(getSpokenTexts(device).slice(1)).toEqual(expectedTexts);
});

test('only a reported event triggers a vote prompt after it is passed', async () => {
  const report = createTestEvent([0, 1500], {
    id: 'report',
    type: 'police',
    isFixed: false,
    isReviewed: false,
  });
  const device = await startDrive({ roadEvents: [createCamera(), report] });

  await driveBetween(device, 300, 1200);
  expect(device.runtime.drive.store.getState().passedReport).toBeNull();
  await driveBetween(device, 1200, 1700);
  expect(device.runtime.drive.store.getState().passedReport?.event.id).toBe('report');
});

import { afterEach, expect, jest, test } from '@jest/globals';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';
import { createExpoPushGateway } from './expo-push-gateway';
import type { LocalNotification } from './notification-scheduler';

const scheduler = createExpoNotificationScheduler();
afterEach(() => void jest.useRealTimers());

async function getNativeRequest(
  fields: Pick<LocalNotification, 'channel' | 'isSticky' | 'replacesId' | 'triggerTimeMs'>,
) {
  await scheduler.scheduleNotification({
    id: 'test',
    title: 'Title',
    body: 'Body',
    path: '/',
    ...fields,
  });
  return (await getAllScheduledNotificationsAsync())[0]!;
}

test('a change in the status of a drive sounds, in a Focus mode too', async () => {
  const { content } = await getNativeRequest({ channel: 'driveStatus' });
  expect(content).toMatchObject({ sound: true, interruptionLevel: 'timeSensitive' });
});

test('a road alert has no sound, but the vibration without which Android shows no banner', async () => {
  const { content } = await getNativeRequest({ channel: 'road' });
  expect(content).toMatchObject({ sound: false, vibrate: expect.any(Array) });
});

test('the status of a parking session is sticky, and neither sounds nor interrupts', async () => {
  const { content } = await getNativeRequest({ channel: 'parkingStatus', isSticky: true });
  expect(content).toMatchObject({
    sticky: true,
    autoDismiss: false,
    sound: false,
    interruptionLevel: 'passive',
  });
  expect(content).not.toHaveProperty('vibrate');
});

test('an imminent reminder still lies ahead after iOS has truncated its time', async () => {
  jest.useFakeTimers({ now: 5100 });
  const { trigger } = await getNativeRequest({ channel: 'parking', triggerTimeMs: 5900 });
  expect(Math.floor(trigger.timestamp / 1000) * 1000).toBeGreaterThan(Date.now());
});

test('a replacement has the identifier of its target on Android, and is cancelled by its own id', async () => {
  const listIdentifiers = async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  await scheduler.cancelNotifications('');
  await getNativeRequest({
    channel: 'driveStatus',
    replacesId: 'alert',
    triggerTimeMs: Date.now() + 30_000,
  });

  await scheduler.cancelNotifications('alert');
  expect(await listIdentifiers()).toEqual([Platform.OS === 'android' ? 'alert' : 'test']);
  await scheduler.cancelNotifications('test');
  expect(await listIdentifiers()).toEqual([]);
});

test('a request for a push token that the system never answers rejects', async () => {
  jest.useFakeTimers();
  const rejection = expect(createExpoPushGateway('project').getPushToken()).rejects.toThrow(
    'No push token',
  );
  await jest.advanceTimersByTimeAsync(15_000);
  await rejection;
});

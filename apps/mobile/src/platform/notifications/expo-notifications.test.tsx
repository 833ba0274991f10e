import { afterEach, expect, jest, test } from '@jest/globals';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';
import { createExpoPushGateway } from './expo-push-gateway';
import type { LocalNotification } from './notification-scheduler';

const scheduler = createExpoNotificationScheduler();
afterEach(() => void jest.useRealTimers());

async function getNativeRequest(
  fields: Pick<LocalNotification, 'channel' | 'isSticky' | 'triggerTimeMs'>,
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

test('a request for a push token that the system never answers rejects', async () => {
  jest.useFakeTimers();
  const rejection = expect(createExpoPushGateway('project').getPushToken()).rejects.toThrow(
    'No push token',
  );
  await jest.advanceTimersByTimeAsync(15_000);
  await rejection;
});

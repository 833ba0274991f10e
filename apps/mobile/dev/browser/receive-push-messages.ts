import type { LocalNotification } from '../../src/platform/notifications/notification-scheduler';
import type { SimulatedDevice } from '../stand-ins/simulated-device';

interface RecordedPushMessage extends Pick<
  LocalNotification,
  'channel' | 'title' | 'body' | 'path'
> {
  pushToken: string;
  collapseId: string;
}

/** Simulates the push service: shows each new message that the server sent to this device. */
export async function receivePushMessages(
  { services }: SimulatedDevice,
  pushMessagesUrl: string,
): Promise<void> {
  const { fetch, notifications, push } = services;
  // Like a push service, the server keeps the messages until the device is reachable.
  const messages = await fetch(pushMessagesUrl, {})
    .then((response) => response.json() as Promise<RecordedPushMessage[]>)
    .catch(() => []);

  for (const { pushToken, collapseId: id, channel, title, body, path } of messages) {
    const isDelivered = notifications.store.getState().delivered.some((other) => other.id === id);
    if (!isDelivered && pushToken === push.store.getState().pushToken) {
      await notifications.scheduleNotification({ id, channel, title, body, path });
    }
  }
}

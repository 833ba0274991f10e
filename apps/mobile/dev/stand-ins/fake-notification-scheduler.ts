import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import { createBufferedEmitter } from '../../src/platform/buffered-emitter';
import {
  hasNotificationSound,
  isPassiveChannel,
  type ExactAlarmPermission,
  type LocalNotification,
  type NotificationScheduler,
} from '../../src/platform/notifications/notification-scheduler';
import type { PermissionStatus } from '../../src/platform/permission-status';

type TimedNotification = LocalNotification & { triggerTimeMs: number };

interface FakeNotificationState {
  permission: PermissionStatus;
  /** The simulated result of the system's permission prompt. */
  promptResult: PermissionStatus;
  exactAlarmPermission: ExactAlarmPermission;
  scheduled: TimedNotification[];
  /** The notification tray. */
  visible: TimedNotification[];
  /** Every notification that has appeared as a banner, oldest first. */
  delivered: (TimedNotification & { hasSound: boolean })[];
}

export function createFakeNotificationScheduler(clock: Clock) {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    exactAlarmPermission: 'granted',
    scheduled: [],
    visible: [],
    delivered: [],
  }));
  const responses = createBufferedEmitter<string>();

  function showNotification(notification: TimedNotification): void {
    if (store.getState().permission !== 'granted') return;
    const others = store
      .getState()
      .visible.filter(({ id }) => id !== notification.id && id !== notification.replacesId);
    if (isPassiveChannel(notification.channel)) {
      store.setState({ visible: [notification, ...others] });
      return;
    }
    store.setState(({ delivered }) => ({
      visible: [...others, notification],
      delivered: [
        ...delivered,
        { ...notification, hasSound: hasNotificationSound(notification.channel) },
      ],
    }));
  }

  const scheduler: NotificationScheduler = {
    configureChannels: async () => undefined,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptResult });
      return store.getState().permission;
    },
    getExactAlarmPermission: async () => store.getState().exactAlarmPermission,
    openExactAlarmSettings: async () => store.setState({ exactAlarmPermission: 'granted' }),
    async scheduleNotification(notification) {
      const { triggerTimeMs } = notification;
      const scheduled = store.getState().scheduled.filter(({ id }) => id !== notification.id);
      if (triggerTimeMs === undefined) {
        showNotification({ ...notification, triggerTimeMs: clock.getTimeMs() });
      } else if (triggerTimeMs > clock.getTimeMs()) {
        scheduled.push({ ...notification, triggerTimeMs });
        scheduled.sort((first, second) => first.triggerTimeMs - second.triggerTimeMs);
      }
      store.setState({ scheduled });
    },
    async cancelNotifications(idPrefix) {
      const isRetained = ({ id }: LocalNotification) => !id.startsWith(idPrefix);
      store.setState(({ scheduled, visible }) => ({
        scheduled: scheduled.filter(isRetained),
        visible: visible.filter(isRetained),
      }));
    },
    addResponseListener: responses.addListener,
  };

  return {
    ...scheduler,
    store,
    showDueNotifications(): void {
      const { scheduled } = store.getState();
      const due = scheduled.filter(({ triggerTimeMs }) => triggerTimeMs <= clock.getTimeMs());
      if (due.length === 0) return;
      store.setState({ scheduled: scheduled.slice(due.length) });
      due.forEach(showNotification);
    },
    /** Taps a visible notification. If the app is not running, its next launch gets the response. */
    openNotification(notificationId: string, target: 'body' | 'action' = 'body'): void {
      const { visible } = store.getState();
      const notification = visible.find(({ id }) => id === notificationId);
      if (!notification) throw new Error(`No visible notification has id "${notificationId}"`);
      if (!notification.isSticky)
        store.setState({ visible: visible.filter((other) => other !== notification) });
      responses.emitEvent((target === 'action' && notification.actionPath) || notification.path);
    },
  };
}

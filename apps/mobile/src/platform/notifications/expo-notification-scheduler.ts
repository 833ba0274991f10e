import { SECOND_MS } from '@guide/core/time';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { readNotificationPath } from './notification-path';
import {
  hasNotificationSound,
  isPassiveChannel,
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
  type NotificationScheduler,
} from './notification-scheduler';

const ACTION_ID = 'action';
/** Precedes the id of a push message that Android displayed while the app was in the background. */
const FOREIGN_ID_PREFIX = 'expo-notifications://foreign_notifications?tag=';
/** Android 12 introduced the exact alarm permission. */
const EXACT_ALARM_API_LEVEL = 31;
/** iOS truncates a date to the second, and then rejects it unless it lies ahead. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;
/**
 * On Android, expo-notifications marks content that has neither a sound nor a vibration as silent,
 * which also suppresses its banner. From Android 8 the channel decides whether it vibrates.
 */
const SOUNDLESS_CONTENT = { sound: false, vibrate: [0, 1] };

const { AndroidImportance } = Notifications;

// Android ignores changes to these options once a device has created the channel.
const CHANNEL_OPTIONS: Record<
  NotificationChannel,
  Omit<Notifications.NotificationChannelInput, 'name'>
> = {
  parking: { importance: AndroidImportance.HIGH, enableVibrate: true },
  parkingStatus: { importance: AndroidImportance.LOW, showBadge: false },
  road: { importance: AndroidImportance.HIGH },
  driveStatus: { importance: AndroidImportance.HIGH, enableVibrate: true },
  promotion: { importance: AndroidImportance.DEFAULT },
  moderation: { importance: AndroidImportance.DEFAULT },
};

function getAlertOptions(channel: NotificationChannel): Notifications.NotificationContentInput {
  if (isPassiveChannel(channel)) return { sound: false, interruptionLevel: 'passive' };
  const { importance } = CHANNEL_OPTIONS[channel];
  return {
    ...(hasNotificationSound(channel) ? { sound: true } : SOUNDLESS_CONTENT),
    interruptionLevel: importance === AndroidImportance.HIGH ? 'timeSensitive' : 'active',
  };
}

/** A button belongs to a category, so each label needs its own. Resolves to its identifier. */
async function registerActionCategory(buttonTitle: string): Promise<string> {
  const identifier = encodeURIComponent(buttonTitle).replace(/\W/g, '_');
  await Notifications.setNotificationCategoryAsync(identifier, [
    // A killed app would otherwise miss the response.
    { identifier: ACTION_ID, buttonTitle, options: { opensAppToForeground: true } },
  ]);
  return identifier;
}

/** The identifier of a request with `replacesId` is that of the notification that it replaces. */
function getNotificationId({ identifier, content }: Notifications.NotificationRequest): string {
  const localId = content.data?.localId;
  return typeof localId === 'string' ? localId : identifier.replace(FOREIGN_ID_PREFIX, '');
}

/** Android 13 reports `denied` before its first prompt too. */
function convertPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** expo-notifications cannot read the exact alarm permission; an optional native module can. */
export function createExpoNotificationScheduler(
  canScheduleExactAlarms?: () => boolean,
): NotificationScheduler {
  // Without a handler, nothing appears while the app is in the foreground.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isPassive = request.content.data?.isPassive === true;
      return {
        shouldShowBanner: !isPassive,
        shouldShowList: true,
        shouldPlaySound: !isPassive,
        shouldSetBadge: false,
      };
    },
  });
  let handledResponseKey: string | undefined;

  return {
    async configureChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const channel of NOTIFICATION_CHANNELS) {
        await Notifications.setNotificationChannelAsync(channel, {
          ...CHANNEL_OPTIONS[channel],
          ...(!hasNotificationSound(channel) && { sound: null }),
          name: channelNames[channel],
        });
      }
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',
    async getExactAlarmPermission() {
      if (Platform.OS !== 'android' || Platform.Version < EXACT_ALARM_API_LEVEL) return 'granted';
      if (!canScheduleExactAlarms) return 'unknown';
      return canScheduleExactAlarms() ? 'granted' : 'denied';
    },
    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    async scheduleNotification({
      id,
      replacesId = id,
      channel,
      title,
      body,
      path,
      actionLabel,
      actionPath = path,
      isSticky = false,
      triggerTimeMs,
    }) {
      const categoryIdentifier = actionLabel && (await registerActionCategory(actionLabel));
      // Android stores scheduled and visible notifications apart. On iOS, one would cancel the other.
      const identifier = Platform.OS === 'android' ? replacesId : id;
      // Android discards a past date, but iOS rejects it.
      if (triggerTimeMs !== undefined && triggerTimeMs <= Date.now()) {
        return Notifications.cancelScheduledNotificationAsync(identifier);
      }
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          data: { localId: id, path, actionPath, isSticky, isPassive: isPassiveChannel(channel) },
          ...getAlertOptions(channel),
          ...(isSticky && { sticky: true, autoDismiss: false }),
          ...(categoryIdentifier && { categoryIdentifier }),
        },
        trigger:
          triggerTimeMs === undefined
            ? { channelId: channel }
            : {
                channelId: channel,
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: Math.max(triggerTimeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
              },
      });
    },
    async cancelNotifications(idPrefix) {
      for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
        if (getNotificationId(request).startsWith(idPrefix))
          await Notifications.cancelScheduledNotificationAsync(request.identifier);
      }
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (getNotificationId(request).startsWith(idPrefix))
          await Notifications.dismissNotificationAsync(request.identifier);
      }
    },
    addResponseListener(listener) {
      function handleResponse({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): void {
        // The response that launched the app can arrive both as the last response and as an event.
        const responseKey = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
        if (responseKey === handledResponseKey) return;
        handledResponseKey = responseKey;
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = notification.request;
        // Android keeps a notification visible after a tap on its button.
        if (!content.data?.isSticky) void Notifications.dismissNotificationAsync(identifier);
        const target = actionIdentifier === ACTION_ID ? 'action' : 'body';
        const path = readNotificationPath(content.data, target);
        if (path !== null) listener(path);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

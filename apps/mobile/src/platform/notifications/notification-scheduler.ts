import type { PermissionStatus } from '../permission-status';
import type { Unsubscribe } from '../subscription';

export const NOTIFICATION_CHANNELS = [
  'parking',
  'parkingStatus',
  'road',
  'driveStatus',
  'promotion',
  'moderation',
] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** A passive notification appears in the list only, without a banner or a sound. */
export function isPassiveChannel(channel: NotificationChannel): boolean {
  return channel === 'parkingStatus';
}

/** The alert player makes the sound of a road alert. */
export function hasNotificationSound(channel: NotificationChannel): boolean {
  return channel !== 'road' && !isPassiveChannel(channel);
}

/** `unknown` on Android 12 and later, unless a linked native module can read the permission. */
export type ExactAlarmPermission = 'granted' | 'denied' | 'unknown';

export interface LocalNotification {
  /** Replaces a scheduled or visible notification with the same id. */
  id: string;
  /** The id of another notification that this one replaces when it appears. Only Android can. */
  replacesId?: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app route that the notification opens. */
  path: string;
  /** The label of an action button. */
  actionLabel?: string;
  /** The app route that the action button opens. Omitted: `path`. */
  actionPath?: string;
  /** Android keeps it after a tap, and before Android 14 also after a swipe. */
  isSticky?: boolean;
  /** Omitted: shown at once. The system discards a notification whose time has passed. */
  triggerTimeMs?: number;
}

export interface NotificationScheduler {
  configureChannels(channelNames: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getExactAlarmPermission(): Promise<ExactAlarmPermission>;
  openExactAlarmSettings(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the scheduled and dismisses the visible notifications whose id starts with `idPrefix`. */
  cancelNotifications(idPrefix: string): Promise<void>;
  /** Also reports, once, the notification that launched the app. Push messages are included. */
  addResponseListener(listener: (path: string) => void): Unsubscribe;
}

import type { SmsAttempt, SmsMessage, SmsResult } from '@guide/core/parking';
import type { Unsubscribe } from '../subscription';

/** The id of `failureNotification`, which the native module also has. */
export const FAILURE_NOTIFICATION_ID = 'scheduled-sms-failure';

export interface ScheduledSms extends SmsMessage {
  id: string;
  dueAtMs: number;
  /** The gateway shows it when the send fails, since the app may not be running then. */
  failureNotification: { title: string; body: string };
}

export interface SmsGateway {
  /** False for a system composer, in which the user sends each message. */
  readonly canSendUnattended: boolean;
  /** A rejection, as on a device without SMS, equals `failed`. Calls must not overlap. */
  sendMessage(message: SmsMessage): Promise<SmsResult>;
  /** A touch shows that no composer covers the app, so a pending send resolves to `unknown`. */
  handleAppTouch(): void;
  /**
   * Replaces the one scheduled message, which outlives the process. Resolves to `false` without
   * `canSendUnattended` or a required permission.
   */
  scheduleMessage(message: ScheduledSms): Promise<boolean>;
  /** Has no effect once the send was attempted, so call `getScheduledAttempt` afterwards. */
  cancelScheduledMessage(): Promise<void>;
  /** Resolves to `null` unless the send of message `id` was attempted. */
  getScheduledAttempt(id: string): Promise<SmsAttempt | null>;
  /** Reports the completion of each scheduled send while the app is running. */
  addAttemptListener(listener: () => void): Unsubscribe;
}

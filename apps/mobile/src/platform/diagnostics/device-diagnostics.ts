import type { Language } from '@guide/core/text';
import type { NotificationChannel } from '../notifications/notification-scheduler';

export type SettingsPage =
  'batteryOptimization' | 'date' | 'powerSaver' | 'sound' | 'speech' | 'storage';

/** Reads the system settings on which alerts and reminders depend. No method shows a prompt. */
export interface DeviceDiagnostics {
  /** The system's version and the model, without the name that the user gave the device. */
  getSystemName(): string;
  isPowerSaverEnabled(): Promise<boolean>;
  /** Android's default, under which some manufacturers stop a foreground service. Never on iOS. */
  isBatteryOptimized(): Promise<boolean>;
  /** `null` on iOS, which does not disclose its Focus mode. */
  isDoNotDisturbEnabled(): Promise<boolean | null>;
  /** Whether the user has hidden or silenced `channel`, although notifications are permitted. */
  isChannelMuted(channel: NotificationChannel): Promise<boolean>;
  hasVoice(language: Language): Promise<boolean>;
  /** Android reports only the hardware, and not whether a SIM is inserted. */
  canSendSms(): Promise<boolean>;
  /** Whether the system would reject a request for the camera without a prompt. */
  isCameraBlocked(): Promise<boolean>;
  /** Absent on iOS, which has no public links to these pages. */
  openSettingsPage?: (page: SettingsPage) => Promise<void>;
}

import { getFormatter } from '@guide/core/format';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { DriveService } from '../../drive/runtime';
import type { PreferenceService } from '../../notification-preferences/runtime';
import type { ParkingService } from '../../parking/runtime';
import type { FindingCode } from './findings';

/** A worse fix cannot tell neighbouring streets apart. */
const MAX_ACCURACY_METERS = 50;
/** Allows for a tunnel of 2 km at 80 km/h. */
const MAX_FIX_GAP_MS = 90 * SECOND_MS;
const MAX_EVENT_AGE_MS = 5 * MINUTE_MS;
const MIN_FREE_BYTES = 200e6;

export interface CheckContext extends RuntimeContext {
  drive: DriveService;
  notificationPreferences: PreferenceService;
  parking: ParkingService;
  isMapAvailable: boolean;
}

/** Users share `values`, so none may hold a position, a time of day or an identifier. */
export interface Finding {
  code: FindingCode;
  values?: Record<string, string | number>;
}

type Check = (context: CheckContext) => Promise<Finding | FindingCode>;

const LOCATION_FINDINGS = {
  granted: 'passed',
  undetermined: 'locationDenied',
  denied: 'locationDenied',
  approximate: 'locationApproximate',
  disabled: 'locationDisabled',
} as const;

const PUSH_FINDINGS = {
  registered: 'passed',
  pending: 'pushPending',
  unsupported: 'pushUnsupported',
} as const;

const ALERT_CHECKS = {
  location: async ({ platform }) => LOCATION_FINDINGS[await platform.location.getPermission()],
  async gps({ location }) {
    const accuracyMeters = location.store.getState().fix?.accuracyMeters;
    if (typeof accuracyMeters !== 'number') return 'gpsMissing';
    return {
      code: accuracyMeters > MAX_ACCURACY_METERS ? 'gpsCoarse' : 'gpsPrecise',
      values: { meters: Math.ceil(accuracyMeters) },
    };
  },
  async voice({ drive, i18n, platform }) {
    if (!drive.settings.store.getState().isVoiceEnabled) return 'voiceDisabled';
    return (await platform.diagnostics.hasVoice(getAppLanguage(i18n))) ? 'passed' : 'voiceMissing';
  },
  eventTypes: async ({ notificationPreferences }) =>
    notificationPreferences.store.getState().mutedRoadTypes.length > 0 ? 'typesMuted' : 'passed',
  async banners({ platform: { diagnostics, notifications } }) {
    const isMuted =
      (await notifications.getPermission()) !== 'granted' ||
      (await diagnostics.isChannelMuted('road')) ||
      (await diagnostics.isChannelMuted('driveStatus'));
    return isMuted ? 'bannersMuted' : 'passed';
  },
  powerSaver: async ({ platform }) =>
    (await platform.diagnostics.isPowerSaverEnabled()) ? 'powerSaver' : 'disabled',
  batteryOptimization: async ({ platform }) =>
    (await platform.diagnostics.isBatteryOptimized()) ? 'batteryOptimized' : 'passed',
  async background({ drive, i18n }) {
    const { durationMs, maxGapMs } = drive.backgroundStore.getState();
    if (durationMs < MINUTE_MS) return 'backgroundUntested';
    return {
      code: maxGapMs > MAX_FIX_GAP_MS ? 'backgroundGap' : 'backgroundSteady',
      values: {
        duration: getFormatter(getAppLanguage(i18n)).formatDuration(durationMs),
        gapSeconds: Math.round(maxGapMs / SECOND_MS),
      },
    };
  },
  streets: ({ installedMap }) =>
    installedMap.loadStreetNetwork().then(
      () => (installedMap.store.getState().isSample ? 'sampleData' : 'passed'),
      () => 'streetsUnreadable',
    ),
  async events({ connectivity, platform, publicData }) {
    const { isOffline, isUpdateRequired, hasSkippedRecords } = connectivity.store.getState();
    if (isUpdateRequired || hasSkippedRecords) return 'updateRequired';
    const ageMs = platform.clock.getTimeMs() - publicData.roadEvents.store.getState().syncedAtMs;
    return isOffline || ageMs > MAX_EVENT_AGE_MS ? 'eventsOutdated' : 'passed';
  },
} satisfies Record<string, Check>;

const REMINDER_CHECKS = {
  async notifications({ platform: { diagnostics, notifications } }) {
    const permission = await notifications.getPermission();
    if (permission === 'undetermined') return 'notificationsUndetermined';
    if (permission === 'denied') return 'notificationsDenied';
    return (await diagnostics.isChannelMuted('parking')) ? 'remindersMuted' : 'passed';
  },
  async doNotDisturb({ platform }) {
    const isEnabled = await platform.diagnostics.isDoNotDisturbEnabled();
    if (isEnabled === null) return 'focusUnknown';
    return isEnabled ? 'doNotDisturb' : 'disabled';
  },
  async exactAlarms({ parking, platform }) {
    const permission = await platform.notifications.getExactAlarmPermission();
    if (permission === 'granted') return 'passed';
    // Android 14 denies it until the user has been to its settings page.
    const { hasOpenedAlarmSettings } = parking.preferences.store.getState();
    return permission === 'unknown' && hasOpenedAlarmSettings ? 'alarmsUnknown' : 'alarmsDenied';
  },
  clock: async ({ referenceClock }) =>
    referenceClock.store.getState().offsetMs === 0 ? 'passed' : 'clockWrong',
} satisfies Record<string, Check>;

const OTHER_CHECKS = {
  sms: async ({ platform }) =>
    (await platform.diagnostics.canSendSms()) ? 'passed' : 'smsUnavailable',
  push: async ({ notificationPreferences, platform }) =>
    (await platform.notifications.getPermission()) === 'granted'
      ? PUSH_FINDINGS[notificationPreferences.getPushStatus()]
      : 'pushBlocked',
  map: async ({ isMapAvailable }) => (isMapAvailable ? 'passed' : 'mapUnavailable'),
  navigator: async ({ platform }) =>
    (await platform.links.listNavigators()).length > 0 ? 'passed' : 'navigatorMissing',
  camera: async ({ platform }) =>
    (await platform.diagnostics.isCameraBlocked()) ? 'cameraBlocked' : 'passed',
  storage: async ({ platform }) =>
    (await platform.mapStorage.getFreeBytes()) < MIN_FREE_BYTES ? 'storageLow' : 'passed',
} satisfies Record<string, Check>;

/** The checks that decide each verdict. */
export const CHECK_GROUPS = { alerts: ALERT_CHECKS, reminders: REMINDER_CHECKS };
export type GroupName = keyof typeof CHECK_GROUPS;

export type CheckName = keyof (typeof ALERT_CHECKS & typeof REMINDER_CHECKS & typeof OTHER_CHECKS);
export const CHECKS: Record<CheckName, Check> = {
  ...ALERT_CHECKS,
  ...REMINDER_CHECKS,
  ...OTHER_CHECKS,
};

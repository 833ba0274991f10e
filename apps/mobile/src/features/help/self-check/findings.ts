import type { SettingsPage } from '../../../platform/diagnostics/device-diagnostics';

/** In descending severity. The app cannot tell whether an `unknown` setting is right. */
export const STATUSES = ['failed', 'warning', 'unknown', 'passed'] as const;
export type Status = (typeof STATUSES)[number];

/** What the button of a finding opens. */
export type Remedy =
  | {
      type:
        | 'locationAccess'
        | 'notificationPrompt'
        | 'alarmSettings'
        | 'appSettings'
        | 'store'
        | 'voiceSwitch';
    }
  | { type: 'systemSettings'; page: SettingsPage }
  | { type: 'route'; path: string };

const APP_SETTINGS = { type: 'appSettings' } as const;
const LOCATION_ACCESS = { type: 'locationAccess' } as const;

function createSettingsWarning(page: SettingsPage) {
  return { status: 'warning', remedy: { type: 'systemSettings', page } } as const;
}

const FINDINGS = {
  passed: { status: 'passed' },
  disabled: { status: 'passed' },
  unreadable: { status: 'warning' },
  locationDisabled: { status: 'failed', remedy: LOCATION_ACCESS },
  locationDenied: { status: 'failed', remedy: LOCATION_ACCESS },
  locationApproximate: { status: 'failed', remedy: LOCATION_ACCESS },
  gpsPrecise: { status: 'passed' },
  gpsCoarse: { status: 'unknown' },
  gpsMissing: { status: 'unknown' },
  voiceDisabled: { status: 'failed', remedy: { type: 'voiceSwitch' } },
  voiceMissing: createSettingsWarning('speech'),
  typesMuted: { status: 'warning', remedy: { type: 'route', path: '/notification-preferences' } },
  powerSaver: createSettingsWarning('powerSaver'),
  batteryOptimized: createSettingsWarning('batteryOptimization'),
  backgroundUntested: { status: 'unknown' },
  backgroundSteady: { status: 'passed' },
  backgroundGap: { status: 'warning', remedy: APP_SETTINGS },
  streetsUnreadable: createSettingsWarning('storage'),
  sampleData: { status: 'warning' },
  eventsOutdated: { status: 'warning' },
  updateRequired: { status: 'warning', remedy: { type: 'store' } },
  notificationsUndetermined: { status: 'failed', remedy: { type: 'notificationPrompt' } },
  notificationsDenied: { status: 'failed', remedy: APP_SETTINGS },
  remindersMuted: { status: 'failed', remedy: APP_SETTINGS },
  bannersMuted: { status: 'warning', remedy: APP_SETTINGS },
  doNotDisturb: createSettingsWarning('sound'),
  focusUnknown: { status: 'unknown', remedy: APP_SETTINGS },
  alarmsDenied: { status: 'warning', remedy: { type: 'alarmSettings' } },
  alarmsUnknown: { status: 'unknown', remedy: { type: 'alarmSettings' } },
  clockWrong: createSettingsWarning('date'),
  smsUnavailable: { status: 'failed' },
  pushBlocked: { status: 'warning', remedy: APP_SETTINGS },
  pushPending: { status: 'warning' },
  pushUnsupported: { status: 'warning', remedy: { type: 'store' } },
  mapUnavailable: { status: 'warning', remedy: { type: 'store' } },
  navigatorMissing: { status: 'warning' },
  cameraBlocked: { status: 'warning', remedy: APP_SETTINGS },
  storageLow: createSettingsWarning('storage'),
} satisfies Record<string, FindingTraits>;

export type FindingCode = keyof typeof FINDINGS;

export interface FindingTraits {
  status: Status;
  remedy?: Remedy;
}

export function getFindingTraits(code: FindingCode): FindingTraits {
  return FINDINGS[code];
}

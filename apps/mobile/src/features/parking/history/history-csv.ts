import { formatCsv } from '@guide/core/csv';
import type { ParkingRecord } from '@guide/core/parking';
import { formatTimestamp, toLocalTimeMs } from '@guide/core/time';
import type { i18n as I18n } from 'i18next';
import { getAppLanguage } from '../../../i18n/app-language';

const COLUMN_NAMES = [
  'startAt',
  'endAt',
  'plate',
  'zoneCode',
  'city',
  'smsNumber',
  'state',
  'isStartConfirmed',
  'costEstimate',
  'costAccuracy',
] as const;

/** Returns YYYY-MM-DD HH:MM:SS, which spreadsheets read as a date in every locale. */
function formatLocalTime(timestamp: string): string {
  return formatTimestamp(toLocalTimeMs(Date.parse(timestamp)))
    .slice(0, 19)
    .replace('T', ' ');
}

export function formatHistoryCsv(records: readonly ParkingRecord[], i18n: I18n): string {
  const t = i18n.getFixedT(null, 'parking', 'history');
  const headers = t('columns', { returnObjects: true });
  const rows = records.map((record) => ({
    ...record,
    startAt: formatLocalTime(record.startAt),
    endAt: record.endAt && formatLocalTime(record.endAt),
    state: t(`states.${record.state}`),
    isStartConfirmed: t(record.isStartConfirmed ? 'yes' : 'no'),
    costAccuracy: t(`accuracies.${record.costAccuracy ?? 'estimate'}`),
  }));
  return formatCsv(
    [headers, ...rows].map((row) => COLUMN_NAMES.map((column) => row[column])),
    getAppLanguage(i18n),
  );
}

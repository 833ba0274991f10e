import type { Coordinates } from '@guide/core/geo';
import {
  clearInapplicableFields,
  listReportPeriodIssues,
  type RoadEventType,
} from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import type { ReportInput } from '../road-event-service';

export interface ReportDraft extends Pick<ReportInput, 'heading' | 'speedLimit' | 'isFixed'> {
  type: RoadEventType | null;
  position: Coordinates | null;
  endTimeMs: number | null;
  note: string;
}

export const EMPTY_DRAFT: ReportDraft = { type: null, position: null, endTimeMs: null, note: '' };

/** Returns the report, or the name of the first missing or invalid field. */
export function parseDraft(
  { type, position, note, endTimeMs, ...fields }: ReportDraft,
  timeMs: number,
) {
  if (!type) return 'type';
  if (!position) return 'position';
  const report = clearInapplicableFields<ReportInput>({
    ...fields,
    type,
    lat: position.lat,
    lon: position.lon,
    note: note.trim() || undefined,
    validTo: endTimeMs === null ? undefined : formatTimestamp(endTimeMs),
  });
  return listReportPeriodIssues(report, timeMs).length > 0 ? 'endTime' : report;
}

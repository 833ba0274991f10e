import type { Coordinates } from '@guide/core/geo';
import {
  clearInapplicableFields,
  hazardSubtypeSchema,
  listReportPeriodIssues,
  type RoadEventType,
} from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import type { OwnReport } from '../event-overlay';
import type { ReportInput } from '../road-event-service';
import type { RoadSide } from './road-side';

export interface ReportDraft extends Pick<
  ReportInput,
  'subtype' | 'speedLimit' | 'isFixed' | 'replacesId' | 'validFrom'
> {
  type: RoadEventType | null;
  position: Coordinates | null;
  side: RoadSide;
  /** Selects the reporter's own side of the road. Absent for a reporter who stands. */
  travelHeading?: number;
  endTimeMs: number | null;
  note: string;
}

export const EMPTY_DRAFT: ReportDraft = {
  type: null,
  position: null,
  side: 'both',
  endTimeMs: null,
  note: '',
};

export function createCorrectionDraft(report: OwnReport): ReportDraft {
  const { id, type, lat, lon, heading, speedLimit, isFixed, validFrom, requestedValidTo } = report;
  return {
    replacesId: id,
    type,
    subtype: hazardSubtypeSchema.safeParse(report.subtype).data,
    position: { lat, lon },
    side: heading === undefined ? 'both' : 'own',
    travelHeading: heading,
    speedLimit,
    isFixed,
    validFrom,
    endTimeMs: requestedValidTo ? Date.parse(requestedValidTo) : null,
    note: report.note ?? '',
  };
}

/** Returns the report, or the name of the first missing or invalid field. */
export function parseDraft(draft: ReportDraft, heading: number | undefined, timeMs: number) {
  const { type, subtype, position, speedLimit, isFixed, note, replacesId, validFrom, endTimeMs } =
    draft;
  if (!type) return 'type';
  if (!position) return 'position';
  const report = clearInapplicableFields<ReportInput>({
    replacesId,
    type,
    subtype,
    lat: position.lat,
    lon: position.lon,
    heading,
    speedLimit,
    isFixed,
    note: note.trim() || undefined,
    validFrom,
    validTo: endTimeMs === null ? undefined : formatTimestamp(endTimeMs),
  });
  return listReportPeriodIssues(report, timeMs).length > 0 ? 'endTime' : report;
}

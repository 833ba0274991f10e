import type { Coordinates } from '@guide/core/geo';
import { isCameraType, isClosureEndValid, type RoadEventType } from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import type { ReportInput } from '../road-event-service';

export interface ReportDraft extends Pick<ReportInput, 'heading' | 'speedLimit' | 'isFixed'> {
  type: RoadEventType | null;
  position: Coordinates | null;
  endTimeMs: number | null;
  note: string;
}

export const EMPTY_DRAFT: ReportDraft = { type: null, position: null, endTimeMs: null, note: '' };

/** Returns the report, or the name of the first field that still needs a value. */
export function parseDraft(
  { type, position, heading, note, endTimeMs, ...cameraValues }: ReportDraft,
  timeMs: number,
) {
  if (!type) return 'type';
  if (!position) return 'position';
  const report: ReportInput = {
    type,
    lat: position.lat,
    lon: position.lon,
    heading,
    note: note.trim() || undefined,
  };
  if (isCameraType(type)) return { ...report, ...cameraValues };
  if (type !== 'closure') return report;
  if (endTimeMs === null || !isClosureEndValid(timeMs, endTimeMs)) return 'endTime';
  return { ...report, validTo: formatTimestamp(endTimeMs) };
}

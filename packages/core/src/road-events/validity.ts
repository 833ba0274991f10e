import type { RoadEvent } from './road-event';

export function isRoadEventActive(
  event: Pick<RoadEvent, 'status' | 'validFrom' | 'validTo'>,
  timeMs: number,
): boolean {
  return (
    event.status === 'active' &&
    Date.parse(event.validFrom) <= timeMs &&
    (event.validTo === undefined || timeMs < Date.parse(event.validTo))
  );
}

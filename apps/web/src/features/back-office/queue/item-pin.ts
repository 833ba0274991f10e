import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import type { Coordinates } from '@guide/core/geo';
import type { LegendKind } from '@guide/design/map-style';

/** Returns the pin as it would be after the approval. */
export function getItemPin({
  content,
  place,
  roadEvent,
}: QueueItem): { kind: LegendKind; position: Coordinates } | undefined {
  if (roadEvent) return { kind: `event:${roadEvent.type}`, position: roadEvent };
  if ('event' in content) return { kind: `place:${content.event.kind}`, position: content.event };
  if ('place' in content)
    return { kind: `place:${content.place.category}`, position: content.place };
  if ('listing' in content)
    return { kind: `place:${content.listing.category}`, position: content.listing };
  return place && { kind: `place:${place.category}`, position: place };
}

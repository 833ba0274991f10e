import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { getFormatter } from '@guide/core/format';
import { getDirectionName, getRoadEventPhase, type RoadEvent } from '@guide/core/road-events';
import * as texts from '@guide/design/texts/hu';
import { eq } from 'drizzle-orm';
import type { LinkPreviewRoute } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { convertToRoadEvent, listEventRows, matchEventsWithRow } from './event-rows';
import { roadEvents } from './tables';

// A crawler's Accept-Language is not the recipient's, so every preview is Hungarian.
const { formatDateTime, formatRoadLocation } = getFormatter('hu');

function formatTitle({ type, subtype, street, settlement }: RoadEvent): string {
  const name = subtype ? texts.roadEventSubtypes[subtype] : texts.roadEventTypes[type];
  return [name, formatRoadLocation(street, settlement)].filter(Boolean).join(': ');
}

/** A preview stays in its chat, so it gives the date, and never calls an event active. */
function formatDescription(event: RoadEvent, nowMs: number): string {
  const phase = getRoadEventPhase(event, nowMs);
  return [
    phase !== 'active' && texts.roadEventBadges[phase],
    event.isFixed ? texts.roadEventBadges.fixed : formatDateTime(Date.parse(event.validFrom)),
    texts.directions[getDirectionName(event.heading)],
    event.note,
    event.source && `${texts.roadEventFields.source}: ${event.source}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function createEventPreviewRoute({
  clock,
  database,
  settings,
}: ServerContext): LinkPreviewRoute {
  return {
    path: '/road-events/:id',
    async findPreview(params) {
      const id = roadEventRoutes.getEvent.params.safeParse(params).data?.id;
      if (!id) return undefined;
      const [rows] = await listEventRows(database, matchEventsWithRow(eq(roadEvents.id, id)));
      if (!rows) return undefined;
      const event = convertToRoadEvent(rows);
      return {
        title: formatTitle(event),
        description: formatDescription(event, clock.getTimeMs()),
        siteName: texts.product.name,
        url: `${settings.publicUrl}/road-events/${event.id}`,
        imageUrl: `${settings.publicUrl}/assets/app-icon.png`,
      };
    },
  };
}

import type { CalendarEntry } from '@guide/core/calendar';
import type { CardProgram } from '@guide/core/club';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { parkingRoutes } from '@guide/core/contracts/parking';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { ParkingRule, ParkingZone } from '@guide/core/parking';
import type { Promotion } from '@guide/core/promotions';
import type { RoadEvent } from '@guide/core/road-events';
import { placeTable } from '../places/place-table';
import { defineJsonFeedTable } from './json-feed-table';

/** The feeds that the app replicates in full, so that no request reveals the user's position. */
export const PUBLIC_FEEDS = {
  places: { route: placeRoutes.listChanges, table: placeTable },
  roadEvents: {
    route: roadEventRoutes.listChanges,
    table: defineJsonFeedTable<RoadEvent>('road_events'),
    tracksSyncTime: true,
  },
  parkingZones: {
    route: parkingRoutes.listZoneChanges,
    table: defineJsonFeedTable<ParkingZone>('parking_zones'),
  },
  parkingRules: {
    route: parkingRoutes.listRuleChanges,
    table: defineJsonFeedTable<ParkingRule>('parking_rules'),
  },
  swappedDays: {
    route: parkingRoutes.listSwappedDayChanges,
    table: defineJsonFeedTable<CalendarEntry>('swapped_days'),
  },
  promotions: {
    route: promotionRoutes.listChanges,
    table: defineJsonFeedTable<Promotion>('promotions'),
  },
  cardPrograms: {
    route: cardProgramRoutes.listChanges,
    table: defineJsonFeedTable<CardProgram>('card_programs'),
  },
};

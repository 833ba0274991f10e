import {
  formatTimestamp,
  fromLocalTimeMs,
  getDayStartMs,
  HOUR_MS,
  toLocalTimeMs,
} from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { createPlace, updatePlace } from '../../src/modules/places';
import { places } from '../../src/modules/places/tables';
import type { ServerContext } from '../../src/server-module';
import { createDemoId } from './demo-id';

/** `startHour` counts from the start of today in Hungary. */
const DEMO_EVENTS = [
  {
    kind: 'attraction',
    name: 'Kézműves vásár a Bazilikánál',
    address: 'Budapest, Szent István tér',
    lat: 47.5007,
    lon: 19.0528,
    description: 'Fazekasok, mézeskalácsosok és esti koncertek.',
    startHour: 0,
    durationHours: 92,
  },
  {
    kind: 'attraction',
    name: 'Fényfestés a Várban',
    address: 'Budapest, Szent György tér',
    lat: 47.4975,
    lon: 19.0378,
    description: 'Félóránként ismétlődő vetítés a palota falán.',
    startHour: 5 * 24 + 19,
    durationHours: 3,
  },
  {
    kind: 'cycling',
    name: 'Családi tekerés a Duna mentén',
    address: 'Budapest, Batthyány tér',
    lat: 47.5065,
    lon: 19.0387,
    description: '18 kilométer kényelmes tempóban, végig kerékpárúton.',
    startHour: 2 * 24 + 9,
    durationHours: 4,
  },
  {
    kind: 'cycling',
    name: 'Ingyenes bringaszerviz',
    address: 'Budapest, Hősök tere',
    lat: 47.5146,
    lon: 19.0771,
    description: 'Fék- és váltóbeállítás, lámpaellenőrzés.',
    startHour: 8 * 24 + 14,
    durationHours: 4,
  },
  {
    kind: 'org_notice',
    name: 'Terelés a budai rakparti kerékpárúton',
    address: 'Budapest, Bem rakpart',
    lat: 47.5035,
    lon: 19.0398,
    description:
      'A Minta Kerékpáros Egyesület közleménye: a burkolatjavítás idején a Fő utca felé kerülj.',
    startHour: 0,
    durationHours: 14 * 24,
  },
] as const;

/** Sets the events' dates relative to the current day at every start. */
export function seedDemoEvents({ database, clock }: ServerContext): Promise<void> {
  const localMidnightMs = getDayStartMs(toLocalTimeMs(clock.getTimeMs()));
  const formatHour = (hour: number) =>
    formatTimestamp(fromLocalTimeMs(localMidnightMs + hour * HOUR_MS));

  return database.transaction(async (transaction) => {
    for (const { kind, startHour, durationHours, ...venue } of DEMO_EVENTS) {
      const id = createDemoId(venue.name);
      const savePlace =
        (await transaction.$count(places, eq(places.id, id))) > 0 ? updatePlace : createPlace;
      await savePlace(
        transaction,
        {
          ...venue,
          id,
          category: kind === 'attraction' ? kind : 'cycling',
          source: 'provider',
          status: 'live',
          event: {
            kind,
            startAt: formatHour(startHour),
            endAt: formatHour(startHour + durationHours),
          },
          isSample: true,
        },
        clock,
      );
    }
  });
}

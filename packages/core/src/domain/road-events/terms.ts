import { getCompassPoint } from '../../lib/geo';
import type { Language } from '../../lib/text';
import type { RoadEvent } from './road-event';
import type { RoadEventType } from './road-event-types';
import type { RoadEventSubtype } from './subtypes';

const ENGLISH_TERMS = {
  types: {
    speedcam: 'Speed camera',
    superSpeedcam: 'Super speed camera',
    police: 'Police check',
    authorityCheck: 'Authority check',
    accident: 'Accident',
    closure: 'Road closure',
  } satisfies Record<RoadEventType, string>,
  subtypes: {
    averageSpeed: 'Average speed camera',
    redLight: 'Red-light camera',
    speedAndRedLight: 'Speed and red-light camera',
  } satisfies Record<RoadEventSubtype, string>,
  badges: {
    active: 'Active',
    pending: 'Pending',
    stale: 'May be out of date',
    planned: 'Planned',
    ended: 'Ended',
    fixed: 'Fixed',
    mobile: 'Mobile',
  },
  directions: {
    both: 'Both directions',
    north: 'Northbound',
    northEast: 'North-east',
    east: 'Eastbound',
    southEast: 'South-east',
    south: 'Southbound',
    southWest: 'South-west',
    west: 'Westbound',
    northWest: 'North-west',
  },
};

/** The part of the translations that the app and the website have in common. */
export const ROAD_EVENT_TERMS: Record<Language, typeof ENGLISH_TERMS> = {
  en: ENGLISH_TERMS,
  hu: {
    types: {
      speedcam: 'Traffipax',
      superSpeedcam: 'Szupertraffipax',
      police: 'Rendőri ellenőrzés',
      authorityCheck: 'Hatósági ellenőrzés',
      accident: 'Baleset',
      closure: 'Útlezárás',
    },
    subtypes: {
      averageSpeed: 'Átlagsebesség-mérő',
      redLight: 'Piroslámpa-kamera',
      speedAndRedLight: 'Traffipax és piroslámpa-kamera',
    },
    badges: {
      active: 'Aktív',
      pending: 'Küldésre vár',
      stale: 'Lehet, hogy elavult',
      planned: 'Tervezett',
      ended: 'Véget ért',
      fixed: 'Telepített',
      mobile: 'Mobil',
    },
    directions: {
      both: 'Mindkét irány',
      north: 'Észak felé',
      northEast: 'Északkelet felé',
      east: 'Kelet felé',
      southEast: 'Délkelet felé',
      south: 'Dél felé',
      southWest: 'Délnyugat felé',
      west: 'Nyugat felé',
      northWest: 'Északnyugat felé',
    },
  },
};

/** Returns the key of an event's name: that of its subtype, else that of its type. */
export function getEventNameKey({ type, subtype }: Pick<RoadEvent, 'type' | 'subtype'>) {
  return subtype ? (`subtypes.${subtype}` as const) : (`types.${type}` as const);
}

/** Returns the key in `directions` for an event's heading. */
export function getDirectionName(heading: number | undefined) {
  return heading === undefined ? 'both' : getCompassPoint(heading);
}

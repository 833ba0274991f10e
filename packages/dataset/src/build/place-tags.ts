import type { SourcePlace } from '@guide/core/dataset';
import type { CarPark, PlaceCategory } from '@guide/core/places';
import type { StreetLookup } from '@guide/streets';
import { getCenter } from './geometry';
import {
  extractAliases,
  getCarAccess,
  parseCountTag,
  type OsmFeature,
  type OsmTags,
} from './osm-feature';
import { extractSight } from './sight-tags';

/** The first matching rule gives the category. A rule without `values` matches any value. */
const CATEGORY_RULES: { key: string; values?: string[]; category: PlaceCategory }[] = [
  { key: 'amenity', values: ['atm'], category: 'atm' },
  { key: 'amenity', values: ['pharmacy'], category: 'pharmacy' },
  { key: 'amenity', values: ['police'], category: 'police' },
  { key: 'amenity', values: ['parking'], category: 'carpark' },
  { key: 'amenity', values: ['bicycle_rental', 'bicycle_repair_station'], category: 'cycling' },
  { key: 'shop', values: ['bicycle'], category: 'cycling' },
  { key: 'shop', values: ['tobacco'], category: 'tobacco' },
  {
    key: 'tourism',
    values: ['attraction', 'museum', 'gallery', 'viewpoint', 'zoo', 'aquarium', 'theme_park'],
    category: 'attraction',
  },
  { key: 'historic', values: ['castle', 'ruins', 'monument'], category: 'attraction' },
  { key: 'amenity', values: ['theatre', 'public_bath'], category: 'attraction' },
  { key: 'amenity', values: ['fuel'], category: 'fuel' },
  { key: 'amenity', values: ['marketplace'], category: 'shop' },
  { key: 'shop', category: 'shop' },
];
const PUBLIC_ACCESS_VALUES = new Set(['yes', 'public', 'permissive', 'designated']);
const VISITOR_ACCESS_VALUES = new Set(['customers', 'destination', 'unknown']);
/** Spaces along a street belong to its parking zone, whatever their own `fee` tag says. */
const STREET_PARKING_TYPES = new Set([
  'street_side',
  'lane',
  'on_kerb',
  'half_on_kerb',
  'shoulder',
]);
const HOURLY_CHARGE_PATTERN = /^(\d[\d ]{0,6})(?:HUF|Ft) ?\/ ?(?:1 ?)?(?:h|hour|óra)$/i;

export const PLACE_AREA_TAGS = [
  'atm=yes',
  ...CATEGORY_RULES.map(({ key, values }) => (values ? `${key}=${values.join(',')}` : key)),
];

/** Such a machine pays out no cash from a bank account. Many have only their name to show it. */
function isCryptoMachine(tags: OsmTags): boolean {
  const names = [tags.name, tags.brand, tags.operator].join(' ');
  return tags['currency:XBT'] === 'yes' || /coin|crypto|kripto/i.test(names);
}

function findCategory(tags: OsmTags): PlaceCategory | undefined {
  const category = CATEGORY_RULES.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && (values?.includes(value) ?? true);
  })?.category;
  switch (category) {
    case 'carpark': {
      const access = getCarAccess(tags);
      const isOpen = PUBLIC_ACCESS_VALUES.has(access) || VISITOR_ACCESS_VALUES.has(access);
      return isOpen && !STREET_PARKING_TYPES.has(tags.parking ?? '') ? category : undefined;
    }
    case 'atm':
      return isCryptoMachine(tags) ? undefined : category;
    case 'shop':
      return (tags.name ?? tags.brand) && tags.shop !== 'vacant' ? category : undefined;
    case 'attraction':
      // An `animal` is an enclosure in a zoo.
      return tags.name && tags.attraction !== 'animal' ? category : undefined;
    default:
      return category;
  }
}

function findTariffPerHour(tags: OsmTags): number | undefined {
  if (tags['charge:conditional']) return undefined;
  if (tags.charge) {
    const amount = HOURLY_CHARGE_PATTERN.exec(tags.charge)?.[1];
    return amount === undefined ? undefined : Number(amount.replaceAll(' ', ''));
  }
  const isFreeForEveryone =
    tags.fee === 'no' && !tags['fee:conditional'] && PUBLIC_ACCESS_VALUES.has(getCarAccess(tags));
  return isFreeForEveryone ? 0 : undefined;
}

function extractCarPark(tags: OsmTags): CarPark {
  const tariffPerHour = findTariffPerHour(tags);
  const isParkAndRide = tags.park_ride ? tags.park_ride !== 'no' : tags.name?.includes('P+R');
  // `fee` can also list the paid hours.
  const hasFee = Boolean(tags.charge) || !['no', 'unknown', 'donation'].includes(tags.fee ?? 'no');
  return {
    tariffPerHour,
    hasFee: (hasFee && tariffPerHour === undefined) || undefined,
    tariffNote: tariffPerHour === undefined ? tags.charge : undefined,
    isParkAndRide: isParkAndRide || undefined,
    capacity: parseCountTag(tags.capacity),
  };
}

function formatAddress(tags: OsmTags): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? '';
  return [
    [tags['addr:postcode'], tags['addr:city']],
    [street, tags['addr:housenumber']],
  ]
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** Returns the first of the semicolon-separated values of `key` or `contact:key`. */
function findContact(tags: OsmTags, key: string): string | undefined {
  return (tags[key] ?? tags[`contact:${key}`])?.split(';')[0]?.trim() || undefined;
}

function findWebsite(tags: OsmTags): string | undefined {
  const website = findContact(tags, 'website');
  if (!website) return undefined;
  const url = /^https?:\/\//i.test(website) ? website : `https://${website}`;
  return URL.canParse(url) ? url : undefined;
}

function joinSearchTerms(terms: (string | undefined)[]): string | undefined {
  return terms.filter(Boolean).join(' ') || undefined;
}

/** Adds the street and settlement to `searchTerms` where `address` lacks them, as it usually does. */
export function addLocationTerms(place: SourcePlace, streetLookup: StreetLookup): SourcePlace {
  const street = streetLookup.findStreet(place);
  const locationTerms = [place.address ? undefined : street?.name, street?.settlement];
  const missingTerms = locationTerms.filter((term) => term && !place.address.includes(term));
  return { ...place, searchTerms: joinSearchTerms([place.searchTerms, ...missingTerms]) };
}

/** Returns the feature's own place, and a second one for its ATM if it has `atm=yes`. */
export function extractPlaces({ id, tags, geometry }: OsmFeature): SourcePlace[] {
  const category = findCategory(tags);
  const hasSeparateAtm = tags.atm === 'yes' && category !== 'atm';
  if (geometry.type === 'LineString' || (!category && !hasSeparateAtm)) return [];

  const commonFields = {
    name: tags.name ?? tags.brand ?? (category === 'atm' ? tags.operator : undefined) ?? '',
    ...getCenter(geometry),
    address: formatAddress(tags),
    searchTerms: joinSearchTerms(
      [tags['name:en'], tags.old_name, ...extractAliases(tags)].filter(
        (name) => name !== tags.name,
      ),
    ),
  };
  const places: SourcePlace[] = [];
  if (category) {
    places.push({
      ...commonFields,
      category,
      sourceId: id,
      brand: tags.brand ?? (category === 'atm' ? tags.operator : undefined),
      phone: findContact(tags, 'phone') ?? findContact(tags, 'mobile'),
      website: findWebsite(tags),
      email: findContact(tags, 'email'),
      hours: tags.opening_hours,
      carPark: category === 'carpark' ? extractCarPark(tags) : undefined,
      sight: category === 'attraction' ? extractSight(tags) : undefined,
    });
  }
  // The hours of a bank do not apply to its ATM.
  if (hasSeparateAtm) {
    const hours = tags['opening_hours:atm'];
    places.push({ ...commonFields, category: 'atm', sourceId: `${id}/atm`, hours });
  }
  return places;
}

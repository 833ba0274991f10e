import { getDistanceMeters, offsetCoordinates, type Coordinates } from '@guide/core/geo';
import {
  splitAddressWords,
  type AddressStreet,
  type House,
  type Locality,
} from '@guide/streets/addresses';
import type { SourceSettlement } from '../dataset-files';
import { DESTINATION_AREA_TAGS, getDestinationName, getMentionedStreet } from './address-tags';
import { getCenter } from './geometry';
import { createLocalityCollector, DISTRICT_AREA_TAGS } from './locality-collector';
import type { OsmFeature, OsmGeometry, OsmTags, Position } from './osm-feature';
import { addShortNames } from './short-names';

const HOUSE_NUMBER_PATTERN = /^(\d{1,5})(\D.{0,9})?$/;
const POSTCODE_PATTERN = /^[1-9]\d{3}$/;
/** Below this share of both a postcode's and a locality's addresses, their pairing is a tagging error. */
const MIN_POSTCODE_SHARE = 0.1;
/** Districts border on the middle of a street, which then belongs to both. */
const DISTRICT_MARGIN_METERS = 20;
const MARGIN_HEADINGS_DEGREES = [0, 90, 180, 270];

export const ADDRESS_AREA_TAGS = [
  'addr:housenumber',
  ...DESTINATION_AREA_TAGS,
  ...DISTRICT_AREA_TAGS,
];

/** A point in the middle of a way or an area. An area's length is that of its outline. */
interface WayPoint extends Coordinates {
  lengthMeters: number;
}

interface StreetParts {
  ways: WayPoint[];
  houses: (House & { postcode?: number })[];
  /** The objects that only refer to the street. */
  mentions: Coordinates[];
}

interface LocatedParts extends StreetParts {
  name: string;
  locality: Locality;
}

function getOrCreate<TKey, TValue>(map: Map<TKey, TValue>, key: TKey, createValue: () => TValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key)!;
}

function createStreetParts(): StreetParts {
  return { ways: [], houses: [], mentions: [] };
}

function measureLengthMeters(positions: readonly Position[]): number {
  const points = positions.map(([lon, lat]) => ({ lat, lon }));
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceMeters(points[index]!, point), 0);
}

function createWayPoint(geometry: OsmGeometry): WayPoint {
  if (geometry.type !== 'LineString') {
    const outline = geometry.type === 'Point' ? [] : (geometry.coordinates[0]?.[0] ?? []);
    return { ...getCenter(geometry), lengthMeters: measureLengthMeters(outline) };
  }
  const { coordinates } = geometry;
  const [startLon, startLat] = coordinates[(coordinates.length - 1) >> 1]!;
  const [endLon, endLat] = coordinates[coordinates.length >> 1]!;
  return {
    lat: (startLat + endLat) / 2,
    lon: (startLon + endLon) / 2,
    lengthMeters: measureLengthMeters(coordinates),
  };
}

function extractHouses(tags: OsmTags, { lat, lon }: Coordinates): StreetParts['houses'] {
  const postcodeTag = tags['addr:postcode'] ?? '';
  const postcode = POSTCODE_PATTERN.test(postcodeTag) ? Number(postcodeTag) : undefined;
  return (tags['addr:housenumber'] ?? '').split(/[;,]/).flatMap((text) => {
    const [, digits, suffix = ''] = HOUSE_NUMBER_PATTERN.exec(text.trim().replace(/\.$/, '')) ?? [];
    if (digits === undefined) return [];
    return { number: Number(digits), suffix: suffix.replace(/ ?[-–] ?/, '-'), lat, lon, postcode };
  });
}

/** Returns the point nearest to the centroid, which itself lies off a curved street. */
function findCentralPoint(points: readonly Coordinates[]): Coordinates {
  const centroid = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  const { lat, lon } = points.reduce((best, point) =>
    getDistanceMeters(centroid, point) < getDistanceMeters(centroid, best) ? point : best,
  );
  return { lat, lon };
}

/** A stop named "Kossuth tér" adds no street to a settlement that has a Kossuth Lajos tér. */
function omitRedundantMentions(streets: readonly LocatedParts[]): LocatedParts[] {
  const isMapped = ({ ways, houses }: StreetParts) => ways.length + houses.length > 0;
  function getKey({ name, locality }: LocatedParts): string {
    const words = splitAddressWords(name.replace(/ u\.?$/, ' utca'));
    return [(locality.parent ?? locality).name, words[0], words.at(-1)].join();
  }
  const mappedKeys = new Set(streets.filter(isMapped).map(getKey));
  return streets.filter((street) => isMapped(street) || !mappedKeys.has(getKey(street)));
}

function assignPostcodes(streets: readonly LocatedParts[]): void {
  const countsByLocality = new Map<Locality, Map<number, number>>();
  const totals = new Map<Locality | number, number>();
  for (const { locality, houses } of streets) {
    for (const { postcode } of houses) {
      if (postcode === undefined) continue;
      const counts = getOrCreate(countsByLocality, locality, () => new Map<number, number>());
      counts.set(postcode, (counts.get(postcode) ?? 0) + 1);
      for (const key of [locality, postcode]) totals.set(key, (totals.get(key) ?? 0) + 1);
    }
  }
  for (const [locality, counts] of countsByLocality) {
    if (locality.kind === 'district') continue;
    for (const [postcode, count] of counts) {
      const total = Math.min(totals.get(locality)!, totals.get(postcode)!);
      if (count >= MIN_POSTCODE_SHARE * total) locality.postcodes.push(postcode);
    }
  }
}

/** Collects the localities, named streets and house numbers of the search index. */
export function createAddressCollector() {
  const localityCollector = createLocalityCollector();
  const partsByName = new Map<string, StreetParts>();
  const getParts = (name: string) => getOrCreate(partsByName, name, createStreetParts);

  /** Moves the houses of a name that no way has, such as "Szt. István krt.", to its way's spelling. */
  function mergeSpellings(): void {
    const getKey = (name: string) => splitAddressWords(name).join(' ');
    const namedParts = [...partsByName];
    const partsByKey = new Map(
      namedParts
        .filter(([, { ways }]) => ways.length > 0)
        .map(([name, parts]) => [getKey(name), parts]),
    );
    for (const [name, { ways, houses, mentions }] of namedParts) {
      const target = ways.length === 0 && partsByKey.get(getKey(name));
      if (!target) continue;
      target.houses = target.houses.concat(houses);
      target.mentions = target.mentions.concat(mentions);
      partsByName.delete(name);
    }
  }

  return {
    addFeature(feature: OsmFeature): void {
      const { tags, geometry } = feature;
      localityCollector.addFeature(feature);
      const name = getDestinationName(tags);
      if (name) getParts(name).ways.push(createWayPoint(geometry));
      if (geometry.type === 'LineString') return;
      const mentionedName = getMentionedStreet(tags);
      if (mentionedName) getParts(mentionedName).mentions.push(getCenter(geometry));
      const streetName = tags['addr:street'] ?? tags['addr:place'];
      if (streetName && tags['addr:housenumber']) {
        getParts(streetName).houses.push(...extractHouses(tags, getCenter(geometry)));
      }
    },

    listAddresses(settlements: readonly SourceSettlement[]): {
      localities: Locality[];
      streets: AddressStreet[];
    } {
      const { localities, findLocality } = localityCollector.createIndex(settlements);

      function listWayLocalities(way: WayPoint): Iterable<Locality> {
        const locality = findLocality(way);
        if (locality.kind !== 'district') return [locality];
        const neighbours = MARGIN_HEADINGS_DEGREES.map((heading) =>
          findLocality(offsetCoordinates(way, heading, DISTRICT_MARGIN_METERS)),
        );
        return new Set([locality, ...neighbours.filter(({ kind }) => kind === 'district')]);
      }

      mergeSpellings();
      const locatedParts = [...partsByName].flatMap(([name, { ways, houses, mentions }]) => {
        const partsByLocality = new Map<Locality, StreetParts>();
        const getLocalParts = (key: Locality) =>
          getOrCreate(partsByLocality, key, createStreetParts);
        for (const way of ways) {
          for (const locality of listWayLocalities(way)) getLocalParts(locality).ways.push(way);
        }
        for (const house of houses) getLocalParts(findLocality(house)).houses.push(house);
        for (const point of mentions) getLocalParts(findLocality(point)).mentions.push(point);
        return [...partsByLocality].map(([locality, parts]) => ({ name, locality, ...parts }));
      });
      assignPostcodes(locatedParts);

      const streets = omitRedundantMentions(locatedParts).map(
        ({ name, locality, ways, houses, mentions }) => ({
          name,
          locality,
          ...findCentralPoint([ways, houses].find(({ length }) => length > 0) ?? mentions),
          lengthMeters: Math.round(ways.reduce((sum, way) => sum + way.lengthMeters, 0)),
          // The shops of a building repeat its number. Areas come last, so the building itself wins.
          houses: [
            ...new Map(houses.map((house) => [house.number + house.suffix, house])).values(),
          ],
        }),
      );
      addShortNames(localities, streets);
      return { localities, streets };
    },
  };
}

import type { Road, RoadClass } from '@guide/streets/encoder';
import { getCarAccess, type OsmTags, type Position } from './osm-feature';

const ROAD_CLASS_BY_HIGHWAY = new Map<string, RoadClass>([
  ['motorway', 'motorway'],
  ['motorway_link', 'motorway'],
  ['trunk', 'trunk'],
  ['trunk_link', 'trunk'],
  ['primary', 'primary'],
  ['primary_link', 'primary'],
  ['secondary', 'secondary'],
  ['secondary_link', 'secondary'],
  ['tertiary', 'tertiary'],
  ['tertiary_link', 'tertiary'],
  ['unclassified', 'unclassified'],
  ['road', 'unclassified'],
  ['residential', 'residential'],
  ['living_street', 'livingStreet'],
  ['service', 'service'],
]);
/** `no` is not among them: it often marks roadworks, which end before the dataset is replaced. */
const PRIVATE_ACCESS_VALUES = new Set(['private', 'agricultural', 'forestry', 'military']);
const IMPLICIT_LIMITS_KMH = new Map([
  ['HU:living_street', 20],
  ['HU:urban', 50],
  ['HU:rural', 90],
  ['HU:trunk', 110],
  ['HU:motorway', 130],
]);
const KMH_PER_MPH = 1.609344;
const MAX_LIMIT_KMH = 200;

/** Returns `undefined` for a value that is not one definite limit, such as `signals` or `50;70`. */
export function parseSpeedLimitKmh(value: string | undefined): number | undefined {
  if (value === undefined) return undefined;
  const match = /^(?:[A-Z]{2}:zone:?)?(\d+) ?(km\/h|mph)?$/.exec(value);
  if (!match) return IMPLICIT_LIMITS_KMH.get(value);
  const limitKmh = Math.round(Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1));
  return limitKmh > 0 && limitKmh <= MAX_LIMIT_KMH ? limitKmh : undefined;
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns `null` for a way that the public cannot drive on. */
export function extractRoad(tags: OsmTags, coordinates: readonly Position[]): Road | null {
  const { highway = '', oneway, junction } = tags;
  const roadClass = ROAD_CLASS_BY_HIGHWAY.get(highway);
  if (!roadClass || PRIVATE_ACCESS_VALUES.has(getCarAccess(tags))) return null;
  const isRoundabout = junction === 'roundabout' || junction === 'circular';
  const isReversed = oneway === '-1' || oneway === 'reverse';
  const forwardLimitKmh = parseSpeedLimitKmh(tags['maxspeed:forward'] ?? tags.maxspeed);
  const backwardLimitKmh = parseSpeedLimitKmh(tags['maxspeed:backward'] ?? tags.maxspeed);
  return {
    coordinates: isReversed ? coordinates.toReversed() : coordinates,
    roadClass,
    name: tags.name,
    roadNumber: tags.ref,
    forwardLimitKmh: isReversed ? backwardLimitKmh : forwardLimitKmh,
    backwardLimitKmh: isReversed ? forwardLimitKmh : backwardLimitKmh,
    isOneWay:
      oneway === undefined
        ? highway === 'motorway' || isRoundabout
        : isReversed || ['yes', 'true', '1'].includes(oneway),
    isLink: highway.endsWith('_link'),
    isRoundabout,
    isTunnel: isTagSet(tags.tunnel),
    isBridge: isTagSet(tags.bridge),
  };
}

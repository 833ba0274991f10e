import type { Road, RoadClass } from '@guide/streets/encoder';
import { extractConditionalLimits, extractRoadLimitKmh } from './limit-tags';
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
  // Without these, a car in a car park would be matched to the road beside it.
  ['service', 'service'],
]);
/** `no` is not among them: it often marks roadworks, which end before the dataset is replaced. */
const PRIVATE_ACCESS_VALUES = new Set(['private', 'agricultural', 'forestry', 'military']);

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
  const [forward, backward] = isReversed
    ? (['backward', 'forward'] as const)
    : (['forward', 'backward'] as const);
  return {
    coordinates: isReversed ? coordinates.toReversed() : coordinates,
    roadClass,
    name: tags.name,
    roadNumber: tags.ref,
    forwardLimitKmh: extractRoadLimitKmh(tags, forward),
    backwardLimitKmh: extractRoadLimitKmh(tags, backward),
    forwardConditionalLimits: extractConditionalLimits(tags, forward),
    backwardConditionalLimits: extractConditionalLimits(tags, backward),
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

import type { OsmTags } from './osm-feature';

/** The ways whose name can be an address, whether or not the public may drive on them. */
const ADDRESS_HIGHWAY_PATTERN =
  /^(trunk|primary|secondary|tertiary|unclassified|road|residential|living_street|service|pedestrian|track|footway|steps)$/;
/** Destinations that are neither a way nor of a place category. Many squares are mapped as parks. */
const LANDMARK_TAGS = [
  ['place', 'square'],
  ['leisure', 'park'],
  ['leisure', 'stadium'],
  ['amenity', 'hospital'],
] as const;
/** As in "Kossuth tér" and "Eger, Dobó tér". A stop's other names can be those of distant streets. */
const SQUARE_STOP_PATTERN = /^(?:[^,]+, )?(\p{Lu}[^,(/]* (?:tér|tere))$/u;

export const DESTINATION_AREA_TAGS = [
  'highway=pedestrian',
  'railway=station',
  ...LANDMARK_TAGS.map((tag) => tag.join('=')),
];

/** Returns the name under which the search lists an object as a street, if it does. */
export function getDestinationName(tags: OsmTags): string | undefined {
  const { name } = tags;
  if (!name) return undefined;
  // A railway station has the bare name of its settlement. `station` marks metro and similar lines.
  if (tags.railway === 'station') {
    return tags.station || /pályaudvar|állomás/i.test(name)
      ? name
      : `${name.replace(/^Budapest-/, '')} vasútállomás`;
  }
  const isDestination =
    ADDRESS_HIGHWAY_PATTERN.test(tags.highway ?? '') ||
    LANDMARK_TAGS.some(([key, value]) => tags[key] === value);
  return isDestination ? name : undefined;
}

/** Returns the street of an address without a number, or the square after which a stop is named. */
export function getMentionedStreet(tags: OsmTags): string | undefined {
  if (tags.highway === 'bus_stop' || tags.railway === 'tram_stop') {
    return SQUARE_STOP_PATTERN.exec(tags.name ?? '')?.[1];
  }
  return tags['addr:housenumber'] ? undefined : tags['addr:street'];
}

import { MAX_SIGHT_SIGNIFICANCE, type Sight } from '@guide/core/places';
import type { OsmTags } from './osm-feature';

/** The first matching rule gives the type. `points` favours the types that are worth a trip. */
const TYPE_RULES: { key: string; values: string[]; type: Sight['type']; points: number }[] = [
  { key: 'historic', values: ['castle'], type: 'castle', points: 2 },
  { key: 'amenity', values: ['theatre'], type: 'theatre', points: 0 },
  { key: 'amenity', values: ['public_bath'], type: 'bath', points: 1 },
  { key: 'amenity', values: ['place_of_worship'], type: 'church', points: 0 },
  { key: 'tourism', values: ['museum', 'gallery'], type: 'museum', points: 1 },
  { key: 'tourism', values: ['zoo', 'aquarium'], type: 'zoo', points: 2 },
  { key: 'tourism', values: ['viewpoint'], type: 'viewpoint', points: 1 },
];
const ENCYCLOPEDIA_POINTS = 4;
/** One point for each count of translated names that is reached. Only famous sights have many. */
const TRANSLATION_COUNT_STEPS = [1, 4, 12];

/** OpenStreetMap has no popularity, so significance measures how widely a sight is documented. */
export function extractSight(tags: OsmTags): Sight {
  const rule = TYPE_RULES.find(({ key, values }) => values.includes(tags[key] ?? ''));
  const translationCount = Object.keys(tags).filter((key) =>
    /^name:(?!hu$)[a-z]{2}$/.test(key),
  ).length;
  const points =
    (rule?.points ?? 0) +
    (tags.wikidata || tags.wikipedia ? ENCYCLOPEDIA_POINTS : 0) +
    TRANSLATION_COUNT_STEPS.filter((step) => translationCount >= step).length +
    [tags.tourism === 'attraction', tags.heritage, tags.website ?? tags['contact:website']].filter(
      Boolean,
    ).length;
  return { type: rule?.type ?? 'landmark', significance: Math.min(MAX_SIGHT_SIGNIFICANCE, points) };
}

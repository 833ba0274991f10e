import { MAX_SIGHT_SIGNIFICANCE, type Sight } from '@guide/core/places';
import type { OsmTags } from './osm-feature';

interface TypeRule {
  key: string;
  values: string[];
  /** Matches the end of a name, where a Hungarian compound has its head. */
  namePattern: RegExp;
  type: Sight['type'];
  /** Favours the types that are worth a trip. */
  points: number;
  /** The name can refine this tag, as it does a place of worship to a basilica or a synagogue. */
  isGeneric?: boolean;
}

/** The first rule that matches a tag gives the type, or else the first that matches the name. */
const TYPE_RULES: TypeRule[] = [
  {
    key: 'historic',
    values: ['castle'],
    namePattern: /(kastély|kúria|[ -]vár)a?$/i,
    type: 'castle',
    points: 2,
  },
  {
    key: 'amenity',
    values: ['theatre'],
    namePattern: /(színház|operaház)a?$/i,
    type: 'theatre',
    points: 0,
  },
  {
    key: 'amenity',
    values: ['public_bath'],
    namePattern: /(fürdő|uszoda)$/i,
    type: 'bath',
    points: 1,
  },
  // A church is drawn with a cross.
  {
    key: 'religion',
    values: ['jewish', 'muslim', 'buddhist', 'hindu'],
    namePattern: /(zsinagóga|dzsámi|(izraelita|zsidó) templom)$/i,
    type: 'landmark',
    points: 0,
  },
  {
    key: 'building',
    values: ['cathedral'],
    namePattern: /(bazilika|székesegyház|apátság|[ -]dóm)a?$/i,
    type: 'church',
    points: 2,
  },
  {
    key: 'amenity',
    values: ['place_of_worship'],
    namePattern: /(templom|kápolna)a?$/i,
    type: 'church',
    points: 0,
    isGeneric: true,
  },
  {
    key: 'tourism',
    values: ['museum', 'gallery'],
    namePattern: /(múzeum|galéria|képtár)a?$/i,
    type: 'museum',
    points: 1,
  },
  {
    key: 'tourism',
    values: ['zoo', 'aquarium'],
    namePattern: /(állatkert|vadaspark)$/i,
    type: 'zoo',
    points: 2,
  },
  {
    key: 'tourism',
    values: ['viewpoint'],
    namePattern: /kilátó(torony)?$/i,
    type: 'viewpoint',
    points: 1,
  },
  {
    key: 'historic',
    values: ['ruins'],
    namePattern: /([ -]|vár|templom|kolostor)rom(ok|jai?)?$/i,
    type: 'ruins',
    points: 0,
  },
  {
    key: 'historic',
    values: ['monument', 'memorial'],
    namePattern: /(emlékmű|emlékműve|emlékoszlop|szobor|szobra)$/i,
    type: 'monument',
    points: 0,
  },
  // Most are town houses, which a castle's points would overrate.
  {
    key: 'building',
    values: ['palace'],
    namePattern: /[ -]palota$/i,
    type: 'landmark',
    points: 0,
  },
  // Village houses are often named with their village: "Császár ház Szentgyörgyvölgyön".
  {
    key: 'building',
    values: ['house', 'farm'],
    namePattern: /([ -]|lakó|táj|paraszt|hossz)ház(a|ai)?( \S+n)?$/i,
    type: 'house',
    points: 0,
  },
];
const ENCYCLOPEDIA_POINTS = 4;
/** One point for each count of translated names that is reached. Only famous sights have many. */
const TRANSLATION_COUNT_STEPS = [1, 4, 12];

/** OpenStreetMap has no popularity, so significance measures how widely a sight is documented. */
export function extractSight(tags: OsmTags): Sight {
  const tagRule = TYPE_RULES.find(({ key, values }) => values.includes(tags[key] ?? ''));
  const nameRule = TYPE_RULES.find(({ namePattern }) => namePattern.test(tags.name ?? ''));
  const rule = tagRule && !tagRule.isGeneric ? tagRule : (nameRule ?? tagRule);
  const translationCount = Object.keys(tags).filter((key) =>
    /^name:(?!hu$)[a-z]{2}$/.test(key),
  ).length;
  const isInEncyclopedia = Boolean(tags.wikidata ?? tags.wikipedia);
  // By itself, this tag marks anything down to a fence with padlocks.
  const isAttraction = tags.tourism === 'attraction' && (rule !== undefined || isInEncyclopedia);
  const points =
    (rule?.points ?? 0) +
    (isInEncyclopedia ? ENCYCLOPEDIA_POINTS : 0) +
    TRANSLATION_COUNT_STEPS.filter((step) => translationCount >= step).length +
    [isAttraction, tags.heritage, tags.website ?? tags['contact:website']].filter(Boolean).length;
  return { type: rule?.type ?? 'landmark', significance: Math.min(MAX_SIGHT_SIGNIFICANCE, points) };
}

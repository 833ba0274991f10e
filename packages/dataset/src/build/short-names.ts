import { getDistanceMeters } from '@guide/core/geo';
import type { AddressStreet, Locality } from '@guide/streets/addresses';

/** Only its neighbours know a smaller settlement by a short name. */
const MIN_POPULATION = 4000;
const MIN_SHORT_NAME_LENGTH = 4;
/** "Kis" is the shortest qualifier. */
const MIN_QUALIFIER_LENGTH = 3;
const MAX_ROAD_DISTANCE_METERS = 30_000;
const ROAD_NAME_PATTERN = /^(\p{L}+)i (?:út|utca)$/u;
/** Common nouns, after which streets are named everywhere. */
const GENERIC_NAME_PATTERN = /^(város|falu|háza|hegy|kert|liget|telek|sziget|szállás|föld)$/;
const INITIAL_PATTERN = /^(Cs|Gy|Ny|Sz|Zs|.)/;

function isDistinctive(shortName: string): boolean {
  return shortName.length >= MIN_SHORT_NAME_LENGTH && !GENERIC_NAME_PATTERN.test(shortName);
}

/** The roads to a town show where its qualifier ends: Fehérvári út leads to Székesfehérvár. */
function findQualifiers(
  towns: readonly Locality[],
  streets: readonly AddressStreet[],
): Set<string> {
  const roadsByStem = new Map<string, AddressStreet[]>();
  for (const street of streets) {
    const stem = ROAD_NAME_PATTERN.exec(street.name)?.[1]?.toLowerCase();
    if (stem) roadsByStem.set(stem, [...(roadsByStem.get(stem) ?? []), street]);
  }

  const qualifiers = new Set<string>();
  for (const town of towns) {
    for (let length = MIN_QUALIFIER_LENGTH; length < town.name.length; length++) {
      const shortName = town.name.slice(length);
      // The adjectives of Félegyháza and Almádi are félegyházi and almádi.
      const hasRoad = [shortName, shortName.replace(/[ai]$/, '')]
        .flatMap((stem) => roadsByStem.get(stem) ?? [])
        .some((road) => getDistanceMeters(town, road) <= MAX_ROAD_DISTANCE_METERS);
      if (hasRoad && isDistinctive(shortName)) qualifiers.add(town.name.slice(0, length));
    }
  }
  return qualifiers;
}

/**
 * Adds each town's everyday name to its aliases. It drops the qualifier of the official name or keeps
 * its initial, so Székesfehérvár is "Fehérvár" and "Sz.fehérvár".
 */
export function addShortNames(
  localities: readonly Locality[],
  streets: readonly AddressStreet[],
): void {
  const towns = localities.filter(
    ({ kind, population }) => kind === 'settlement' && population >= MIN_POPULATION,
  );
  for (const qualifier of findQualifiers(towns, streets)) {
    const initial = INITIAL_PATTERN.exec(qualifier)![0];
    for (const town of towns) {
      const shortName = town.name.slice(qualifier.length);
      if (!town.name.startsWith(qualifier) || !isDistinctive(shortName)) continue;
      town.aliases = [...(town.aliases ?? []), shortName, initial + shortName];
    }
  }
}

// Results are sorted by the sum of these costs. A typing error costs more than any domestic distance,
// and an omitted word is worth a few kilometres.

export const MATCH_COSTS = {
  /** The word that is still being typed begins a word of the name. */
  unfinishedWord: 0.7,
  /** An earlier word does. */
  shortenedWord: 1.2,
  typingError: 3,
  /** "Szegeden" or "szegedi" for Szeged. */
  suffix: 0.3,
  /** "Fehérvár" for Székesfehérvár. */
  alias: 0.3,
  /** A name that is typed as it sounds. */
  homophone: 1.5,
  /** A missing or superfluous space. */
  spacingError: 1.5,
  reorderedWord: 0.4,
  /** "Lajos utca" rarely means Kossuth Lajos utca. */
  omittedFirstWord: 1.5,
  omittedWord: 0.45,
  /** An omitted street type or title, or a typed word that no map holds, such as a floor. */
  minorWord: 0.1,
  /** A typed given name or initial that the name lacks. */
  extraGivenName: 1,
  wrongStreetType: 1.5,
  wrongDistrict: 2,
  /** Győrzámoly in an address that says Győr. */
  otherSettlement: 1,
  /** A quarter has no boundary, so it only suggests the locality around it. */
  quarter: 0.3,
};

/** Allows two typing errors in a distant street. */
export const MAX_COST = 10;
/** A result that costs this much more than the best one is noise. */
export const MAX_COST_GAP = 2.5;

/** Scales distance and importance once the query names the locality, so that they only break ties. */
export const LOCATED_CONTEXT_WEIGHT = 0.25;

/** 0.2 at 1 km, 0.9 at 10 km and 2 at 100 km. */
export function getDistanceCost(distanceMeters: number): number {
  return 0.5 * Math.log(1 + distanceMeters / 2000);
}

/** 0 for the capital, 0.4 for a town and 0.8 for a hamlet. */
function getPopulationCost(population: number): number {
  return 0.2 * (6.3 - Math.log10(population + 200));
}

export function getStreetImportanceCost(population: number, lengthMeters: number): number {
  return getPopulationCost(population) + 0.15 * Math.max(0, 4.3 - Math.log10(lengthMeters + 50));
}

/** People look up distant towns far more often than distant streets. */
export function getLocalityContextCost(distanceMeters: number, population: number): number {
  return 0.35 * getDistanceCost(distanceMeters) + 1.5 * getPopulationCost(population) - 0.9;
}

/** Prefers the part of a street that has the house number, or else numbers close to it. */
export function getMissingHouseCost(numberDifference: number): number {
  return 0.7 + Math.min(0.5, numberDifference / 100);
}

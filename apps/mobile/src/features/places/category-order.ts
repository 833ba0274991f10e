export const NEARBY_CATEGORIES = [
  'carpark',
  'pharmacy',
  'atm',
  'shop',
  'tobacco',
  'police',
] as const;
export const LEISURE_CATEGORIES = ['attraction', 'cycling'] as const;

/** The order in which the map, the search and Discover offer the categories. */
export const ORDERED_CATEGORIES = [...NEARBY_CATEGORIES, ...LEISURE_CATEGORIES];

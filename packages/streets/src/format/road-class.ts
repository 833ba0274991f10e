/** From the most to the least important. The street file stores the index. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'livingStreet',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

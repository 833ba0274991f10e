import type { Road, RoadClass } from '@guide/streets/encoder';
import type { BaseMapKinds, BaseMapProperties } from '../dataset-files';
import { parseCountTag, type OsmTags } from './osm-feature';

const BUILT_UP_LAND_USES = ['residential', 'commercial', 'retail'];
const SETTLEMENT_KIND_BY_PLACE = new Map<string, BaseMapKinds['settlements']>([
  ['city', 'city'],
  ['town', 'town'],
  ['village', 'village'],
  ['suburb', 'district'],
]);
const ROAD_KIND_BY_CLASS: Record<RoadClass, BaseMapKinds['roads']> = {
  motorway: 'motorway',
  trunk: 'trunk',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary',
  unclassified: 'minor',
  residential: 'minor',
  livingStreet: 'minor',
  service: 'service',
};

export const BASE_MAP_AREA_TAGS = [
  'natural=water',
  'waterway=riverbank',
  'leisure=park',
  `landuse=${BUILT_UP_LAND_USES.join(',')}`,
];

export function classifyRoad({ roadClass, name, roadNumber }: Road): BaseMapProperties {
  return { layer: 'roads', kind: ROAD_KIND_BY_CLASS[roadClass], name, ref: roadNumber };
}

export function classifyPoint({ place = '', name, population }: OsmTags): BaseMapProperties | null {
  const kind = SETTLEMENT_KIND_BY_PLACE.get(place);
  if (!kind || !name) return null;
  return { layer: 'settlements', kind, name, population: parseCountTag(population) ?? 0 };
}

export function classifyArea(tags: OsmTags): BaseMapProperties | null {
  if (tags.natural === 'water' || tags.waterway === 'riverbank') {
    return { layer: 'water', kind: 'water' };
  }
  if (tags.leisure === 'park') return { layer: 'landuse', kind: 'park' };
  if (BUILT_UP_LAND_USES.includes(tags.landuse ?? '')) {
    return { layer: 'landuse', kind: 'residential' };
  }
  return null;
}

import type { MultiPolygon } from '@guide/core/geo';

/** `[lon, lat]`. */
export type Position = [number, number];

export type OsmTags = Partial<Record<string, string>>;

export type OsmGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | MultiPolygon;

export interface OsmFeature {
  /** For example `way/42`. */
  id: string;
  tags: OsmTags;
  geometry: OsmGeometry;
}

/** Parses a GeoJSON feature as `osmium export --attributes type,id` writes it. */
export function parseOsmFeature(line: string): OsmFeature {
  const { properties, geometry } = JSON.parse(line) as {
    properties: OsmTags;
    geometry: OsmGeometry;
  };
  return { id: `${properties['@type']}/${properties['@id']}`, tags: properties, geometry };
}

export function parseCountTag(value: string | undefined): number | undefined {
  return value !== undefined && /^\d{1,9}$/.test(value) ? Number(value) : undefined;
}

export function extractAliases(tags: OsmTags): string[] {
  return ['alt_name', 'short_name', 'loc_name']
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .map((alias) => alias.trim());
}

/** Returns the access value that applies to a car: the most specific key wins. */
export function getCarAccess(tags: OsmTags): string {
  return tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? 'yes';
}

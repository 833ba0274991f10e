import { datasetMetadataSchema } from '@guide/core/dataset';
import { boundingBoxSchema, coordinatesSchema, multiPolygonSchema } from '@guide/core/geo';
import { z } from 'zod';

export const DATASET_FORMAT_VERSION = 1;

export const DATASET_FILE_NAMES = {
  manifest: 'manifest.json',
  streets: 'streets.bin',
  addresses: 'addresses.bin',
  places: 'places.json',
  speedCameras: 'speed-cameras.json',
  parkingZones: 'parking-zones.json',
  settlements: 'settlements.json',
  baseMap: 'base-map.jsonl',
  /** In the sample only. */
  demoDrive: 'demo-drive.gpx',
} as const;

/** Describes the directory that `data:build` writes. */
export const datasetManifestSchema = z.object({
  formatVersion: z.literal(DATASET_FORMAT_VERSION),
  ...datasetMetadataSchema.shape,
  /** The extent of the roads. */
  bounds: boundingBoxSchema,
  counts: z.object({
    roads: z.int(),
    places: z.int(),
    speedCameras: z.int(),
    settlements: z.int(),
    baseMapFeatures: z.int(),
    /** Absent from a dataset of release 1.0, which has no `addresses.bin`. */
    houseNumbers: z.int().optional(),
  }),
});
export type DatasetManifest = z.infer<typeof datasetManifestSchema>;

export const sourceSettlementSchema = z.object({
  name: z.string(),
  ...coordinatesSchema.shape,
  /** 0 when unknown. */
  population: z.int().min(0),
  boundary: multiPolygonSchema,
});
export type SourceSettlement = z.infer<typeof sourceSettlementSchema>;

/** The layers of the base map, each with the values of its `kind` property. */
export interface BaseMapKinds {
  water: 'water';
  landuse: 'residential' | 'park';
  roads: 'motorway' | 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'minor' | 'service';
  boundaries: 'country';
  settlements: 'city' | 'town' | 'village' | 'district';
}

/** A line of the base map file, without its GeoJSON `geometry`. */
export interface BaseMapProperties {
  layer: keyof BaseMapKinds;
  kind: BaseMapKinds[keyof BaseMapKinds];
  name?: string;
  ref?: string;
  population?: number;
}

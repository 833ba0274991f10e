import { z } from 'zod';
import { coordinatesSchema, multiPolygonSchema } from '../../lib/geo';
import { parkingZoneSchema } from '../parking';
import { placeSchema } from '../places';
import { cameraTypeSchema, roadEventSchema } from '../road-events';

export const DATASET_FILE_NAMES = {
  manifest: 'manifest.json',
  streets: 'streets.bin',
  places: 'places.json',
  speedCameras: 'speed-cameras.json',
  parkingZones: 'parking-zones.json',
  settlements: 'settlements.json',
  baseMap: 'base-map.jsonl',
  /** In the sample only. */
  demoDrive: 'demo-drive.gpx',
} as const;

/** Identifies a record within its source across releases, for example `node/42`. */
const sourceIdSchema = z.string().min(1).max(200).optional();

export const sourcePlaceSchema = placeSchema
  .pick({
    category: true,
    name: true,
    lat: true,
    lon: true,
    address: true,
    brand: true,
    searchTerms: true,
    description: true,
    phone: true,
    website: true,
    email: true,
    hours: true,
    discountText: true,
    discountPercent: true,
    carPark: true,
  })
  .extend({ sourceId: sourceIdSchema });
export type SourcePlace = z.infer<typeof sourcePlaceSchema>;

export const sourceSpeedCameraSchema = roadEventSchema
  .pick({ lat: true, lon: true, street: true, settlement: true, heading: true, speedLimit: true })
  .extend({ type: cameraTypeSchema, sourceId: sourceIdSchema });
export type SourceSpeedCamera = z.infer<typeof sourceSpeedCameraSchema>;

export const sourceParkingZoneSchema = parkingZoneSchema.omit({
  id: true,
  dataDate: true,
  isSample: true,
});
export type SourceParkingZone = z.infer<typeof sourceParkingZoneSchema>;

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

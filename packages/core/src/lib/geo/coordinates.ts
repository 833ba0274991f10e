import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** The initial map centre while the position is unknown. */
export const BUDAPEST_CENTER: Coordinates = { lat: 47.4979, lon: 19.0547 };

/** Degrees clockwise from north. */
export const headingSchema = z.number().min(0).lt(360);

export const boundingBoxSchema = z.object({
  minLat: z.number(),
  minLon: z.number(),
  maxLat: z.number(),
  maxLon: z.number(),
});
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

const positionSchema = z.tuple([coordinatesSchema.shape.lon, coordinatesSchema.shape.lat]);

/** A GeoJSON MultiPolygon: positions are `[lon, lat]`. */
export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(positionSchema).min(4)).min(1)).min(1),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;

/** One position measurement. A value that the receiver did not report is `null`. */
export interface LocationFix extends Coordinates {
  timestampMs: number;
  accuracyMeters: number | null;
  headingDegrees: number | null;
  speedMps: number | null;
}

import { z } from 'zod';
import { boundingBoxSchema, multiPolygonSchema } from '../../lib/geo';
import { timestampSchema } from '../../lib/time';

export const DATASET_FORMAT_VERSION = 1;

const commonFields = {
  /** The date of the street data. */
  dataDate: z.iso.date(),
  isSample: z.boolean(),
  attribution: z.string(),
  /** The area in which road events are accepted. */
  coverage: multiPolygonSchema,
};

/** Describes the directory that `data:build` writes. */
export const datasetManifestSchema = z.object({
  formatVersion: z.literal(DATASET_FORMAT_VERSION),
  ...commonFields,
  /** The extent of the roads. */
  bounds: boundingBoxSchema,
  counts: z.object({
    roads: z.int(),
    places: z.int(),
    speedCameras: z.int(),
    settlements: z.int(),
    baseMapFeatures: z.int(),
  }),
});
export type DatasetManifest = z.infer<typeof datasetManifestSchema>;

/** Describes the data that `data:bundle` writes for the app. */
export const bundleManifestSchema = z.object({
  /** Changes whenever the bundled files change. */
  bundleId: z.string(),
  /** When the feeds were read. */
  createdAt: timestampSchema,
  ...commonFields,
});
export type BundleManifest = z.infer<typeof bundleManifestSchema>;

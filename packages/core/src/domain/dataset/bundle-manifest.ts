import { z } from 'zod';
import { multiPolygonSchema } from '../../lib/geo';
import { timestampSchema } from '../../lib/time';

export const datasetMetadataSchema = z.object({
  /** The date of the street data, if the extract or the operator states it. */
  dataDate: z.iso.date().optional(),
  isSample: z.boolean(),
  attribution: z.string(),
  /** The area in which road events are accepted. */
  coverage: multiPolygonSchema,
});

/** Describes the data that `data:bundle` writes for the app. */
export const bundleManifestSchema = datasetMetadataSchema.extend({
  /** Changes whenever the bundled files change. */
  bundleId: z.string(),
  /** The time of the feed snapshots. */
  createdAt: timestampSchema,
  /** True if it was checked to hold no sample or demo content, as a store build requires. */
  isPublishable: z.boolean().optional(),
});
export type BundleManifest = z.infer<typeof bundleManifestSchema>;

/** One line of the bundle's `licenses.jsonl`. */
export interface PackageLicense {
  name: string;
  version: string;
  /** An SPDX expression. */
  license?: string;
  /** The package's licence and notice files, one paragraph per line. Empty if it has none. */
  text: string;
}

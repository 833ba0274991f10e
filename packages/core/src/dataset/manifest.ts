import { z } from 'zod';
import { multiPolygonSchema } from '../geo';
import { timestampSchema } from '../time';

/** Describes the data that `data:bundle` writes for the app. */
export const bundleManifestSchema = z.object({
  /** Changes whenever the bundled files change. */
  bundleId: z.string(),
  /** When the feeds were read. */
  createdAt: timestampSchema,
  /** The date of the street data. */
  dataDate: z.iso.date(),
  isSample: z.boolean(),
  attribution: z.string(),
  coverage: multiPolygonSchema,
});
export type BundleManifest = z.infer<typeof bundleManifestSchema>;

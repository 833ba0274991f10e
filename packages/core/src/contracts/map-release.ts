import { z } from 'zod';
import { datasetMetadataSchema } from '../domain/dataset';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';

export const MAP_FILE_TYPES = ['streets', 'addresses'] as const;
export type MapFileType = (typeof MAP_FILE_TYPES)[number];

const sha256Schema = z.hash('sha256');
const contentSchema = z.object({ sha256: sha256Schema, sizeBytes: z.int().positive() });

/** The file is its `chunks` in order. Each is downloaded and verified by itself. */
const mapFileSchema = contentSchema.extend({ chunks: z.array(contentSchema) });
export type MapFile = z.infer<typeof mapFileSchema>;

/** The files of the loaded dataset that phones download. */
export const mapReleaseSchema = datasetMetadataSchema.extend({
  /** Orders the releases. Unlike `dataDate`, it also rises when the operator reverts to older data. */
  publishedAt: timestampSchema,
  files: z.object({ streets: mapFileSchema, addresses: mapFileSchema }),
});
export type MapRelease = z.infer<typeof mapReleaseSchema>;

const mapStatusSchema = mapReleaseSchema.pick({ dataDate: true, publishedAt: true }).extend({
  /** The time since `dataDate`, or since `publishedAt` if that is unknown. */
  ageSeconds: z.int(),
  isStale: z.boolean(),
});
export type MapStatus = z.infer<typeof mapStatusSchema>;

export const mapReleaseRoutes = {
  getRelease: defineRoute({
    method: 'GET',
    path: '/map/release',
    summary: 'Describe the street file and search index, or return null unless they are newer',
    access: 'public',
    query: z.object({ publishedAfter: timestampSchema.optional() }),
    response: z.object({ release: mapReleaseSchema.nullable() }),
  }),
  getChunk: defineRoute({
    method: 'GET',
    path: '/map/chunks/:sha256',
    summary: "Get a chunk of the current release's files",
    access: 'public',
    params: z.object({ sha256: sha256Schema }),
    responseMediaType: 'application/octet-stream',
  }),
  getStatus: defineRoute({
    method: 'GET',
    path: '/map/status',
    summary: "Get the map's age, or null before the first release",
    access: 'moderator',
    response: z.object({ status: mapStatusSchema.nullable() }),
  }),
};

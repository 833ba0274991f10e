import { z } from 'zod';
import {
  sourceParkingZoneSchema,
  sourcePlaceSchema,
  sourceSpeedCameraSchema,
} from '../domain/dataset';
import { parkingRuleContentSchema } from '../domain/parking';
import { getBase64Length } from '../lib/schemas';
import { defineRoute } from './api';
import { importIssueSchema } from './import-issues';

export const IMPORT_RECORD_TYPES = [
  'parking-zones',
  'parking-rules',
  'car-parks',
  'speed-cameras',
  'places',
] as const;
export type ImportRecordType = (typeof IMPORT_RECORD_TYPES)[number];

export const MAX_IMPORT_FILE_BYTES = 16 * 1024 * 1024;
const MAX_FILE_BASE64_LENGTH = getBase64Length(MAX_IMPORT_FILE_BYTES);

const changeCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  /** Left as a moderator or owner edited or removed them. */
  preservedCount: z.int(),
  retiredCount: z.int(),
});
export type ChangeCounts = z.infer<typeof changeCountsSchema>;

const importUploadSchema = z.object({
  recordType: z.enum(IMPORT_RECORD_TYPES),
  /** Records that an earlier import of this source held and this one lacks are retired. */
  sourceName: z.string().trim().min(1).max(200),
  fileBase64: z.string().min(1).max(MAX_FILE_BASE64_LENGTH),
  encoding: z.string().max(40).optional(),
});

const importResultSchema = z.object({
  changes: changeCountsSchema,
  issueCount: z.int(),
  /** The first issues. */
  issues: z.array(importIssueSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const uploadRoute = {
  method: 'POST',
  access: 'moderator',
  maxBodyBytes: MAX_FILE_BASE64_LENGTH + 4096,
} as const;

/** Problem codes: `invalid-import-file`, `force-required`. */
export const importRoutes = {
  previewImport: defineRoute({
    ...uploadRoute,
    path: '/imports/preview',
    summary: 'Show what importing a file would change',
    body: importUploadSchema,
    response: importResultSchema.extend({
      requiresForce: z.boolean(),
      /** The first records. */
      records: z.array(
        z.union([
          sourcePlaceSchema,
          sourceSpeedCameraSchema,
          sourceParkingZoneSchema,
          parkingRuleContentSchema,
        ]),
      ),
    }),
  }),
  applyImport: defineRoute({
    ...uploadRoute,
    path: '/imports',
    summary: 'Import a file in one transaction',
    body: importUploadSchema.extend({ force: z.boolean().optional() }),
    response: importResultSchema,
  }),
};

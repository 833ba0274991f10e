import { z } from 'zod';
import {
  sourceParkingZoneSchema,
  sourcePlaceSchema,
  sourceSpeedCameraSchema,
} from '../domain/dataset';
import { parkingRuleContentSchema } from '../domain/parking';
import { getBase64Length, uuidSchema } from '../lib/schemas';
import { defineRoute } from './api';
import { importIssueSchema, recordMatchSchema } from './import-issues';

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

export const MAX_RETURNED_ISSUE_COUNT = 1000;

const matchDecisionSchema = recordMatchSchema.extend({ isSame: z.boolean() });
export type MatchDecision = z.infer<typeof matchDecisionSchema>;

const changeCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  /** Left as a moderator or owner edited or removed them. */
  preservedCount: z.int(),
  retiredCount: z.int(),
});
export type ChangeCounts = z.infer<typeof changeCountsSchema>;

const importOptionsSchema = z.object({
  recordType: z.enum(IMPORT_RECORD_TYPES),
  /** Records that an earlier import of this source held and this one lacks are retired. */
  sourceName: z.string().trim().min(1).max(200),
  /** The file replaces no source of another name, even if it lists most of that one's records. */
  isSeparateSource: z.boolean().optional(),
  encoding: z.string().max(40).optional(),
  /** The day that the file describes. */
  dataDate: z.iso.date().optional(),
  /** The text of each field for the records that lack it. */
  defaults: z.record(z.string().max(100), z.string().max(200)).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importResultSchema = z.object({
  changes: changeCountsSchema,
  /** The records that are retired, or lose values, because the file no longer lists them. */
  droppedCount: z.int(),
  requiresForce: z.boolean(),
  /** The source of which the file is a new edition under another name. */
  predecessorName: z.string().optional(),
  issueCount: z.int(),
  /** The most severe issues, in the file's order. */
  issues: z.array(importIssueSchema),
  /** The first records. */
  records: z.array(
    z.union([
      sourcePlaceSchema,
      sourceSpeedCameraSchema,
      sourceParkingZoneSchema,
      parkingRuleContentSchema,
    ]),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importJobSchema = z.object({
  sourceName: z.string(),
  status: z.enum(['previewing', 'previewed', 'importing', 'imported', 'failed']),
  progressPercent: z.int(),
  /** That of the preview, until the status is `imported`. */
  result: importResultSchema.optional(),
  failure: importIssueSchema.pick({ message: true, problem: true }).optional(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

/** The statuses that change without a request. */
export const PENDING_IMPORT_STATUSES: readonly ImportJob['status'][] = ['previewing', 'importing'];

const importRoute = {
  path: '/imports/:id',
  access: 'moderator',
  params: z.object({ id: uuidSchema }),
  response: importJobSchema,
} as const;

export const importRoutes = {
  uploadImport: defineRoute({
    ...importRoute,
    method: 'PUT',
    summary: 'Upload a file and start its preview',
    body: importOptionsSchema.extend({ fileBase64: z.string().min(1).max(MAX_FILE_BASE64_LENGTH) }),
    maxBodyBytes: MAX_FILE_BASE64_LENGTH + 4096,
    successStatuses: [202],
  }),
  getImport: defineRoute({
    ...importRoute,
    method: 'GET',
    summary: 'Get the progress and the result of an import',
  }),
  confirmImport: defineRoute({
    ...importRoute,
    method: 'PUT',
    path: '/imports/:id/confirmation',
    summary: 'Start importing a previewed file. In any other status, nothing changes',
    body: z.object({
      force: z.boolean(),
      matchDecisions: z.array(matchDecisionSchema).max(MAX_RETURNED_ISSUE_COUNT).optional(),
    }),
    successStatuses: [202],
  }),
};

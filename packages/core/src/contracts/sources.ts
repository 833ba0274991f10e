import { z } from 'zod';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';

export const SOURCE_RECORD_TYPES = ['road-events', 'events'] as const;
export type SourceRecordType = (typeof SOURCE_RECORD_TYPES)[number];

const sourceFailureSchema = z.object({
  code: z.enum([
    'network',
    'timeout',
    'http-status',
    'too-large',
    'invalid-content',
    'outdated',
    'internal',
  ]),
  message: z.string(),
  occurredAt: timestampSchema,
});
export type SourceFailure = z.infer<typeof sourceFailureSchema>;
export type SourceErrorCode = SourceFailure['code'];

/** The import result of the content that a source last delivered. */
const sourceSummarySchema = z.object({
  importedCount: z.int(),
  skippedCount: z.int(),
  invalidCount: z.int(),
  /** The most frequent causes of skipped and invalid records. */
  causes: z.array(z.object({ message: z.string(), count: z.int() })),
});
export type SourceSummary = z.infer<typeof sourceSummarySchema>;

/** Never includes a subscription's URL, which may be a secret. */
const sourceStatusSchema = z.object({
  recordType: z.enum(SOURCE_RECORD_TYPES),
  name: z.string(),
  /** Absent for a source that was imported from a file. */
  intervalMinutes: z.int().optional(),
  /** The time since its content was last accepted. Absent if that never happened. */
  ageSeconds: z.int().optional(),
  /** The content of a `stale` subscription is too old. A `failing` one failed its latest poll. */
  state: z.enum(['current', 'failing', 'stale']),
  summary: sourceSummarySchema.optional(),
  /** Stays after a later success. */
  lastFailure: sourceFailureSchema.optional(),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const sourceRoutes = {
  listSources: defineRoute({
    method: 'GET',
    path: '/sources',
    access: 'moderator',
    summary: 'List the official sources with their age, counts and last error',
    response: z.object({ sources: z.array(sourceStatusSchema) }),
  }),
};

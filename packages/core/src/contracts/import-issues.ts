import { z } from 'zod';

/** A record of a file, and the stored row that may describe the same object. */
export const recordMatchSchema = z.object({
  recordId: z.string().max(100),
  rowId: z.string().max(100),
});
export type RecordMatch = z.infer<typeof recordMatchSchema>;

/** The cause of an issue, or of a file's rejection, from which the back office builds its text. */
export const importProblemSchema = z.object({
  code: z.enum([
    // Of a file.
    'duplicate-columns',
    'file-too-large',
    'missing-category',
    'missing-columns',
    'no-records',
    'not-cameras',
    'outdated-preview',
    'server-error',
    'unmatched-quote',
    'unreadable-workbook',
    'wrong-encoding',
    'wrong-format',
    // Of a record that is not imported.
    'conflicting-record',
    'date-cell',
    'duplicate-record',
    'empty-value',
    'excess-columns',
    'invalid-geometry',
    'invalid-heading',
    'invalid-number',
    'invalid-position',
    'invalid-tariff',
    'invalid-value',
    'invalid-zone-code',
    'missing-name',
    'missing-rule',
    'out-of-range',
    'outside-coverage',
    'projected-position',
    'swapped-position',
    'too-long',
    'unsupported-type',
    // Of a warning.
    'doubtful-match',
    'edit-kept',
    'hidden-sheet',
    'ignored-columns',
    'ignored-sheet',
    'possible-duplicate',
    'removal-kept',
    'undated-timetable',
    'unlisted-record-kept',
  ]),
  /** The record's property. */
  field: z.string().optional(),
  /** The header of `field` in the file. */
  column: z.string().optional(),
  value: z.string().optional(),
  /** The location of the record that this one repeats or contradicts. */
  otherLocation: z.string().optional(),
  /** Names the file's record in a match, whose stored row `value` names. */
  recordLabel: z.string().optional(),
  distanceMeters: z.int().optional(),
  /** Present if a moderator can decide the match. */
  match: recordMatchSchema.optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importIssueSchema = z.object({
  /** The record of an `error` is invalid, and a `skipped` one is valid but not imported. */
  severity: z.enum(['error', 'skipped', 'warning']),
  /** For example `row 12`, `sheet "Győr", row 12`, `record 3` or `file`. */
  location: z.string(),
  /** In English, for the command line. */
  message: z.string(),
  problem: importProblemSchema.optional(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

const LOCATION_PATTERN = /^(?:sheet "(.*)"(?:, )?)?(?:(row|record) (\d+))?$/;

/** Returns the parts of an issue's `location`. One of another form has none. */
export function parseIssueLocation(location: string) {
  const [, sheetName, unit, digits] = LOCATION_PATTERN.exec(location) ?? [];
  return { sheetName, unit: unit as 'row' | 'record' | undefined, number: Number(digits ?? 0) };
}

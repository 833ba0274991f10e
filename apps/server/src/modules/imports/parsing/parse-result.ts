import type { ImportIssue, ImportProblem } from '@guide/core/contracts/import-issues';
import { formatSchemaIssues } from '@guide/dataset';
import { ZodError } from 'zod';
import { InvalidRecordError, UnsupportedRecordError } from './errors';

export const MAX_RECORD_COUNT = 100_000;

export interface LocatedRecord<TRecord> {
  location: string;
  record: TRecord;
}

export interface ParseResult<TRecord> {
  entries: LocatedRecord<TRecord>[];
  issues: ImportIssue[];
}

function convertToProblem({ issues: [issue] }: ZodError): ImportProblem {
  const field = issue?.path.findLast((name) => typeof name === 'string');
  if (field === 'code') return { code: 'invalid-zone-code' };
  if (issue?.code !== 'too_big' && issue?.code !== 'too_small')
    return { code: 'invalid-value', field };
  if (issue.origin !== 'string') return { code: 'out-of-range', field };
  return { code: issue.code === 'too_big' ? 'too-long' : 'empty-value', field };
}

/** Adds the record that `parseRecord` returns to `result`, or the reason why there is none. */
export function collectRecord<TRecord>(
  result: ParseResult<TRecord>,
  location: string,
  parseRecord: () => TRecord,
): void {
  try {
    result.entries.push({ location, record: parseRecord() });
  } catch (error) {
    if (error instanceof ZodError) {
      result.issues.push({
        severity: 'error',
        location,
        message: formatSchemaIssues(error),
        problem: convertToProblem(error),
      });
    } else if (error instanceof InvalidRecordError) {
      result.issues.push({
        severity: 'error',
        location,
        message: error.message,
        problem: error.problem,
      });
    } else if (error instanceof UnsupportedRecordError) {
      result.issues.push({
        severity: 'skipped',
        location,
        message: error.message,
        problem: error.problem,
      });
    } else {
      throw error;
    }
  }
}

/** Removes each record for which `findIssue` returns an issue other than a warning. */
export function checkRecords<TRecord>(
  result: ParseResult<TRecord>,
  findIssue: (entry: LocatedRecord<TRecord>) => Omit<ImportIssue, 'location'> | null,
): ParseResult<TRecord> {
  const issues = [...result.issues];
  const entries = result.entries.filter((entry) => {
    const issue = findIssue(entry);
    if (issue) issues.push({ ...issue, location: entry.location });
    return !issue || issue.severity === 'warning';
  });
  return { entries, issues };
}

export function removeDuplicates<TRecord>(
  result: ParseResult<TRecord>,
  getKey: (record: TRecord) => string,
): ParseResult<TRecord> {
  const locationByKey = new Map<string, string>();
  return checkRecords(result, ({ location, record }) => {
    const firstLocation = locationByKey.get(getKey(record));
    if (firstLocation) {
      return {
        severity: 'skipped',
        message: `duplicate of ${firstLocation}`,
        problem: { code: 'duplicate-record', otherLocation: firstLocation },
      };
    }
    locationByKey.set(getKey(record), location);
    return null;
  });
}

import { MAX_RETURNED_ISSUE_COUNT, type ImportResult } from '@guide/core/contracts/imports';
import { eq } from 'drizzle-orm';
import { withDatabase, type Database, type SqlExecutor } from '../../infrastructure/database';
import {
  createNoRecordsError,
  parseImportFile,
  planFileBatches,
  type FilePlan,
} from './import-file';
import { sortIssues } from './import-notices';
import { ImportFileError } from './parsing/errors';
import { importJobs } from './tables';

const MAX_PREVIEW_RECORD_COUNT = 50;
const SEVERITIES_BY_IMPORTANCE = ['error', 'warning', 'skipped'];
/** The approximate share of each status's duration that has passed after parsing, and after planning. */
const PROGRESS_PERCENTS = {
  previewing: { parsed: 50, planned: 100 },
  importing: { parsed: 10, planned: 20 },
};

type ImportJobRow = typeof importJobs.$inferSelect;

export async function updateImportJob(
  executor: SqlExecutor,
  id: string,
  values: Partial<ImportJobRow>,
): Promise<void> {
  await executor.update(importJobs).set(values).where(eq(importJobs.id, id));
}

function createResult({ changes, droppedCount, entries, issues, ...plan }: FilePlan): ImportResult {
  const importantIssues = SEVERITIES_BY_IMPORTANCE.flatMap((severity) =>
    issues.filter((issue) => issue.severity === severity),
  );
  return {
    changes,
    droppedCount,
    requiresForce: plan.rejectionReason !== null,
    predecessorName: plan.predecessorName,
    issueCount: issues.length,
    issues: sortIssues(importantIssues.slice(0, MAX_RETURNED_ISSUE_COUNT)),
    records: entries.slice(0, MAX_PREVIEW_RECORD_COUNT).map(({ record }) => record),
  };
}

async function advanceJob(database: Database, job: ImportJobRow, timestamp: string): Promise<void> {
  const { id, status, options, fileBytes, matchDecisions } = job;
  if (!fileBytes || (status !== 'previewing' && status !== 'importing')) return;
  const { parsed, planned } = PROGRESS_PERCENTS[status];
  const parsedFile = await parseImportFile(options.recordType, { ...options, bytes: fileBytes });
  await updateImportJob(database, id, { progressPercent: parsed });
  const plan = await planFileBatches(database, { ...options, matchDecisions }, parsedFile);
  const result = createResult(plan);
  if (status === 'previewing')
    return updateImportJob(database, id, { status: 'previewed', progressPercent: planned, result });

  if (plan.entries.length === 0) throw createNoRecordsError();
  const acceptedCount = job.isForced ? (job.result?.droppedCount ?? 0) : 0;
  if (plan.rejectionReason && plan.droppedCount > acceptedCount)
    throw new ImportFileError(plan.rejectionReason, { code: 'outdated-preview' });
  // A request that waits for the feed's lock occupies a connection, so each batch releases the lock.
  for (const [index, writeBatch] of plan.batches.entries()) {
    const progressPercent = Math.round(planned + ((100 - planned) * index) / plan.batches.length);
    await updateImportJob(database, id, { progressPercent });
    await database.transaction((transaction) => writeBatch(transaction, timestamp));
  }
  await updateImportJob(database, id, {
    status: 'imported',
    progressPercent: 100,
    result,
    fileBytes: null,
  });
}

/**
 * Previews or imports an uploaded file, on connections of its own. A run that follows an interrupted
 * one writes the remaining rows.
 */
export function runImportJob({
  databaseUrl,
  id,
  timestamp,
}: Record<'databaseUrl' | 'id' | 'timestamp', string>): Promise<void> {
  return withDatabase(databaseUrl, async (database) => {
    const [job] = await database.select().from(importJobs).where(eq(importJobs.id, id));
    try {
      if (job) await advanceJob(database, job, timestamp);
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      const failure = { message: error.message, problem: error.problem };
      await updateImportJob(database, id, { status: 'failed', failure, fileBytes: null });
    }
  });
}

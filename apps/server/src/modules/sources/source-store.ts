import { isDeepStrictEqual } from 'node:util';
import type { SourceFailure, SourceStatus, SourceSummary } from '@guide/core/contracts/sources';
import { formatTimestamp, MINUTE_MS, SECOND_MS, type Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import {
  getSingleRow,
  type Database,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { SourceConflictError } from './source-error';
import { sources, type SourceRow } from './tables';

const STALE_INTERVAL_COUNT = 3;
const MAX_CAUSE_COUNT = 20;

export type SourceKey = Pick<SourceRow, 'recordType' | 'name'>;

export function matchSource({ recordType, name }: SourceKey) {
  return and(eq(sources.recordType, recordType), eq(sources.name, name));
}

export async function saveSource(
  executor: SqlExecutor,
  values: typeof sources.$inferInsert,
): Promise<SourceRow> {
  const upsert = executor
    .insert(sources)
    .values(values)
    .onConflictDoUpdate({ target: [sources.recordType, sources.name], set: values });
  return getSingleRow(await upsert.returning());
}

/**
 * Runs `task` in a transaction that serializes the writers of `source`. Rejects with
 * `SourceConflictError` if another has updated, replaced or removed it since it was read.
 */
export function withSourceLock<TResult>(
  database: Database,
  source: SourceRow,
  task: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  const getVersion = (row?: SourceRow) => [row?.updatedAt, row?.encryptedUrl];
  return database.transaction(async (transaction) => {
    const [stored] = await transaction
      .select()
      .from(sources)
      .where(matchSource(source))
      .for('update');
    if (!isDeepStrictEqual(getVersion(stored), getVersion(source)))
      throw new SourceConflictError(
        `Another process updated, replaced or removed the source "${source.name}" meanwhile.`,
      );
    return task(transaction);
  });
}

export function summarizeImport(
  importedCount: number,
  issues: readonly { severity: string; message: string }[],
): SourceSummary {
  const countByMessage = new Map<string, number>();
  for (const { message } of issues)
    countByMessage.set(message, (countByMessage.get(message) ?? 0) + 1);
  return {
    importedCount,
    skippedCount: issues.filter(({ severity }) => severity === 'skipped').length,
    invalidCount: issues.filter(({ severity }) => severity === 'error').length,
    causes: Array.from(countByMessage, ([message, count]) => ({ message, count }))
      .sort((first, second) => second.count - first.count)
      .slice(0, MAX_CAUSE_COUNT),
  };
}

export async function recordUpdate(
  transaction: Transaction,
  key: SourceKey,
  content: { summary: SourceSummary; publishedAt?: string },
  clock: Clock,
): Promise<void> {
  const updatedAt = formatTimestamp(clock.getTimeMs());
  await transaction
    .update(sources)
    .set({ ...content, updatedAt })
    .where(matchSource(key));
}

export async function recordPollResult(
  executor: SqlExecutor,
  key: SourceKey,
  lastFailure?: SourceFailure,
): Promise<void> {
  await executor
    .update(sources)
    .set({ isFailing: lastFailure !== undefined, lastFailure })
    .where(matchSource(key));
}

/** Returns `Infinity` for a source that was never updated. */
export function getSourceAgeMs({ updatedAt }: SourceRow, clock: Clock): number {
  return updatedAt === null ? Infinity : Math.max(0, clock.getTimeMs() - Date.parse(updatedAt));
}

/** Whether `source` is a subscription whose content is recent. */
export function isSourceCurrent(source: SourceRow, clock: Clock): boolean {
  return (
    getSourceAgeMs(source, clock) < STALE_INTERVAL_COUNT * (source.intervalMinutes ?? 0) * MINUTE_MS
  );
}

export function listSources(executor: SqlExecutor): Promise<SourceRow[]> {
  return executor.select().from(sources).orderBy(sources.name, sources.recordType);
}

export async function listSourceStatuses(
  executor: SqlExecutor,
  clock: Clock,
): Promise<SourceStatus[]> {
  return (await listSources(executor)).map((source) => {
    const isStale = source.encryptedUrl !== null && !isSourceCurrent(source, clock);
    const pollState = source.isFailing ? 'failing' : 'current';
    return {
      recordType: source.recordType,
      name: source.name,
      intervalMinutes: source.intervalMinutes ?? undefined,
      ageSeconds: source.updatedAt
        ? Math.round(getSourceAgeMs(source, clock) / SECOND_MS)
        : undefined,
      state: isStale ? 'stale' : pollState,
      summary: source.summary ?? undefined,
      lastFailure: source.lastFailure ?? undefined,
    };
  });
}

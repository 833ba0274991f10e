import { isDeepStrictEqual } from 'node:util';
import type { RecordMatch } from '@guide/core/contracts/import-issues';
import type { ChangeCounts } from '@guide/core/contracts/imports';
import { v5 as createNameBasedUuid } from 'uuid';
import { splitIntoBatches, type SqlExecutor, type Transaction } from '../database';
import { assignRows, type ImportEntry } from './assign-rows';
import type { ImportSource, ImportTarget, Row } from './import-target';
import { resolveChange, type RowChange } from './resolve-change';
import { writeChanges } from './row-store';

const RECORD_ID_NAMESPACE = '6f0c7d52-93b1-4c8e-b7a4-2d5e81f3a960';
const MAX_DROPPED_PERCENT = 10;

/** What the operator should check. `label` names the stored row, and `recordLabel` the source's. */
export type ImportNotice<TRecord> = { label: string; record?: TRecord } & (
  | {
      code: 'doubtful-match' | 'possible-duplicate';
      recordLabel: string;
      distanceMeters: number;
      match?: RecordMatch;
    }
  | { code: 'edit-kept'; field: string }
  | { code: 'removal-kept' | 'unlisted-record-kept' }
);

export interface ImportPlan<TRecord> {
  changes: ChangeCounts;
  /** The rows that are retired, or lose values, because the source no longer lists them. */
  droppedCount: number;
  /** Why the plan needs the operator's confirmation, or `null` if it does not. */
  rejectionReason: string | null;
  /** The source that this one replaces. */
  predecessorName?: string;
  notices: ImportNotice<TRecord>[];
  /** To run in order. Each locks the target's feed, and leaves a state that may be committed. */
  batches: ((transaction: Transaction, timestamp: string) => Promise<void>)[];
}

/** A dropped row that another source lists is not retired. */
export function describeDroppedRows({
  changes: { retiredCount },
  droppedCount,
}: Pick<ImportPlan<unknown>, 'changes' | 'droppedCount'>): string {
  const reducedCount = droppedCount - retiredCount;
  return `retire ${retiredCount}${reducedCount > 0 ? ` and remove values from ${reducedCount}` : ''}`;
}

/** The id does not depend on the source, so a file imported under two names adds its records once. */
function createEntry<TRecord>(
  target: ImportTarget<TRecord>,
  record: TRecord,
  isSample: boolean,
): ImportEntry<TRecord> {
  const columns = Object.entries(target.getContentColumns(record, isSample) as Row);
  // Storing JSON drops nested `undefined` properties, as this round trip does.
  const json = JSON.stringify(
    Object.fromEntries(columns.map(([name, value]) => [name, value ?? null])),
  );
  const recordId = createNameBasedUuid(
    `${target.feed.name}/${target.getKey(record)}`,
    RECORD_ID_NAMESPACE,
  );
  return { record, recordId, content: JSON.parse(json) as Row };
}

/** Compares `records`, all that `source` now lists, with the stored rows. It takes no lock. */
export async function planBatches<TRecord>(
  executor: SqlExecutor,
  target: ImportTarget<TRecord>,
  records: readonly TRecord[],
  source: ImportSource,
): Promise<ImportPlan<TRecord>> {
  const { sourceName, isSample } = source;
  const entries = records.map((record) => createEntry(target, record, isSample));
  const entryById = new Map(entries.map((entry) => [entry.recordId, entry]));
  const { assignments, ownRecords, storedById } = await assignRows(
    executor,
    target,
    [...entryById.values()],
    source,
  );
  const storedSourceName = ownRecords[0]?.sourceName ?? sourceName;

  const counts = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    preservedCount: 0,
    retiredCount: 0,
  };
  const notices: ImportNotice<TRecord>[] = [];
  const rowChanges: RowChange[] = [];
  const getLabel = (row: Row) => target.getLabel?.(row) ?? String(row.id);
  function planChange(rowId: string, record?: RowChange['record']) {
    const stored = storedById.get(rowId);
    const change = { rowId, sourceName, storedSourceName, record };
    const outcome = resolveChange(target, stored, change);
    if (outcome.columns || !isDeepStrictEqual(outcome.sourceRecords, stored?.sourceRecords))
      rowChanges.push(change);
    return { ...outcome, stored };
  }

  const listedRowIds = new Set(assignments.map(({ rowId }) => rowId));
  for (const { record, recordId, content, rowId, candidate } of assignments) {
    const isKeptApart = candidate?.confidence === 'possible';
    const {
      kind,
      stored,
      overriddenFields = [],
    } = planChange(rowId, { recordId, content, isKeptApart });
    counts[`${kind}Count`]++;
    if (candidate && candidate.confidence !== 'certain') {
      const match = { recordId, rowId: String(candidate.row.id) };
      notices.push({
        code: isKeptApart ? 'possible-duplicate' : 'doubtful-match',
        // Two records of one source cannot share a row.
        match: isKeptApart && listedRowIds.has(match.rowId) ? undefined : match,
        record,
        label: getLabel(candidate.row),
        recordLabel: getLabel({ ...content, id: recordId }),
        distanceMeters: Math.round(candidate.distanceMeters),
      });
    }
    if (stored?.isLive === false)
      notices.push({ code: 'removal-kept', record, label: getLabel(stored.row) });
    else if (stored)
      notices.push(
        ...overriddenFields.map((field) => ({
          code: 'edit-kept' as const,
          record,
          label: getLabel(stored.row),
          field,
        })),
      );
  }

  let droppedCount = 0;
  for (const { rowId, recordId } of ownRecords) {
    if (listedRowIds.has(rowId)) continue;
    const { kind, stored } = planChange(rowId);
    // A record that is still listed has moved to the row of which this one was a duplicate.
    if (entryById.has(recordId) || !stored?.isLive || kind === 'unchanged') continue;
    if (kind === 'preserved') {
      notices.push({ code: 'unlisted-record-kept', label: getLabel(stored.row) });
    } else {
      counts[`${kind}Count`]++;
      droppedCount++;
    }
  }

  const liveCount = ownRecords.filter(({ rowId }) => storedById.get(rowId)?.isLive).length;
  return {
    changes: counts,
    droppedCount,
    rejectionReason:
      droppedCount * 100 > liveCount * MAX_DROPPED_PERCENT
        ? `This would ${describeDroppedRows({ changes: counts, droppedCount })} of the ${liveCount} ${target.feed.name} of "${storedSourceName}", which is over ${MAX_DROPPED_PERCENT}%.`
        : null,
    predecessorName: storedSourceName === sourceName ? undefined : storedSourceName,
    notices,
    batches: [...splitIntoBatches(rowChanges)].map(
      (changes) => (transaction, timestamp) =>
        writeChanges(transaction, target, changes, timestamp),
    ),
  };
}

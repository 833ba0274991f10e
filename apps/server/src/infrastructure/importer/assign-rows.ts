import { randomUUID } from 'node:crypto';
import type { MatchDecision } from '@guide/core/contracts/imports';
import { and, eq, isNotNull, not, or } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor } from '../database';
import { findPredecessorRecords } from './find-predecessor';
import {
  DATASET_SOURCE_NAME,
  type ImportSource,
  type ImportTarget,
  type MatchCandidate,
  type Row,
} from './import-target';
import { assignCandidates } from './match-records';
import { hasUserChanges, type StoredRow } from './resolve-change';
import { readStoredRows, selectRows, selectSourceRecords } from './row-store';
import { sourceRecords, type SourceRecord } from './tables';

/** Ranks a removed row behind every live one: it may have been removed as that one's duplicate. */
const REMOVED_PENALTY_METERS = 10_000;

export interface ImportEntry<TRecord> {
  record: TRecord;
  recordId: string;
  content: Row;
}

/** Whether the row exists only because one source lists it. */
function isSingleSourceRow(stored: StoredRow | undefined): boolean {
  return stored?.sourceRecords.length === 1 && stored.isLive && !hasUserChanges(stored.row);
}

/** Matches `entries` with the rows that no key has identified. */
async function matchEntries<TRecord>(
  executor: SqlExecutor,
  target: ImportTarget<TRecord>,
  entries: ImportEntry<TRecord>[],
  {
    rowIdByEntry,
    ownRowIds,
  }: { rowIdByEntry: Map<ImportEntry<TRecord>, string>; ownRowIds: Set<string> },
): Promise<Map<ImportEntry<TRecord>, MatchCandidate>> {
  const { table, matcher } = target;
  if (!matcher || entries.length === 0) return new Map();
  const storedRows = await selectRows(
    executor,
    target,
    and(
      matcher.getRowCondition(entries.map(({ record }) => record)),
      // A second source must not restore a row that a moderator removed.
      or(target.isLive, and(eq(table.isEdited, true), isNotNull(table.sourceName))),
      not(isAnyOf(table.id, [...rowIdByEntry.values()])),
    ),
  );
  const removedRows = new Set(storedRows.flatMap(({ row, isLive }) => (isLive ? [] : [row])));
  const findCandidates = matcher.createSearch(storedRows.map(({ row }) => row));
  return assignCandidates(entries, (entry) =>
    findCandidates(entry.record).flatMap((candidate) => {
      const isRemoved = removedRows.has(candidate.row);
      if (rowIdByEntry.has(entry) && (isRemoved || ownRowIds.has(String(candidate.row.id))))
        return [];
      if (!isRemoved) return candidate;
      return candidate.confidence === 'certain'
        ? { ...candidate, penaltyMeters: REMOVED_PENALTY_METERS, clearance: undefined }
        : [];
    }),
  );
}

/**
 * Overrides the matcher with `decisions`. A record that an earlier import kept apart stays so: its
 * alternatives may have gone to other records since, which would make a repeated import merge it.
 */
function applyDecisions<TRecord>(
  candidateByEntry: Map<ImportEntry<TRecord>, MatchCandidate>,
  decisions: readonly MatchDecision[],
  ownRecords: SourceRecord[],
): void {
  const separateIds = new Set(
    [
      ...ownRecords.filter(({ isKeptApart }) => isKeptApart),
      ...decisions.filter(({ isSame }) => !isSame),
    ].map(({ recordId }) => recordId),
  );
  const mergedRows = new Set<Row>();
  for (const [{ recordId }, candidate] of candidateByEntry) {
    if (separateIds.has(recordId)) candidate.confidence = 'possible';
    if (candidate.confidence !== 'possible') mergedRows.add(candidate.row);
  }

  const decisionById = new Map(decisions.map((decision) => [decision.recordId, decision]));
  for (const [{ recordId }, candidate] of candidateByEntry) {
    const decision = decisionById.get(recordId);
    if (!decision?.isSame || decision.rowId !== candidate.row.id || mergedRows.has(candidate.row))
      continue;
    candidate.confidence = 'certain';
    mergedRows.add(candidate.row);
  }
}

/** Gives each entry a row of its own: the one that its key names, else a matching one, else a new one. */
export async function assignRows<TRecord>(
  executor: SqlExecutor,
  target: ImportTarget<TRecord>,
  entries: ImportEntry<TRecord>[],
  { sourceName, isSample, predecessorPrefix, matchDecisions = [] }: ImportSource,
) {
  const entryById = new Map(entries.map((entry) => [entry.recordId, entry]));
  let ownRecords = await selectSourceRecords(
    executor,
    target,
    eq(sourceRecords.sourceName, sourceName),
  );
  const knownIds = new Set(ownRecords.map(({ recordId }) => recordId));
  const newIds = [...entryById.keys()].filter((recordId) => !knownIds.has(recordId));
  const sameKeyRecords = await selectSourceRecords(
    executor,
    target,
    isAnyOf(sourceRecords.recordId, newIds),
  );
  if (ownRecords.length === 0 && predecessorPrefix !== undefined) {
    ownRecords = await findPredecessorRecords(
      executor,
      target,
      entries.map(({ content }) => content),
      sameKeyRecords.filter((record) => record.sourceName.startsWith(predecessorPrefix)),
    );
  }

  const links = [
    ...ownRecords,
    ...sameKeyRecords,
    ...newIds.map((recordId) => ({ recordId, rowId: recordId })),
  ];
  const storedById = await readStoredRows(
    executor,
    target,
    links.map(({ rowId }) => rowId),
  );
  const rowIdByEntry = new Map<ImportEntry<TRecord>, string>();
  const takenRowIds = new Set<string>();
  for (const { recordId, rowId } of links) {
    const [entry, stored] = [entryById.get(recordId), storedById.get(rowId)];
    if (!entry || rowIdByEntry.has(entry) || takenRowIds.has(rowId)) continue;
    if (!stored || !(stored.isLive || hasUserChanges(stored.row))) continue;
    rowIdByEntry.set(entry, rowId);
    takenRowIds.add(rowId);
  }

  // A file's own rows are matched again, which merges the duplicates that it created earlier.
  const unsettledEntries = entries.filter((entry) => {
    const rowId = rowIdByEntry.get(entry);
    return (
      !rowId || (sourceName !== DATASET_SOURCE_NAME && isSingleSourceRow(storedById.get(rowId)))
    );
  });
  const ownRowIds = new Set(ownRecords.map(({ rowId }) => rowId));
  // Fictional content must not enrich a real record.
  const candidateByEntry = await matchEntries(executor, target, isSample ? [] : unsettledEntries, {
    rowIdByEntry,
    ownRowIds,
  });
  applyDecisions(candidateByEntry, matchDecisions, ownRecords);
  for (const [entry, { row, confidence }] of candidateByEntry) {
    if (confidence === 'possible') continue;
    rowIdByEntry.set(entry, String(row.id));
    takenRowIds.add(String(row.id));
  }
  const unreadIds = [...takenRowIds].filter((rowId) => !storedById.has(rowId));
  for (const [rowId, stored] of await readStoredRows(executor, target, unreadIds))
    storedById.set(rowId, stored);

  const assignments = entries.map((entry) => ({
    ...entry,
    candidate: candidateByEntry.get(entry),
    rowId:
      rowIdByEntry.get(entry) ?? (takenRowIds.has(entry.recordId) ? randomUUID() : entry.recordId),
  }));
  return { assignments, ownRecords, storedById };
}

import { isDeepStrictEqual } from 'node:util';
import { DATASET_SOURCE_NAME, type StorageTarget, type Row } from './import-target';
import { isEmptyValue, keepEdits, listDifferences, mergeContents } from './merge-columns';
import type { SourceRecord } from './tables';

export interface StoredRow {
  row: Row;
  isLive: boolean;
  sourceRecords: SourceRecord[];
}

/** What a source now states about one row. Without `record`, it no longer lists the row. */
export interface RowChange {
  rowId: string;
  sourceName: string;
  /** Differs from `sourceName` when the source has been renamed. */
  storedSourceName: string;
  record?: { recordId: string; content: Row; isKeptApart: boolean };
}

export interface RowOutcome {
  /** `preserved`: a user's edit or removal is all that keeps the row from changing. */
  kind: 'created' | 'updated' | 'unchanged' | 'preserved' | 'retired';
  /** Absent if no column is written. */
  columns?: Row;
  sourceRecords: SourceRecord[];
  /** The fields in which a user's edit overrides the record. */
  overriddenFields?: string[];
}

/** Whether a user created, edited or removed the row. */
export function hasUserChanges({ isEdited, sourceName }: Row): boolean {
  return Boolean(isEdited) || sourceName === null;
}

function sortByRank(sourceRecords: SourceRecord[]): SourceRecord[] {
  return sourceRecords.toSorted((first, second) => second.rank - first.rank);
}

function mergeSourceRecords(target: StorageTarget, sourceRecords: SourceRecord[]): Row {
  const sources = sortByRank(sourceRecords).flatMap(({ content, sourceName }) =>
    content ? { content, isDataset: sourceName === DATASET_SOURCE_NAME } : [],
  );
  if (sources.length === 0) return {};
  const merged = mergeContents(
    sources.map(({ content }) => content),
    target,
  );
  return { ...merged, ...target.combineSources?.(sources, merged) };
}

/** An unchanged record keeps its rank, so that repeating an import changes nothing. */
function getRank(change: RowChange, own: SourceRecord | undefined, others: SourceRecord[]): number {
  if (change.sourceName === DATASET_SOURCE_NAME) return 0;
  if (own && isDeepStrictEqual(own.content, change.record?.content)) return own.rank;
  return Math.max(0, ...others.map(({ rank }) => rank)) + 1;
}

function mergeRow(target: StorageTarget, row: Row, previous: Row, next: Row): Row {
  let columns = hasUserChanges(row) ? keepEdits(row, previous, next, target) : next;
  // A user's own record loses no value when a source that agreed with it stops stating it.
  if (row.sourceName === null) columns = mergeContents([columns, row], target);
  return {
    ...columns,
    ...target.getDependentColumns?.({ ...row, ...columns }, { previous, next }),
  };
}

/** Applies `change` to a row: a user's edit wins over an import, and an import over the dataset. */
export function resolveChange(
  target: StorageTarget,
  stored: StoredRow | undefined,
  change: RowChange,
): RowOutcome {
  const { rowId, sourceName, storedSourceName, record } = change;
  const isOwn = (candidate: SourceRecord) =>
    [sourceName, storedSourceName].includes(candidate.sourceName);
  const own = stored?.sourceRecords.find(isOwn);
  const others = stored?.sourceRecords.filter((candidate) => !isOwn(candidate)) ?? [];
  const rank = getRank(change, own, others);
  const isKeptApart = [own, record].some((version) => version?.isKeptApart);
  const ownRecords = record
    ? [{ feedKey: target.feed.name, rowId, sourceName, rank, ...record, isKeptApart }]
    : [];

  if (!stored || !(stored.isLive || hasUserChanges(stored.row))) {
    if (!record) return { kind: 'unchanged', sourceRecords: [] };
    const columns = { ...mergeSourceRecords(target, ownRecords), id: rowId, sourceName };
    return { kind: 'created', columns, sourceRecords: ownRecords };
  }

  const { row, isLive } = stored;
  const sourceRecords = sortByRank([...others, ...ownRecords]);
  if (!sourceRecords.some(({ content }) => content)) {
    return hasUserChanges(row)
      ? { kind: 'preserved', sourceRecords: stored.sourceRecords }
      : { kind: 'retired', sourceRecords: [] };
  }

  // Where the source's earlier content is unknown, any difference from its record may be an edit.
  const previousRecords = own
    ? [...others, { ...own, content: own.content ?? record?.content ?? null }]
    : others;
  const next = mergeSourceRecords(target, sourceRecords);
  const content = mergeRow(target, row, mergeSourceRecords(target, previousRecords), next);
  const isChanged = listDifferences(row, content, target).length > 0;
  const overriddenFields = listDifferences(content, next, target).flatMap(({ field, value }) =>
    isEmptyValue(value) ? [] : field,
  );
  const topSourceName = row.sourceName === null ? null : sourceRecords[0]?.sourceName;
  const isPreserved = !isLive || (!isChanged && overriddenFields.length > 0);
  const writtenKind = isChanged ? 'updated' : 'unchanged';
  return {
    kind: isPreserved ? 'preserved' : writtenKind,
    columns:
      isChanged || topSourceName !== row.sourceName
        ? { ...row, ...content, sourceName: topSourceName }
        : undefined,
    sourceRecords,
    overriddenFields,
  };
}

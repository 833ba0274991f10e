import { isDeepStrictEqual } from 'node:util';
import type { ChangeCounts } from '@guide/core/contracts/imports';
import { eq, or, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { v5 as createNameBasedUuid } from 'uuid';
import { isAnyOf, splitIntoBatches, type Transaction } from './database';
import { lockFeed, publishFeedChanges, type PublicFeed } from './feeds';

const RECORD_ID_NAMESPACE = '6f0c7d52-93b1-4c8e-b7a4-2d5e81f3a960';
const MAX_RETIRED_PERCENT = 10;

type ImportTable = PgTable & Record<'id' | 'sourceName' | 'isEdited', PgColumn>;
type Row = Record<string, unknown>;

/** How one kind of source record is stored. A column that is `undefined` becomes NULL. */
interface ImportTarget<TRecord, TTable extends ImportTable = ImportTable> {
  table: TTable;
  feed: PublicFeed;
  isLive: SQL;
  getKey(record: TRecord): string;
  /** A row is written only if one of these columns differs. */
  getContentColumns(record: TRecord, isSample: boolean): Partial<TTable['$inferInsert']>;
  /** The other columns of a new row, or of a retired one that returns. */
  getInitialColumns(timestamp: string, source: ImportSource): Partial<TTable['$inferInsert']>;
  getUpdatedColumns?(timestamp: string, source: ImportSource): Partial<TTable['$inferInsert']>;
  getRetiredColumns(timestamp: string): PgUpdateSetSource<TTable>;
}

interface ImportSource {
  sourceName: string;
  isSample: boolean;
  /** The day that the records describe, as YYYY-MM-DD, if the operator has stated it. */
  dataDate?: string;
}

export interface ImportPlan {
  changes: ChangeCounts;
  /** Why the plan needs the operator's confirmation, or `null` if it does not. */
  rejectionReason: string | null;
  applyChanges(timestamp: string): Promise<void>;
}

/** Writes source records to a table. The module that owns the table creates it. */
export interface Importer<TRecord> {
  getRecordId(record: TRecord): string;
  planImport(
    transaction: Transaction,
    records: TRecord[],
    source: ImportSource,
  ): Promise<ImportPlan>;
}

/** The id does not depend on the source, so a file imported under two names adds its records once. */
function getRecordId<TRecord>(target: ImportTarget<TRecord>, record: TRecord): string {
  return createNameBasedUuid(`${target.feed.name}/${target.getKey(record)}`, RECORD_ID_NAMESPACE);
}

function hasColumnValues(storedRow: Row, columns: Row): boolean {
  // Storing JSON drops `undefined` properties, as this round trip does.
  const storedForm = JSON.parse(JSON.stringify(columns)) as Row;
  return Object.keys(columns).every((name) =>
    isDeepStrictEqual(storedRow[name], storedForm[name] ?? null),
  );
}

function convertToColumnNames(row: Row): Row {
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [toSnakeCase(name), value]));
}

/** Sends each batch as one JSON parameter instead of one parameter per value. */
async function upsertRows(
  transaction: Transaction,
  table: ImportTable,
  rows: Row[],
  sharedColumns?: Row,
) {
  for (const batch of splitIntoBatches(
    rows.map((row) => convertToColumnNames({ ...row, ...sharedColumns })),
  )) {
    const columns = [...new Set(batch.flatMap(Object.keys))].map((name) => sql.identifier(name));
    const columnList = sql.join(columns, sql`, `);
    const assignments = columns.map((column) => sql`${column} = excluded.${column}`);
    await transaction.execute(sql`
      INSERT INTO ${table} (${columnList})
      SELECT ${columnList} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(batch)})
      ON CONFLICT (id) DO UPDATE SET ${sql.join(assignments, sql`, `)}`);
  }
}

/**
 * Compares `records` with the stored rows of `sourceName`, and locks the target's feed until the
 * transaction ends. Rows with `isEdited` are never changed.
 */
async function planImport<TRecord>(
  transaction: Transaction,
  target: ImportTarget<TRecord>,
  records: readonly TRecord[],
  source: ImportSource,
): Promise<ImportPlan> {
  const { sourceName, isSample } = source;
  const { table, feed } = target;
  const recordById = new Map(records.map((record) => [getRecordId(target, record), record]));
  await lockFeed(transaction, feed);
  const storedEntries: { row: Row; isLive: unknown }[] = await transaction
    .select({ row: table, isLive: target.isLive })
    .from(table)
    .where(or(eq(table.sourceName, sourceName), isAnyOf(table.id, [...recordById.keys()])));
  const storedEntryById = new Map(storedEntries.map((entry) => [entry.row.id, entry]));

  const createdRows: Row[] = [];
  const updatedRows: Row[] = [];
  let preservedCount = 0;
  for (const [id, record] of recordById) {
    const stored = storedEntryById.get(id);
    const columns = { id, sourceName, ...target.getContentColumns(record, isSample) };
    if (stored?.row.isEdited) preservedCount++;
    else if (!stored?.isLive) createdRows.push(columns);
    else if (!hasColumnValues(stored.row, columns)) updatedRows.push({ ...stored.row, ...columns });
  }
  const ownRows = storedEntries
    .filter(({ row, isLive }) => isLive && row.sourceName === sourceName)
    .map(({ row }) => row);
  const retiredRows = ownRows.filter((row) => !row.isEdited && !recordById.has(String(row.id)));
  const listIds = (rows: Row[]) => rows.map((row) => String(row.id));

  return {
    changes: {
      createdCount: createdRows.length,
      updatedCount: updatedRows.length,
      unchangedCount: recordById.size - createdRows.length - updatedRows.length - preservedCount,
      preservedCount,
      retiredCount: retiredRows.length,
    },
    rejectionReason:
      retiredRows.length * 100 > ownRows.length * MAX_RETIRED_PERCENT
        ? `This would retire ${retiredRows.length} of the ${ownRows.length} ${feed.name} of "${sourceName}", which is over ${MAX_RETIRED_PERCENT}%.`
        : null,
    async applyChanges(timestamp) {
      await upsertRows(
        transaction,
        table,
        createdRows,
        target.getInitialColumns(timestamp, source),
      );
      await upsertRows(
        transaction,
        table,
        updatedRows,
        target.getUpdatedColumns?.(timestamp, source),
      );
      await transaction
        .update(table)
        .set(target.getRetiredColumns(timestamp))
        .where(isAnyOf(table.id, listIds(retiredRows)));
      await publishFeedChanges(
        transaction,
        feed,
        listIds([...createdRows, ...updatedRows, ...retiredRows]),
      );
    },
  };
}

export function createImporter<TRecord, TTable extends ImportTable>(
  target: ImportTarget<TRecord, TTable>,
): Importer<TRecord> {
  return {
    getRecordId: (record) => getRecordId(target, record),
    planImport: (transaction, records, source) => planImport(transaction, target, records, source),
  };
}

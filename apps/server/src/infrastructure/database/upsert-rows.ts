import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from './database';

/** Sends the rows as one JSON parameter instead of one parameter per value. */
export async function upsertRows(
  transaction: Transaction,
  table: PgTable,
  keyColumns: SQL,
  rows: Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) return;
  const propertyNames = new Set<string>();
  for (const row of rows) for (const name of Object.keys(row)) propertyNames.add(name);
  const names = Array.from(propertyNames, (name) => [name, toSnakeCase(name)] as const);
  // An omitted property is read as NULL, so nulls are not sent.
  const json = JSON.stringify(
    rows.map((row) => {
      const values: Record<string, unknown> = {};
      for (const [name, columnName] of names)
        if (row[name] !== null) values[columnName] = row[name];
      return values;
    }),
  );
  const columns = names.map(([, columnName]) => sql.identifier(columnName));
  const columnList = sql.join(columns, sql`, `);
  const assignments = columns.map((column) => sql`${column} = excluded.${column}`);
  await transaction.execute(sql`
    INSERT INTO ${table} (${columnList})
    SELECT ${columnList} FROM json_populate_recordset(NULL::${table}, ${json})
    ON CONFLICT (${keyColumns}) DO UPDATE SET ${sql.join(assignments, sql`, `)}`);
}

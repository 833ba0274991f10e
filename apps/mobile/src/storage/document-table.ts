import { migrateDatabase, type Database } from '@guide/replica/sqlite';
import type { z } from 'zod';
import type { OwnerScope } from './owner-scope';
import { parseStoredJson } from './stored-json';

// Each owner's member documents and feed cursors.
const MIGRATIONS = [
  `CREATE TABLE documents (
    owner_id TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (owner_id, name)
  )`,
];

export function migrateDocumentTable(database: Database): Promise<void> {
  return migrateDatabase(database, 'documents', MIGRATIONS);
}

export function createDocumentStorage<TValue>(name: string, schema: z.ZodType<TValue>) {
  return {
    async readDocument({ sql, ownerId }: OwnerScope): Promise<TValue | undefined> {
      const [row] = await sql.selectRows<{ value: string }>(
        'SELECT value FROM documents WHERE owner_id = ? AND name = ?',
        [ownerId, name],
      );
      return parseStoredJson(schema, row?.value ?? null);
    },
    writeDocument: ({ sql, ownerId }: OwnerScope, value: TValue) =>
      sql.runStatement('REPLACE INTO documents (owner_id, name, value) VALUES (?, ?, ?)', [
        ownerId,
        name,
        JSON.stringify(schema.parse(value)),
      ]),
    deleteDocument: ({ sql, ownerId }: OwnerScope) =>
      sql.runStatement('DELETE FROM documents WHERE owner_id = ? AND name = ?', [ownerId, name]),
  };
}

import type { SqlExecutor } from '@guide/replica/sqlite';

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. The drivers have no error code in common. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

/** Reads the whole file. */
export function isDatabaseCorrupt(database: SqlExecutor): Promise<boolean> {
  return database
    .selectRows<{ integrity_check: string }>('PRAGMA integrity_check(1)')
    .then(([row]) => row?.integrity_check !== 'ok', isCorruptionError);
}

import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { withDatabase, type Database } from '../src/infrastructure/database';
import { MIGRATIONS_DIRECTORY } from '../src/paths';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** `DATABASE_URL`, or the local server's Unix socket. `pg` reads `PGPORT` and `PGPASSWORD` itself. */
function getMaintenanceDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGDATABASE } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const parameters = new URLSearchParams({
    host: PGHOST ?? (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp'),
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${PGDATABASE ?? 'postgres'}?${parameters.toString()}`;
}

/** Returns the URL of another database on the same server. */
export function getLocalDatabaseUrl(databaseName: string): string {
  // `URL` cannot parse a socket URL that has a user and no host.
  return getMaintenanceDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Connects to the database from which others are created and dropped. */
export function withMaintenanceDatabase<TResult>(
  task: (database: Database) => Promise<TResult>,
): Promise<TResult> {
  return withDatabase(getMaintenanceDatabaseUrl(), task);
}

export async function hasDatabase(
  maintenanceDatabase: Database,
  databaseName: string,
): Promise<boolean> {
  const { rowCount } = await maintenanceDatabase.execute(
    sql`SELECT FROM pg_database WHERE datname = ${databaseName}`,
  );
  return rowCount === 1;
}

/** Drizzle identifies an applied migration by its timestamp, so an id includes that and the content. */
export function listMigrationIds(): string[] {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  return migrations.map(({ folderMillis, hash }) => `${folderMillis}-${hash}`);
}

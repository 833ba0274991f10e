import { OperatorError } from '@guide/core/errors';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { withAdvisoryLock, withDatabase, type Database } from './database';

async function createExtensions(database: Database): Promise<void> {
  const { rowCount } = await database.execute(
    sql`SELECT FROM pg_available_extensions WHERE name = 'postgis'`,
  );
  if (rowCount === 0) {
    throw new OperatorError(
      'The PostgreSQL server has no PostGIS extension.\nInstall it (Debian: sudo apt install postgresql-postgis).',
    );
  }
  await database.execute(sql`CREATE EXTENSION IF NOT EXISTS postgis`);
  await database.execute(sql`CREATE EXTENSION IF NOT EXISTS pg_trgm`);
}

/** Applies pending migrations, the job queue's included. Several instances may call it at once. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withDatabase(databaseUrl, (database) =>
    withAdvisoryLock(database, 'migration', async () => {
      await createExtensions(database);
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
      await runMigrations({ pgPool: database.$client, logger: new Logger(() => () => {}) });
    }),
  );
}

/** Migrates a database and opens it for the duration of `task`. */
export async function withMigratedDatabase<TResult>(
  databaseUrl: string,
  task: (database: Database) => Promise<TResult>,
): Promise<TResult> {
  await migrateDatabase(databaseUrl);
  return withDatabase(databaseUrl, task);
}

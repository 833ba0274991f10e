import { hash, randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  getLocalDatabaseUrl,
  listMigrationIds,
  hasDatabase,
  withMaintenanceDatabase,
} from '../dev/local-database';
import { migrateDatabase, withAdvisoryLock } from '../src/infrastructure/database';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a copy of `templateName`, which must have no open connection. */
export async function copyDatabase(templateName: string): Promise<TestDatabase> {
  const name = `guide_test_${randomBytes(6).toString('hex')}`;
  await withMaintenanceDatabase((database) =>
    database.execute(
      sql`CREATE DATABASE ${sql.identifier(name)} TEMPLATE ${sql.identifier(templateName)}`,
    ),
  );
  return {
    name,
    url: getLocalDatabaseUrl(name),
    async drop() {
      await withMaintenanceDatabase((database) =>
        database.execute(sql`DROP DATABASE IF EXISTS ${sql.identifier(name)} WITH (FORCE)`),
      );
    },
  };
}

async function prepareTemplate(): Promise<string> {
  const templateName = `guide_template_${hash('sha256', listMigrationIds().join()).slice(0, 12)}`;
  await withMaintenanceDatabase((database) =>
    withAdvisoryLock(database, templateName, async () => {
      if (await hasDatabase(database, templateName)) return;
      // The rename comes last, so an interrupted run leaves no incomplete template.
      const draft = await copyDatabase('template1');
      try {
        await migrateDatabase(draft.url);
        await database.execute(
          sql`ALTER DATABASE ${sql.identifier(draft.name)} RENAME TO ${sql.identifier(templateName)}`,
        );
      } finally {
        await draft.drop();
      }
    }),
  );
  return templateName;
}

/** Creates a migrated database without rows. */
export async function createTestDatabase(): Promise<TestDatabase> {
  return copyDatabase(await prepareTemplate());
}

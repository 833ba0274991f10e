import { hash, randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  getLocalDatabaseUrl,
  listMigrationIds,
  hasDatabase,
  withMaintenanceDatabase,
} from '../dev/local-database';
import { migrateDatabase, withAdvisoryLock, withDatabase } from '../src/infrastructure/database';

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

/** Copies the template `templateId`, which `populateTemplate` fills at its first use. */
async function copyTemplate(
  templateId: string,
  populateTemplate: (databaseUrl: string) => Promise<unknown>,
): Promise<TestDatabase> {
  const templateName = `guide_template_${templateId}`;
  await withMaintenanceDatabase((database) =>
    withAdvisoryLock(database, templateName, async () => {
      if (await hasDatabase(database, templateName)) return;
      // The rename comes last, so an interrupted run leaves no incomplete template.
      const draft = await copyDatabase('template1');
      try {
        await populateTemplate(draft.url);
        await database.execute(
          sql`ALTER DATABASE ${sql.identifier(draft.name)} RENAME TO ${sql.identifier(templateName)}`,
        );
      } finally {
        await draft.drop();
      }
    }),
  );
  return copyDatabase(templateName);
}

/** Creates a migrated database without rows. */
export function createTestDatabase(): Promise<TestDatabase> {
  return copyTemplate(hash('sha256', listMigrationIds().join()).slice(0, 12), migrateDatabase);
}

/** Creates a database that has only PostGIS, whose installation would dominate a restore's time. */
export function createPostgisDatabase(): Promise<TestDatabase> {
  return copyTemplate('postgis', (databaseUrl) =>
    withDatabase(databaseUrl, (database) => database.execute(sql`CREATE EXTENSION postgis`)),
  );
}

import {
  createDatabase,
  migrateKeyValueTable,
  type DatabaseDriver,
  type Database,
} from '@guide/replica/sqlite';

/** Opens the database of data that cannot be fetched again. Nothing ever deletes or replaces it. */
export async function openUserDatabase(driver: DatabaseDriver): Promise<Database> {
  const database = createDatabase(await driver.openConnection('user.db'));
  await migrateKeyValueTable(database);
  return database;
}

import {
  createDatabase,
  migrateKeyValueTable,
  type DatabaseDriver,
  type Database,
} from '@guide/replica/sqlite';
import { migrateDocumentTable } from './document-table';

/** Opens the database of data that cannot be fetched again. Nothing ever deletes or replaces it. */
export async function openUserDatabase(driver: DatabaseDriver): Promise<Database> {
  const database = createDatabase(await driver.openConnection('user.db'));
  // Deleted rows would otherwise stay readable in the file's free pages.
  await database.executeScript('PRAGMA secure_delete = ON');
  await migrateKeyValueTable(database);
  await migrateDocumentTable(database);
  return database;
}

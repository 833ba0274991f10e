import { createDatabase, migrateDatabase } from '@guide/replica/sqlite';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';

const FIRST_MIGRATION = 'CREATE TABLE items (name TEXT)';

async function openDatabase() {
  const database = createDatabase(await createTestDevice().databases.openConnection('test.db'));
  await migrateDatabase(database, 'items', [FIRST_MIGRATION]);
  return database;
}

test('a rollback keeps a statement that was issued during the transaction', async () => {
  const database = await openDatabase();
  let concurrentInsert: Promise<void> | undefined;

  const transaction = database.runTransaction(async (executor) => {
    await executor.runStatement("INSERT INTO items VALUES ('rolled back')");
    concurrentInsert = database.runStatement("INSERT INTO items VALUES ('kept')");
    throw new Error('expected failure');
  });

  await expect(transaction).rejects.toThrow('expected failure');
  await concurrentInsert;
  expect(await database.selectRows('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
});

test('a failed migration changes nothing, and a corrected one then applies', async () => {
  const database = await openDatabase();
  await database.runStatement("INSERT INTO items VALUES ('card')");

  await expect(
    migrateDatabase(database, 'items', [FIRST_MIGRATION, 'DELETE FROM items', 'NOT SQL']),
  ).rejects.toThrow('syntax error');
  await migrateDatabase(database, 'items', [FIRST_MIGRATION, 'ALTER TABLE items ADD note TEXT']);

  expect(await database.selectRows('SELECT * FROM items')).toEqual([{ name: 'card', note: null }]);
});

test('a database from a newer app is rejected', async () => {
  await expect(migrateDatabase(await openDatabase(), 'items', [])).rejects.toThrow(
    'has version 1, but this app supports up to 0',
  );
});

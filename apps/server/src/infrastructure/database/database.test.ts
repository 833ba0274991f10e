import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { copyDatabase } from '../../../test/test-database';
import { closeDatabase, openDatabase, type Transaction } from './database';
import { findPostgresError } from './database-errors';

const { url, drop } = await copyDatabase('template1');
const database = openDatabase(url, { poolSize: 1 });
afterAll(async () => {
  await closeDatabase(database);
  await drop();
});
await database.execute(sql`CREATE TABLE items (id int UNIQUE DEFERRABLE INITIALLY DEFERRED)`);

test('a branch that outlives its failed transaction writes nothing', async () => {
  async function readAndInsert(transaction: Transaction): Promise<void> {
    await transaction.execute(sql`SELECT 1`);
    await transaction.execute(sql`SELECT pg_sleep(0.05)`);
    await transaction.execute(sql`INSERT INTO items VALUES (1)`);
  }
  let branchResults: Promise<PromiseSettledResult<void>[]> | undefined;

  await expect(
    database.transaction(async (transaction) => {
      branchResults = Promise.allSettled([readAndInsert(transaction)]);
      await transaction.execute(sql`SELECT 1`);
      throw new RangeError('The other branch failed');
    }),
  ).rejects.toThrow(RangeError);

  expect(await branchResults).toMatchObject([{ status: 'rejected' }]);
  expect(await database.$count(sql`items`)).toBe(0);
});

test('a failed COMMIT rejects with its own error', async () => {
  const error = await database
    .transaction((transaction) => transaction.execute(sql`INSERT INTO items VALUES (2), (2)`))
    .catch(findPostgresError);

  expect(error).toMatchObject({ code: '23505' });
});

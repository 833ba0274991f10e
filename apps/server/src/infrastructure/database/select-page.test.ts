import { MAX_TOTAL_COUNT, PAGE_SIZE } from '@guide/core/contracts/paging';
import { desc, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/test-database';
import { withDatabase } from './database';
import { selectPage } from './select-page';

const testDatabase = await createTestDatabase();
afterAll(() => testDatabase.drop());

/** Selects a page of the numbers from `rowCount` down to 1. */
function selectNumbers(rowCount: number, offset: number) {
  return withDatabase(testDatabase.url, (database) => {
    const value = sql<number>`value`;
    const query = database
      .select({ value })
      .from(sql`generate_series(1, ${rowCount}::int) AS value`);
    return selectPage(database, query, [desc(value)], offset);
  });
}

test.each([
  { rowCount: 0, offset: 0, expectedLength: 0, hasMore: false },
  { rowCount: PAGE_SIZE, offset: 0, expectedLength: PAGE_SIZE, hasMore: false },
  { rowCount: PAGE_SIZE + 1, offset: 0, expectedLength: PAGE_SIZE, hasMore: true },
  { rowCount: PAGE_SIZE + 1, offset: PAGE_SIZE, expectedLength: 1, hasMore: false },
  { rowCount: 3, offset: PAGE_SIZE, expectedLength: 0, hasMore: false },
  { rowCount: MAX_TOTAL_COUNT, offset: 7, expectedLength: PAGE_SIZE, hasMore: true },
])(
  'selects offset $offset of $rowCount rows',
  async ({ rowCount, offset, expectedLength, hasMore }) => {
    const rows = Array.from({ length: expectedLength }, (_, index) => ({
      value: rowCount - offset - index,
    }));
    expect(await selectNumbers(rowCount, offset)).toEqual({ rows, hasMore, totalCount: rowCount });
  },
);

test('omits totalCount above MAX_TOTAL_COUNT, and still reaches the last row', async () => {
  expect(await selectNumbers(MAX_TOTAL_COUNT + 1, MAX_TOTAL_COUNT)).toEqual({
    rows: [{ value: 1 }],
    hasMore: false,
  });
});

import { MAX_TOTAL_COUNT, PAGE_SIZE, type Page } from '@guide/core/contracts/paging';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';
import type { SqlExecutor } from './database';

/** Runs an unordered `query` for one page. `order` must end in a unique column, so pages are disjoint. */
export async function selectPage<TRow>(
  executor: SqlExecutor,
  query: PromiseLike<TRow[]> & { $dynamic(): PgSelect },
  order: (PgColumn | SQL)[],
  offset = 0,
): Promise<Page & { rows: TRow[] }> {
  const builder = query.$dynamic();
  const matches = sql`(${builder.getSQL()} LIMIT ${MAX_TOTAL_COUNT + 1}) AS matches`;
  const orderedQuery = builder.orderBy(...order);
  const rows = (await orderedQuery.offset(offset).limit(PAGE_SIZE + 1)) as TRow[];
  const hasMore = rows.length > PAGE_SIZE;
  const matchCount = hasMore || offset > 0 ? await executor.$count(matches) : rows.length;
  const totalCount = matchCount > MAX_TOTAL_COUNT ? undefined : matchCount;
  return { rows: rows.slice(0, PAGE_SIZE), hasMore, totalCount };
}

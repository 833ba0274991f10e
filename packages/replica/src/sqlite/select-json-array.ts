import type { SqlExecutor } from './database';
import type { SqlValue } from './database-driver';

/**
 * Runs a query that aggregates its result into a JSON array named `items`, where NULL is an empty
 * array. On a phone each row has a high fixed cost, so one text is faster than a row per item.
 */
export async function selectJsonArray<TItem>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<TItem[]> {
  const [row] = await executor.selectRows<{ items: string | null }>(sql, parameters);
  return JSON.parse(row?.items ?? '[]') as TItem[];
}

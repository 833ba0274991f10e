import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A statement has at most 65,535 parameters, which allows 65 columns at this size. */
const BATCH_SIZE = 1000;

export function* splitIntoBatches<TItem>(items: readonly TItem[]): Generator<TItem[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
  }
}

/** Like Drizzle's `inArray`, but with one array parameter, so that `values` has no size limit. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

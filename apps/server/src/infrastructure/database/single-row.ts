/** For a statement that always returns one row, such as an upsert or an aggregate. */
export function getSingleRow<TRow>(rows: readonly TRow[]): TRow {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

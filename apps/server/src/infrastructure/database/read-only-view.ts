import { getTableColumns } from 'drizzle-orm';
import type { PgTable, PgView, PgViewWithSelection } from 'drizzle-orm/pg-core';

/**
 * The form in which a module exports a table. It has the type of a view, so other modules can select
 * from it, join it and reference it, whereas an insert, update or delete does not compile.
 */
export function createReadOnlyView<TTable extends PgTable>(table: TTable) {
  return table as unknown as PgViewWithSelection<TTable['_']['name'], true, TTable['_']['columns']>;
}

/** Selects a whole row of a view that `createReadOnlyView` returned. */
export function getViewColumns<TView extends PgView>(view: TView) {
  return getTableColumns(view as unknown as PgTable) as TView['_']['selectedFields'];
}

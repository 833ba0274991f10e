import type { Page } from '@guide/core/contracts/paging';
import type { UseQueryResult } from '@tanstack/react-query';
import { QueryState } from '../../../ui';
import { DataTable, type DataTableProps } from './data-table';
import { EmptyState, NoMatchState } from './empty-state';
import { Pager } from './pager';
import type { FilteredList } from './use-paged-list';

interface PagedTableProps<TPage, TRow> extends Omit<DataTableProps<TRow>, 'rows' | 'emptyState'> {
  list: FilteredList<{ offset?: number }> & { query: UseQueryResult<TPage> };
  getRows: (page: TPage) => TRow[];
  /** Shown when the unfiltered list is empty. */
  emptyMessage?: string;
}

export function PagedTable<TPage extends Page, TRow extends object>({
  list,
  getRows,
  emptyMessage,
  ...tableProps
}: PagedTableProps<TPage, TRow>) {
  const emptyState =
    emptyMessage && !list.isFiltered ? <EmptyState message={emptyMessage} /> : <NoMatchState />;
  return (
    <QueryState query={list.query}>
      {(page) => {
        const rows = getRows(page);
        return (
          <>
            <DataTable rows={rows} emptyState={emptyState} {...tableProps} />
            <Pager
              offset={list.filter.offset}
              rowCount={rows.length}
              page={page}
              onChange={list.updateFilter}
            />
          </>
        );
      }}
    </QueryState>
  );
}

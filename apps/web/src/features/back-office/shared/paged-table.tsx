import type { Page } from '@guide/core/contracts/paging';
import type { UseQueryResult } from '@tanstack/react-query';
import { QueryState } from '../../../ui';
import { DataTable, type DataTableProps } from './data-table';
import { Pager } from './pager';
import type { FilteredList } from './use-paged-list';

interface PagedTableProps<TPage, TRow> extends Omit<DataTableProps<TRow>, 'rows'> {
  list: FilteredList<{ offset?: number }> & { query: UseQueryResult<TPage> };
  getRows: (page: TPage) => TRow[];
}

export function PagedTable<TPage extends Page, TRow extends object>({
  list,
  getRows,
  ...tableProps
}: PagedTableProps<TPage, TRow>) {
  return (
    <QueryState query={list.query}>
      {(page) => {
        const rows = getRows(page);
        return (
          <>
            <DataTable rows={rows} {...tableProps} />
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

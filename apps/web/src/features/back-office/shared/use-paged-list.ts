import type { RouteDefinition, RouteInput } from '@guide/core/api';
import { useSearchParams } from 'react-router';
import type { z } from 'zod';
import { useRouteQuery, type RouteQueryOptions } from './queries';

type ListFilter = Record<string, string | number | undefined>;

export interface FilteredList<TFilter> {
  filter: TFilter;
  /** `filter` differs from the route's defaults. */
  isFiltered: boolean;
  /** Returns to the first page, unless `changes` sets `offset`. */
  updateFilter: (changes: Partial<TFilter>) => void;
}

/** Loads a list route. Its filter is in the URL's query string, so it persists across reloads. */
export function usePagedList<TRoute extends RouteDefinition, TFilter extends ListFilter>(
  route: TRoute & { query: z.ZodType<TFilter> },
  options?: RouteQueryOptions<NoInfer<TRoute>>,
) {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.fromEntries(searchParams);
  const filterSchema: z.ZodType<TFilter> = route.query;
  const validFilter = filterSchema.safeParse(parameters).data;
  const filter = validFilter ?? filterSchema.parse({});
  const query = useRouteQuery<TRoute>(route, { query: filter } as RouteInput<TRoute>, options);

  function updateFilter(changes: Partial<TFilter>): void {
    const entries = Object.entries({ ...(validFilter && parameters), offset: 0, ...changes })
      .filter(([, value]) => value)
      .map(([name, value]): [string, string] => [name, String(value)]);
    setSearchParams(entries, { replace: true, preventScrollReset: !('offset' in changes) });
  }

  return {
    filter,
    isFiltered: validFilter !== undefined && searchParams.size > 0,
    updateFilter,
    query,
  };
}

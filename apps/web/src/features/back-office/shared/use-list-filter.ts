import { useSearchParams } from 'react-router';
import type { z } from 'zod';

/**
 * Keeps the query of a list route in the page's address, so that it survives a reload and the Back
 * button. A change returns to the first page, unless it sets `offset`.
 */
export function useListFilter<TFilter extends Record<string, string | number | undefined>>(route: {
  query: z.ZodType<TFilter>;
}) {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.fromEntries(searchParams);
  const validFilter = route.query.safeParse(parameters).data;

  function updateFilter(changes: Partial<TFilter>): void {
    const entries = Object.entries({ ...(validFilter && parameters), offset: 0, ...changes })
      .filter(([, value]) => value)
      .map(([name, value]): [string, string] => [name, String(value)]);
    setSearchParams(entries, { replace: true, preventScrollReset: !('offset' in changes) });
  }

  return [validFilter ?? route.query.parse({}), updateFilter] as const;
}

import { createRequiredContext } from '../../hooks/create-required-context';
import type { createSearchService } from './search/search-service';

export const [SearchContext, useSearchService] =
  createRequiredContext<Awaited<ReturnType<typeof createSearchService>>>('SearchContext');

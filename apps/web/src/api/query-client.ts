import { ApiError, getProblemCode } from '@guide/core/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { setSessionUser } from './shared-queries';

export function createQueryClient(): QueryClient {
  function onError(error: Error): void {
    if (getProblemCode(error) === 'unauthorized') setSessionUser(queryClient, null);
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // The default `networkMode` pauses an offline request instead of failing it.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && !(error instanceof ApiError && error.problem.status < 500),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

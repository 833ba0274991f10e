import type { User } from '@guide/core/accounts';
import { browserSessionRoutes } from '@guide/core/contracts/accounts';
import { datasetRoutes } from '@guide/core/contracts/dataset';
import { systemRoutes } from '@guide/core/contracts/system';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { api } from './api-client';

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: async () => (await api.request(browserSessionRoutes.getSession, {})).user,
});

export const datasetQuery = queryOptions({
  queryKey: ['public', 'dataset'],
  queryFn: () => api.request(datasetRoutes.getDescription, {}),
  staleTime: Infinity,
});

export const websiteSettingsQuery = queryOptions({
  queryKey: ['public', 'website-settings'],
  queryFn: () => api.request(systemRoutes.getWebsiteSettings, {}),
  staleTime: Infinity,
});

/** A change of user id removes every query whose key does not start with `public`. */
export function setSessionUser(queryClient: QueryClient, user: User | null): void {
  const previousUser = queryClient.getQueryData(sessionQuery.queryKey);
  // Window focus starts a refetch, whose stale result must not overwrite `user`.
  void queryClient.cancelQueries(sessionQuery);
  queryClient.setQueryData(sessionQuery.queryKey, user);
  if (previousUser?.id === user?.id) return;
  queryClient.removeQueries({
    predicate: ({ queryKey: [scope] }) => scope !== 'public' && scope !== 'session',
  });
}

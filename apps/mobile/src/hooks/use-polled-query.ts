import type { ApiClient } from '@guide/core/api';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { POLL_INTERVAL_MS } from '../sync/sync-scheduler';
import { useRuntime } from './use-runtime';

/**
 * Queries data that a moderator can change at any time, and polls it while the screen is focused.
 */
export function usePolledQuery<TData>(
  queryKey: QueryKey,
  fetchData: (api: ApiClient) => Promise<TData>,
  options?: Pick<UseQueryOptions<TData>, 'enabled' | 'refetchInterval'>,
) {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: isFocused,
    ...options,
  });
}

import type { ApiClient } from '@guide/core/api';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRuntime } from '../../hooks/use-runtime';
import { POLL_INTERVAL_MS } from '../../sync/sync-scheduler';

/** Reads data that a moderator can change at any time, and polls it while the screen is in front. */
export function usePolledQuery<TData>(
  queryKey: QueryKey,
  fetchData: (api: ApiClient) => Promise<TData>,
) {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: isFocused,
  });
}

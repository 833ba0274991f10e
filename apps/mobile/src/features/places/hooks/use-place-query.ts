import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import type { PlaceRepository } from '../../../runtime/place-repository';

// These results come from the device's database. They need no network, and they stay out of the
// app's query client, which writes its cache to disk.
const localQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, structuralSharing: false },
  },
});

/** Runs `readData`, and again after each change of the replica. Keeps the previous `data` meanwhile. */
export function usePlaceQuery<TData>(
  queryKey: readonly unknown[],
  readData: (places: PlaceRepository, signal: AbortSignal) => Promise<TData>,
) {
  const { places, publicData } = useRuntime();
  const version = useStore(
    publicData.places.store,
    ({ epoch, revision }) => `${epoch}:${revision}`,
  );
  return useQuery(
    {
      queryKey: [version, ...queryKey],
      queryFn: ({ signal }) => readData(places, signal),
      placeholderData: keepPreviousData,
    },
    localQueryClient,
  );
}

import type { ApiClient } from '@guide/core/api';
import { parkingRoutes } from '@guide/core/contracts/parking';
import { mergeParkingRecords, type ParkingRecord } from '@guide/core/parking';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import { useUser } from '../../../hooks/use-user';
import { useParkingService } from '../context';
import { useLatestSession } from '../use-parking-state';

async function fetchServerRecords(api: ApiClient): Promise<ParkingRecord[]> {
  const records: ParkingRecord[] = [];
  let hasMore = true;
  while (hasMore) {
    const query = { afterId: records.at(-1)?.id };
    const page = await api.request(parkingRoutes.listSessions, { query });
    records.push(...page.records);
    hasMore = page.hasMore;
  }
  return records;
}

/** Merges this device's sessions with those that the member started on other devices. */
export function useParkingHistory() {
  const { session } = useRuntime();
  const parking = useParkingService();
  const userId = useUser()?.id ?? null;
  const latestSession = useLatestSession();

  const deviceQuery = useQuery({
    queryKey: ['parking-history', 'device', userId, latestSession?.id, latestSession?.version],
    queryFn: parking.listSessions,
    gcTime: 0,
  });
  const serverQuery = useQuery({
    queryKey: ['parking-history', 'server', userId],
    queryFn: () => fetchServerRecords(session.createUserApi(userId)),
    enabled: userId !== null,
  });

  const records = useMemo(
    () => mergeParkingRecords([...(deviceQuery.data ?? []), ...(serverQuery.data ?? [])]),
    [deviceQuery.data, serverQuery.data],
  );
  return { records, deviceQuery, serverQuery };
}

import type { ParkingRecord } from '@guide/core/parking';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useUser } from '../../../hooks/use-user';
import { useParkingService } from '../context';
import { useLatestSession } from '../use-parking-state';

const NO_RECORDS: ParkingRecord[] = [];

/** `deviceQuery` reads the history from the device, and `serverQuery` downloads its changes. */
export function useParkingHistory() {
  const parking = useParkingService();
  const queryClient = useQueryClient();
  const userId = useUser()?.id ?? null;
  const latestSession = useLatestSession();

  const deviceQuery = useQuery({
    queryKey: ['parking-history', userId, latestSession?.id, latestSession?.version],
    queryFn: parking.listHistory,
    gcTime: 0,
  });
  const serverQuery = useQuery({
    queryKey: ['parking-history-download', userId],
    async queryFn() {
      await parking.synchronizeHistory();
      await queryClient.refetchQueries({ queryKey: ['parking-history'] });
      return null;
    },
    enabled: userId !== null,
  });
  return { records: deviceQuery.data ?? NO_RECORDS, deviceQuery, serverQuery };
}

import type { ParkingRecord } from '@guide/core/parking';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { isTransientError } from '../../../sync/request-errors';
import { useParkingService } from '../context';

/** Returns the session that another device runs for `plate`, until the user states that it has ended. */
export function useRemoteSession(
  plate: string | null,
  timeMs: number,
): { record: ParkingRecord; dismissRecord: () => void } | null {
  const { reportError } = useRuntime().platform;
  const { remoteSessionStore, synchronizeHistory } = useParkingService();
  const sessions = useStore(remoteSessionStore, (state) => state.sessions);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      synchronizeHistory().catch((error: unknown) => {
        if (!isTransientError(error)) reportError(error);
      });
    }, [synchronizeHistory, reportError]),
  );

  const record = sessions.find(
    ({ record, endMs }) =>
      record.plate === plate && timeMs < endMs && !dismissedIds.includes(record.id),
  )?.record;
  if (!record) return null;
  return { record, dismissRecord: () => setDismissedIds([...dismissedIds, record.id]) };
}

import { SECOND_MS } from '@guide/core/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLocationPermission } from '../../../hooks/use-location';
import { useRuntime } from '../../../hooks/use-runtime';
import { useIsMapAvailable } from '../../../ui';
import { useDriveService } from '../../drive/context';
import { usePreferenceService } from '../../notification-preferences/context';
import { useParkingService } from '../../parking/context';
import { runSelfCheck } from './run-self-check';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Runs the self-check again whenever one of its inputs may have changed, and on each return to the app. */
export function useSelfCheck() {
  const runtime = useRuntime();
  const drive = useDriveService();
  const notificationPreferences = usePreferenceService();
  const parking = useParkingService();
  const isMapAvailable = useIsMapAvailable();
  return useQuery({
    queryKey: [
      'self-check',
      isMapAvailable,
      useTranslation().i18n.language,
      useLocationPermission(),
      useStore(runtime.location.store, ({ fix }) => fix !== null),
      useStore(runtime.connectivity.store),
      useStore(runtime.publicData.lastPollStore),
      useStore(notificationPreferences.store, (state) => state.mutedRoadTypes.length),
    ],
    queryFn: () =>
      runSelfCheck({ ...runtime, drive, notificationPreferences, parking, isMapAvailable }),
    placeholderData: keepPreviousData,
    // The quick settings change some inputs without taking the app out of the foreground.
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

import { areAlertsPaused } from '@guide/streets';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNavigationReady } from '../../../hooks/use-is-navigation-ready';
import { useRuntime } from '../../../hooks/use-runtime';
import { useAsyncAction, useConfirm, useToast } from '../../../ui';
import { useDriveService } from '../../drive/context';
import { useTripService } from '../context';

const MAX_END_SPEED_KMH = 20;

/** A link's route shows nothing, and replaces itself in `handleLink`. */
function useLinkHandler(handleLink: () => Promise<void>): null {
  const { device } = useRuntime().platform;
  // A link arrives just before the app is active, when location updates cannot start yet.
  const isInForeground = useSyncExternalStore(
    (listener) => device.addForegroundListener(listener),
    () => device.isInForeground(),
  );
  const isReady = useIsNavigationReady() && isInForeground;
  const handleReady = useEffectEvent(useAsyncAction(handleLink).run);
  useEffect(() => {
    if (isReady) handleReady();
  }, [isReady]);
  return null;
}

/** Unlike `/drive`, it also resumes a drive that has timed out with its screen open. */
export function StartDriveLink() {
  const drive = useDriveService();
  const trip = useTripService();
  return useLinkHandler(async () => {
    trip.expectDeparture();
    const { timedOutAtMs } = drive.store.getState();
    router.dismissTo(timedOutAtMs === null ? '/drive' : `/drive?resume=${timedOutAtMs}`);
  });
}

/** Bluetooth can drop on the road, so a moving car keeps its alerts. */
export function EndDriveLink() {
  const { t } = useTranslation(['trip', 'drive']);
  const { clock } = useRuntime().platform;
  const drive = useDriveService();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const navigation = useNavigationContainerRef();
  // Android repeats the link that created the task whenever it recreates the activity, as from Recents.
  const [isLaunchLink] = useState(() => !navigation.isReady());
  return useLinkHandler(async () => {
    const { driveState, startedAtMs, updatedAtMs } = drive.store.getState();
    const isMoving =
      updatedAtMs !== null &&
      !areAlertsPaused(updatedAtMs, clock.getTimeMs()) &&
      (driveState?.speedKmh ?? 0) > MAX_END_SPEED_KMH;
    if (isMoving) showToast({ message: t('stillMoving') });
    const needsConfirmation = isLaunchLink && startedAtMs !== null;
    const shouldEnd =
      !isMoving &&
      (!needsConfirmation ||
        (await requestConfirmation(t('endQuestion', { returnObjects: true }))));
    router.dismissTo(shouldEnd ? '/' : '/drive');
    if (!shouldEnd) return;
    await drive.stopDrive();
    showToast({ message: t('drive:timeout.title') });
  });
}

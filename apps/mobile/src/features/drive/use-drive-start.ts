import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import { useAsyncAction } from '../../ui';
import { useParkingStopOffer } from '../parking';
import { useDriveService } from './context';

/** Starts drive mode when its screen opens. */
export function useDriveStart() {
  const { platform } = useRuntime();
  const drive = useDriveService();
  const offerParkingStop = useParkingStopOffer();
  const [hasFailed, setHasFailed] = useState(false);

  const { run: startDrive } = useAsyncAction(async () => {
    const isNewDrive = drive.store.getState().startedAtMs === null;
    setHasFailed(false);
    await drive.startDrive().catch((error: unknown) => {
      setHasFailed(true);
      throw error;
    });
    if (!isNewDrive) return;
    // Both can move the app to the background, so they run after the start.
    await platform.notifications.requestPermission();
    await offerParkingStop();
  });

  const handleMount = useEffectEvent(startDrive);
  useEffect(() => handleMount(), []);

  return { hasFailed, retryStart: startDrive };
}

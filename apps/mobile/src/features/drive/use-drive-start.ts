import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import { useAsyncAction } from '../../ui';
import { useParkingStopOffer } from '../parking';
import { useDriveService } from './context';

/** Returns a function that starts drive mode, and resolves once a new drive's prompts have closed. */
export function useDriveStartFlow(): () => Promise<void> {
  const { notifications, reportError } = useRuntime().platform;
  const drive = useDriveService();
  const offerParkingStop = useParkingStopOffer();
  return async () => {
    const isNewDrive = drive.store.getState().startedAtMs === null;
    await drive.startDrive();
    if (!isNewDrive) return;
    // Both can move the app to the background, so they run after the start.
    await notifications.requestPermission().catch(reportError);
    await offerParkingStop();
  };
}

/** Starts drive mode when its screen opens. */
export function useDriveStart() {
  const { device, reportError } = useRuntime().platform;
  const drive = useDriveService();
  const runStartFlow = useDriveStartFlow();
  const [hasFailed, setHasFailed] = useState(false);

  const { run: startDrive } = useAsyncAction(async () => {
    setHasFailed(false);
    await runStartFlow().catch((error: unknown) => {
      // The screen can mount behind a navigator, where running updates cannot be restarted.
      if (drive.store.getState().startedAtMs !== null && !device.isInForeground()) return;
      setHasFailed(true);
      reportError(error);
    });
  });

  const handleMount = useEffectEvent(startDrive);
  useEffect(() => handleMount(), []);

  return { hasFailed, retryStart: startDrive };
}

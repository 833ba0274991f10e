import { router } from 'expo-router';
import { useRuntime } from '../../hooks/use-runtime';
import { useAsyncAction } from '../../ui';

/** Returns a function that ends drive mode and goes back to the map. */
export function useDriveStop(): () => void {
  const { drive } = useRuntime();
  return useAsyncAction(async () => {
    await drive.stopDrive();
    router.dismissTo('/');
  }).run;
}

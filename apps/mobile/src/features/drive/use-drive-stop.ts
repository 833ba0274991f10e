import { router } from 'expo-router';
import { useAsyncAction } from '../../ui';
import { useDriveService } from './context';

/** Returns a function that ends drive mode and goes back to the map. */
export function useDriveStop(): () => void {
  const drive = useDriveService();
  return useAsyncAction(async () => {
    await drive.stopDrive();
    router.dismissTo('/');
  }).run;
}

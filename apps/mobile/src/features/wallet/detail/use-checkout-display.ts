import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';

const KEEP_AWAKE_TAG = 'card';

/**
 * Keeps the focused screen awake at maximum brightness. iOS keeps a changed brightness outside
 * the app, so going to the background restores it too.
 */
export function useCheckoutDisplay(): void {
  const { device, screen, reportError } = useRuntime().platform;
  useFocusEffect(
    useCallback(() => {
      function setEnabled(isEnabled: boolean): void {
        screen.setMaximumBrightness(isEnabled).catch(reportError);
        screen.setKeepAwake(KEEP_AWAKE_TAG, isEnabled).catch(reportError);
      }
      setEnabled(device.isInForeground());
      const unsubscribe = device.addForegroundListener(setEnabled);
      return () => {
        unsubscribe();
        setEnabled(false);
      };
    }, [device, screen, reportError]),
  );
}

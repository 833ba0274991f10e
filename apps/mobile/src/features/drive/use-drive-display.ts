import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../hooks/use-runtime';

/** Keeps the screen awake and allows landscape while the route is focused, and returns whether it is. */
export function useDriveDisplay(): boolean {
  const { screen, reportError } = useRuntime().platform;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    function setDriveDisplay(isEnabled: boolean): void {
      screen.setKeepAwake('drive', isEnabled).catch(reportError);
      screen.setLandscapeAllowed(isEnabled).catch(reportError);
    }
    setDriveDisplay(true);
    return () => setDriveDisplay(false);
  }, [isFocused, reportError, screen]);

  return isFocused;
}

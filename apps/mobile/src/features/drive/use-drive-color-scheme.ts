import { isNight } from '@guide/core/daylight';
import { BUDAPEST_CENTER } from '@guide/core/geo';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { useDriveService } from './context';

export function useDriveColorScheme(): 'light' | 'dark' {
  const drive = useDriveService();
  const timeMs = useCurrentTimeMs();
  const nightMode = useStore(drive.settings.store, (state) => state.nightMode);
  const isSunDown = useStore(drive.store, ({ driveState }) =>
    isNight(driveState?.position ?? BUDAPEST_CENTER, timeMs),
  );
  return nightMode === 'on' || (nightMode === 'auto' && isSunDown) ? 'dark' : 'light';
}

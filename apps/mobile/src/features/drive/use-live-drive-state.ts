import { SECOND_MS } from '@guide/core/time';
import { areAlertsPaused, type DriveState } from '@guide/streets';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { useDriveService } from './context';

interface LiveDriveState {
  gpsStatus: 'searching' | 'active' | 'lost';
  /** `null` unless `gpsStatus` is `active`, so that no old speed or distance looks current. */
  driveState: DriveState | null;
  timeMs: number;
}

export function useLiveDriveState(): LiveDriveState {
  const { startedAtMs, updatedAtMs, driveState } = useStore(useDriveService().store);
  const timeMs = useCurrentTimeMs(SECOND_MS);
  if (areAlertsPaused(updatedAtMs ?? startedAtMs ?? timeMs, timeMs)) {
    return { gpsStatus: 'lost', driveState: null, timeMs };
  }
  return { gpsStatus: driveState ? 'active' : 'searching', driveState, timeMs };
}

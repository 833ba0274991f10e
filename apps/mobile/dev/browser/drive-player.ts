import type { LocationFix } from '@guide/core/geo';
import { createStore } from 'zustand/vanilla';
import type { SimulatedDevice } from '../stand-ins/simulated-device';

interface DrivePlayerState {
  /** `Infinity` plays as fast as the app handles the fixes. */
  playbackRate: number;
  /** From 0 to 1, or `null` when no drive is playing. */
  progress: number | null;
}

export function createDrivePlayer(device: SimulatedDevice) {
  const store = createStore<DrivePlayerState>(() => ({ playbackRate: 1, progress: null }));
  let abortController = new AbortController();

  function stopDrive(): void {
    abortController.abort();
    store.setState({ progress: null });
  }

  /** Resolves when the drive has ended or was stopped. */
  async function playDrive(fixes: readonly LocationFix[]): Promise<void> {
    stopDrive();
    abortController = new AbortController();
    const { signal } = abortController;
    let playedCount = 0;
    try {
      await device.playDrive(fixes, async (intervalMs) => {
        signal.throwIfAborted();
        store.setState({ progress: playedCount++ / fixes.length });
        const delayMs = intervalMs / store.getState().playbackRate;
        if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
        signal.throwIfAborted();
      });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) stopDrive();
    }
  }

  return { store, playDrive, stopDrive };
}

import type { Coordinates, LocationFix } from '@guide/core/geo';
import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { DeviceState } from '../../src/platform/device/device-state';
import type {
  LocationPermission,
  LocationProvider,
} from '../../src/platform/location/location-provider';
import type { Unsubscribe } from '../../src/platform/subscription';

/** The omitted members describe an accurate fix of a stationary device at the current time. */
export type FixInput = Coordinates & Partial<LocationFix>;

type DriveTask = (fixes: LocationFix[]) => Promise<void>;

interface FakeLocationState {
  permission: LocationPermission;
  /** What the user chooses in the system prompt. */
  promptResult: LocationPermission;
  lastFix: LocationFix | null;
  /** Set while drive updates are registered. */
  driveNotification: { title: string; body: string } | null;
}

export function createFakeLocationProvider(clock: Clock, device: DeviceState) {
  const store = createStore<FakeLocationState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    lastFix: null,
    driveNotification: null,
  }));
  const watchers = new Set<(fix: LocationFix) => void>();
  const driveTasks = new Set<DriveTask>();
  const hasPermission = () => ['granted', 'approximate'].includes(store.getState().permission);

  function assertPermission(): void {
    if (!hasPermission()) throw new Error(`Location permission is ${store.getState().permission}`);
  }

  const provider: LocationProvider = {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptResult });
      return store.getState().permission;
    },
    async watchLocation(listener) {
      assertPermission();
      watchers.add(listener);
      const { lastFix } = store.getState();
      if (lastFix) listener({ ...lastFix, timestampMs: clock.getTimeMs() });
      return () => void watchers.delete(listener);
    },
    // The test device calls the result when it kills the process.
    defineDriveTask(task): Unsubscribe {
      driveTasks.add(task);
      return () => void driveTasks.delete(task);
    },
    async startDriveUpdates(driveNotification) {
      assertPermission();
      if (!device.isInForeground()) throw new Error('Drive updates must start in the foreground');
      store.setState({ driveNotification });
    },
    stopDriveUpdates: async () => store.setState({ driveNotification: null }),
    hasDriveUpdates: async () => store.getState().driveNotification !== null,
  };

  return {
    ...provider,
    store,
    /** Delivers one batch of fixes, and resolves when the drive task has handled it. */
    async emitFixes(...inputs: FixInput[]): Promise<void> {
      const fixes = inputs.map((input) => ({
        timestampMs: clock.getTimeMs(),
        accuracyMeters: 5,
        headingDegrees: null,
        speedMps: 0,
        ...input,
      }));
      const lastFix = fixes.at(-1);
      if (!lastFix) return;
      store.setState({ lastFix });
      if (!hasPermission()) return;
      if (device.isInForeground()) watchers.forEach((listener) => listener(lastFix));
      if (store.getState().driveNotification) {
        await Promise.all([...driveTasks].map((task) => task(fixes)));
      }
    },
  };
}

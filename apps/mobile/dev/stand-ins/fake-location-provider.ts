import type { Coordinates, LocationFix } from '@guide/core/geo';
import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { DeviceState } from '../../src/platform/device/device-state';
import type {
  LocationPermission,
  LocationProvider,
} from '../../src/platform/location/location-provider';
import type { Unsubscribe } from '../../src/platform/subscription';

/** Omitted properties default to an accurate fix of a stationary device at the current time. */
export type FixInput = Coordinates & Partial<LocationFix>;

type DriveTask = (fixes: LocationFix[]) => Promise<void>;

interface FakeLocationState {
  /** The phone's Location switch. */
  isLocationEnabled: boolean;
  permission: Exclude<LocationPermission, 'disabled'>;
  /** What the user chooses in the system prompts. With `denied` they also leave Location off. */
  promptResult: FakeLocationState['permission'];
  /** False if drive updates started with Location off: Android then never requests their fixes. */
  areDriveFixesRequested: boolean;
  lastFix: LocationFix | null;
  /** Set while drive updates are registered. */
  driveNotification: { title: string; body: string } | null;
}

export function createFakeLocationProvider(clock: Clock, device: DeviceState) {
  const store = createStore<FakeLocationState>(() => ({
    isLocationEnabled: true,
    areDriveFixesRequested: true,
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

  async function getPermission(): Promise<LocationPermission> {
    const { isLocationEnabled, permission } = store.getState();
    return isLocationEnabled ? permission : 'disabled';
  }

  const provider: LocationProvider = {
    getPermission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptResult });
      return getPermission();
    },
    async requestLocationServices() {
      if (store.getState().promptResult !== 'denied') store.setState({ isLocationEnabled: true });
    },
    async watchLocation(listener) {
      assertPermission();
      watchers.add(listener);
      const { isLocationEnabled, lastFix } = store.getState();
      if (isLocationEnabled && lastFix) listener({ ...lastFix, timestampMs: clock.getTimeMs() });
      return () => void watchers.delete(listener);
    },
    // The test device calls the returned function when it kills the process.
    defineDriveTask(task): Unsubscribe {
      driveTasks.add(task);
      return () => void driveTasks.delete(task);
    },
    async startDriveUpdates(driveNotification) {
      assertPermission();
      if (!device.isInForeground()) throw new Error('Drive updates must start in the foreground');
      store.setState({
        driveNotification,
        areDriveFixesRequested: store.getState().isLocationEnabled,
      });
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
      const { isLocationEnabled, driveNotification, areDriveFixesRequested } = store.getState();
      if (!isLocationEnabled || !hasPermission()) return;
      if (device.isInForeground()) watchers.forEach((listener) => listener(lastFix));
      if (driveNotification && areDriveFixesRequested) {
        await Promise.all([...driveTasks].map((task) => task(fixes)));
      }
    },
  };
}

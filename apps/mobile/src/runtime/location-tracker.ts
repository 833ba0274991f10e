import { createSerialQueue } from '@guide/core/async';
import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationPermission } from '../platform/location/location-provider';
import type { PlatformServices } from '../platform/platform-services';
import type { Unsubscribe } from '../platform/subscription';
import type { RuntimeContext } from './runtime-context';

/** Android's quick settings switch Location without taking the app out of the foreground. */
const PERMISSION_POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface LocationState {
  permission: LocationPermission;
  /** `null` without precise permission, and from each return to the foreground until a new fix. */
  fix: LocationFix | null;
}

/** The position for screens. Drive mode has its own updates, which continue in the background. */
export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Asks for Location to be switched on, if it is off, and then for the permission. */
  requestPermission(): Promise<LocationPermission>;
}

export async function startLocationTracker(
  { device, location, reportError }: PlatformServices,
  addDisposer: RuntimeContext['addDisposer'],
): Promise<LocationTracker> {
  const initialPermission = await location.getPermission();
  const store = createStore<LocationState>(() => ({ permission: initialPermission, fix: null }));
  const enqueueTask = createSerialQueue();
  let stopWatching: Unsubscribe | null = null;

  function updateWatcher(isEnabled: boolean): Promise<void> {
    return enqueueTask(async () => {
      // The user can change the permission in the system settings at any time.
      const permission = await location.getPermission();
      if (permission !== store.getState().permission) store.setState({ permission });
      if (isEnabled && permission === 'granted') {
        stopWatching ??= await location.watchLocation((fix) => store.setState({ fix }));
      } else if (stopWatching) {
        stopWatching();
        stopWatching = null;
        store.setState({ fix: null });
      }
    });
  }

  function handleForegroundChange(isInForeground: boolean): void {
    updateWatcher(isInForeground).catch(reportError);
  }

  handleForegroundChange(device.isInForeground());
  addDisposer(() => updateWatcher(false));
  addDisposer(device.addForegroundListener(handleForegroundChange));
  const pollTimer = setInterval(() => {
    if (device.isInForeground()) handleForegroundChange(true);
  }, PERMISSION_POLL_INTERVAL_MS);
  addDisposer(() => clearInterval(pollTimer));

  return {
    store,
    async requestPermission() {
      if (store.getState().permission === 'disabled') await location.requestLocationServices();
      const permission = await location.requestPermission();
      await updateWatcher(device.isInForeground()).catch(reportError);
      return permission;
    },
  };
}

import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationPermission, LocationProvider } from './location-provider';
import { normalizeLocation } from './normalize-location';

const DRIVE_TASK_NAME = 'drive-location-updates';
/** A fix that is older than the task's newest by more than this means that the clock was set back. */
const MAX_FIX_REORDERING_MS = 5 * SECOND_MS;

function convertLocation(location: Location.LocationObject): LocationFix {
  return normalizeLocation(location, Platform.OS === 'android');
}

function convertPermission({
  granted,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  // Android reports an expired "Only this time" as denied, although it would prompt again.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export function createExpoLocationProvider(
  expoLocation: typeof Location,
  defineTask: typeof TaskManager.defineTask,
): LocationProvider {
  let isRuntimeRetained = Platform.OS !== 'android';
  let releaseRuntime: (() => void) | undefined;
  let handleDriveFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let newestTaskFixMs = 0;
  let isPolling = false;

  const hasDriveUpdates = () => expoLocation.hasStartedLocationUpdatesAsync(DRIVE_TASK_NAME);
  const isDroppedByTask = ({ timestamp }: Location.LocationObject) =>
    timestamp < newestTaskFixMs - MAX_FIX_REORDERING_MS;

  /**
   * On Android the task drops every fix that is older than its newest. That time is static, so it
   * outlives a restart of the task. Single requests have no such filter, and need no timer.
   */
  async function pollDroppedFixes(): Promise<void> {
    if (Platform.OS !== 'android' || newestTaskFixMs === 0 || isPolling) return;
    isPolling = true;
    try {
      while (await hasDriveUpdates()) {
        const requestedAtMs = performance.now();
        // The interval is the maximum age of a cached fix, so each request waits for a new one.
        const location = await expoLocation
          .getCurrentPositionAsync({
            accuracy: expoLocation.Accuracy.BestForNavigation,
            timeInterval: 0,
            mayShowUserSettingsDialog: false,
          })
          .catch(() => null);
        // A request times out in a tunnel, but fails at once without location access.
        if (!location && performance.now() - requestedAtMs >= SECOND_MS) continue;
        if (!location || !isDroppedByTask(location)) return;
        await handleDriveFixes?.([convertLocation(location)]);
      }
    } finally {
      isPolling = false;
    }
  }

  /**
   * If Android starts the process for a task, expo-task-manager destroys the JavaScript runtime 2 s
   * after the last task has finished, and each new runtime would repeat the alert. So the first task
   * stays pending until the updates stop. The library ends its job after 15 s regardless.
   */
  async function retainRuntime(): Promise<void> {
    if (isRuntimeRetained) return;
    isRuntimeRetained = true;
    await new Promise<void>((resolve) => (releaseRuntime = resolve));
  }

  /** iOS reports any permission as denied while Location is off. */
  async function readPermission(
    response: Location.LocationPermissionResponse,
  ): Promise<LocationPermission> {
    return (await expoLocation.hasServicesEnabledAsync())
      ? convertPermission(response)
      : 'disabled';
  }

  return {
    getPermission: async () => readPermission(await expoLocation.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      readPermission(await expoLocation.requestForegroundPermissionsAsync()),
    async requestLocationServices() {
      // iOS has no public link to the switch itself.
      if (Platform.OS !== 'android') return Linking.openSettings();
      // "No thanks" rejects.
      await expoLocation.enableNetworkProviderAsync().catch(() => undefined);
    },
    async watchLocation(listener) {
      const subscription = await expoLocation.watchPositionAsync(
        {
          accuracy: expoLocation.Accuracy.High,
          timeInterval: 2 * SECOND_MS,
          distanceInterval: 0,
          // The dialog pauses the activity, so declining it would restart the watch and ask again.
          mayShowUserSettingsDialog: false,
        },
        (location) => {
          if (isDroppedByTask(location)) void pollDroppedFixes();
          listener(convertLocation(location));
        },
      );
      return () => subscription.remove();
    },
    defineDriveTask(handleFixes) {
      handleDriveFixes = handleFixes;
      defineTask<{ locations: Location.LocationObject[] }>(
        DRIVE_TASK_NAME,
        async ({ data, error }) => {
          if (error)
            throw new Error(`Location updates failed with ${error.code}: ${error.message}`);
          newestTaskFixMs = Math.max(
            newestTaskFixMs,
            ...data.locations.map(({ timestamp }) => timestamp),
          );
          await Promise.all([retainRuntime(), handleFixes(data.locations.map(convertLocation))]);
        },
      );
    },
    // A service that starts in the foreground needs no background location permission.
    async startDriveUpdates({ title, body }) {
      // A runtime that has had an activity is never destroyed.
      isRuntimeRetained = true;
      await expoLocation.startLocationUpdatesAsync(DRIVE_TASK_NAME, {
        accuracy: expoLocation.Accuracy.BestForNavigation,
        activityType: expoLocation.ActivityType.AutomotiveNavigation,
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        // iOS would not resume the updates in the background after a long stop.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
      void pollDroppedFixes();
    },
    async stopDriveUpdates() {
      // Stopping rejects unless the updates have started.
      if (await hasDriveUpdates()) await expoLocation.stopLocationUpdatesAsync(DRIVE_TASK_NAME);
      releaseRuntime?.();
    },
    hasDriveUpdates,
  };
}

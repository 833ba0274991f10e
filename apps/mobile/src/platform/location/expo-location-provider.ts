import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationPermission, LocationProvider } from './location-provider';
import { normalizeLocation } from './normalize-location';

const DRIVE_TASK_NAME = 'drive-location-updates';

function convertLocation(location: Location.LocationObject): LocationFix {
  return normalizeLocation(location, Platform.OS === 'android');
}

function convertPermission({
  granted,
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return granted && isApproximate ? 'approximate' : status;
}

export function createExpoLocationProvider(): LocationProvider {
  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),
    async watchLocation(listener) {
      const subscription = await Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, timeInterval: 2 * SECOND_MS, distanceInterval: 0 },
        (location) => listener(convertLocation(location)),
      );
      return () => subscription.remove();
    },
    defineDriveTask(handleFixes) {
      defineTask<{ locations: Location.LocationObject[] }>(
        DRIVE_TASK_NAME,
        async ({ data, error }) => {
          if (error)
            throw new Error(`Location updates failed with ${error.code}: ${error.message}`);
          await handleFixes(data.locations.map(convertLocation));
        },
      );
    },
    // A service that starts in the foreground needs no background location permission.
    startDriveUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(DRIVE_TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        // iOS would not resume the updates in the background after a long stop.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),
    async stopDriveUpdates() {
      // Stopping rejects unless the updates have started.
      if (await Location.hasStartedLocationUpdatesAsync(DRIVE_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(DRIVE_TASK_NAME);
      }
    },
    hasDriveUpdates: () => Location.hasStartedLocationUpdatesAsync(DRIVE_TASK_NAME),
  };
}

import { systemClock } from '@guide/core/time';
import { randomUUID } from 'expo-crypto';
import * as Location from 'expo-location';
import * as QuickActions from 'expo-quick-actions';
import { defineTask } from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import { readExpoApplicationInfo } from './application/expo-application-info';
import { createExpoAlertPlayer } from './audio/expo-alert-player';
import { deleteCacheDirectory } from './cache-directory';
import { createExpoCipher } from './cipher/expo-cipher';
import { createExpoDatabaseDriver } from './database/expo-database-driver';
import { createExpoBundledDataset, type DatasetAssets } from './dataset/expo-bundled-dataset';
import { createExpoMapStorage } from './dataset/expo-map-storage';
import { createExpoDeviceState } from './device/expo-device-state';
import { createExpoDeviceDiagnostics } from './diagnostics/expo-device-diagnostics';
import { createExpoDocumentExchange } from './documents/expo-document-exchange';
import { startExpoErrorReporter } from './errors/expo-error-reporter';
import { createExpoHaptics } from './haptics/expo-haptics';
import { createExpoLinkOpener } from './links/expo-link-opener';
import { createExpoLocationProvider } from './location/expo-location-provider';
import { createExpoNotificationScheduler } from './notifications/expo-notification-scheduler';
import { createExpoPushGateway } from './notifications/expo-push-gateway';
import { createExpoPhotoPicker } from './photos/expo-photo-picker';
import type { PlatformServices } from './platform-services';
import { createExpoImageScanner } from './scanner/expo-image-scanner';
import { createExpoScreenController } from './screen/expo-screen-controller';
import { createExpoSecureStorage } from './secure-storage/expo-secure-storage';
import { createExpoShortcutMenu } from './shortcuts/expo-shortcut-menu';
import { createExpoSmsGateway, findDirectSmsModule } from './sms/expo-sms-gateway';

/** The properties of `extra` in app.config.ts that the services read. */
export interface BuildSettings {
  apiUrl: string;
  eas?: { projectId?: string };
}

/** Creates the production services from the Expo adapters. */
export function createExpoPlatformServices(
  settings: BuildSettings,
  datasetAssets: DatasetAssets,
): PlatformServices {
  const baseServices = {
    apiUrl: settings.apiUrl,
    // React Native's own fetch settles through a timer, which Android suspends in the background.
    fetch,
    application: readExpoApplicationInfo(),
    device: createExpoDeviceState(),
  };
  const reportError = startExpoErrorReporter(baseServices);
  const directSms = findDirectSmsModule();
  return {
    ...baseServices,
    clock: systemClock,
    createUuid: randomUUID,
    reportError,
    audio: createExpoAlertPlayer(reportError),
    cipher: createExpoCipher(),
    databases: createExpoDatabaseDriver(),
    dataset: createExpoBundledDataset(datasetAssets),
    diagnostics: createExpoDeviceDiagnostics(),
    documents: createExpoDocumentExchange(),
    imageScanner: createExpoImageScanner(deleteCacheDirectory),
    haptics: createExpoHaptics(reportError),
    links: createExpoLinkOpener(),
    location: createExpoLocationProvider(Location, defineTask),
    mapStorage: createExpoMapStorage(),
    notifications: createExpoNotificationScheduler(
      directSms ? () => directSms.canScheduleExactAlarms() : undefined,
    ),
    photos: createExpoPhotoPicker(deleteCacheDirectory),
    push: createExpoPushGateway(settings.eas?.projectId),
    screen: createExpoScreenController(reportError),
    secureStorage: createExpoSecureStorage(),
    shortcuts: createExpoShortcutMenu(QuickActions),
    sms: createExpoSmsGateway(directSms),
  };
}

import { registerRootComponent } from 'expo';
import { AppRoot } from '../../src/app-root';
import { createExpoDatabaseDriver } from '../../src/platform/database/expo-database-driver';
import { createExpoPhotoPicker } from '../../src/platform/photos/expo-photo-picker';
import { routeContext } from '../../src/route-context';
import { createRuntimeLoader, type RuntimeLoader } from '../../src/runtime/runtime-loader';
import { createMapLibreMap } from '../map/maplibre-map';
import {
  createBrowserBarcodeScanner,
  createBrowserImageScanner,
} from '../scanner/browser-barcode-scanner';
import { acquireTabLock } from './acquire-tab-lock';
import { createBrowserDataset } from './browser-dataset';
import { createBrowserDocumentExchange } from './browser-document-exchange';
import { createBrowserSimulator, SIMULATOR_READY_MESSAGE } from './browser-simulator';
import { NavigatorApp } from './navigator-app';
import { fetchPublicFile } from './public-files';
import type { SimulatorSettings } from './simulator-settings';
import { SmsComposer } from './sms-composer';

/** Runs the app on a simulated device, with real SQLite and the real server. */
export async function startBrowserApp(): Promise<void> {
  await acquireTabLock();
  const settings = (await (await fetchPublicFile('settings.json')).json()) as SimulatorSettings;
  const simulator = createBrowserSimulator(settings, () => runtimeLoader.loadRuntime());
  const getCameraPermission = () => simulator.stores.sensors.getState().cameraPermission;
  // A browser keeps a picked photo in memory, so there is no cache directory to delete.
  const photoPicker = createExpoPhotoPicker(() => undefined);

  const runtimeLoader: RuntimeLoader = createRuntimeLoader({
    ...simulator.services,
    apiUrl: settings.apiUrl,
    reportError: (error) => window.reportError(error),
    databases: createExpoDatabaseDriver(),
    dataset: createBrowserDataset(),
    diagnostics: {
      ...simulator.services.diagnostics,
      isCameraBlocked: async () => getCameraPermission() === 'denied',
    },
    documents: createBrowserDocumentExchange(),
    imageScanner: createBrowserImageScanner(),
    photos: {
      pickPhoto: async (source, maxSizePixels) =>
        source === 'camera' && getCameraPermission() === 'denied'
          ? { status: 'denied' }
          : photoPicker.pickPhoto(source, maxSizePixels),
    },
  });
  const mapComponent = createMapLibreMap(settings.apiUrl);
  const scannerComponent = createBrowserBarcodeScanner(async () => getCameraPermission());

  window.simulator = simulator;
  window.runtimeLoader = runtimeLoader;
  window.parent.postMessage(SIMULATOR_READY_MESSAGE);
  registerRootComponent(() => (
    <>
      <AppRoot
        runtimeLoader={runtimeLoader}
        routeContext={routeContext}
        mapComponent={mapComponent}
        scannerComponent={scannerComponent}
      />
      <NavigatorApp services={simulator.services} />
      <SmsComposer gateway={simulator.services.sms} />
    </>
  ));
}

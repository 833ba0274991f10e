import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './src/app-root';
import type { DatasetAssets } from './src/platform/dataset/expo-bundled-dataset';
import {
  createExpoPlatformServices,
  type BuildSettings,
} from './src/platform/expo-platform-services';
import { getNativeMap } from './src/platform/map/native-map';
import { ExpoBarcodeScanner } from './src/platform/scanner/expo-barcode-scanner';
import { routeContext } from './src/route-context';
import { createRuntimeLoader } from './src/runtime/runtime-loader';

/* eslint-disable @typescript-eslint/no-require-imports -- The files exist only after data:bundle. */
const datasetAssets: DatasetAssets = {
  manifest: require('./assets/dataset/manifest.json'),
  publicDatabaseModuleId: require('./assets/dataset/public.db') as number,
  streetFileModuleId: require('./assets/dataset/streets.bin') as number,
  addressFileModuleId: require('./assets/dataset/addresses.bin') as number,
  licenseFileModuleId: require('./assets/dataset/licenses.jsonl') as number,
};
/* eslint-enable @typescript-eslint/no-require-imports */

const buildSettings = Constants.expoConfig?.extra as BuildSettings;
const runtimeLoader = createRuntimeLoader(createExpoPlatformServices(buildSettings, datasetAssets));

void preventAutoHideAsync();
registerRootComponent(() => (
  <AppRoot
    runtimeLoader={runtimeLoader}
    routeContext={routeContext}
    mapComponent={getNativeMap()}
    scannerComponent={ExpoBarcodeScanner}
  />
));

import { selectLanguage } from '@guide/core/text';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapComponent } from './platform/map/map-component';
import {
  BarcodeScannerContext,
  type BarcodeScannerComponent,
} from './platform/scanner/barcode-scanner';
import type { RuntimeLoader } from './runtime/runtime-loader';
import { NotificationRouter } from './shell/notification-router';
import { RuntimeProvider } from './shell/runtime-provider';
import { StartupErrorScreen } from './shell/startup-error-screen';
import { useStartup } from './shell/use-startup';
import { FeedbackProvider, MapProvider, ThemeProvider, useAppFonts } from './ui';

interface AppRootProps {
  runtimeLoader: RuntimeLoader;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** `null` when this build cannot show a map. */
  mapComponent: MapComponent | null;
  scannerComponent: BarcodeScannerComponent;
}

/** The app as every entry point renders it. The splash screen stays until the runtime has started. */
export function AppRoot({
  runtimeLoader,
  routeContext,
  mapComponent,
  scannerComponent,
}: AppRootProps) {
  const startup = useStartup(runtimeLoader);
  const areFontsLoaded = useAppFonts();
  const isLoading = startup.status === 'starting' || !areFontsLoaded;

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === 'failed') {
    const language = selectLanguage(runtimeLoader.platform.device.getLocaleTags());
    return (
      <ThemeProvider>
        <StartupErrorScreen error={startup.error} language={language} onRetry={startup.retry} />
      </ThemeProvider>
    );
  }

  return (
    <RuntimeProvider runtime={startup.runtime}>
      <I18nextProvider i18n={startup.runtime.i18n}>
        <QueryClientProvider client={startup.queryClient}>
          <MapProvider component={mapComponent}>
            <BarcodeScannerContext value={scannerComponent}>
              <ThemeProvider>
                <View
                  style={styles.root}
                  onTouchStart={() => runtimeLoader.platform.sms.handleAppTouch()}
                >
                  <FeedbackProvider>
                    <ExpoRoot context={routeContext} wrapper={NotificationRouter} />
                  </FeedbackProvider>
                </View>
              </ThemeProvider>
            </BarcodeScannerContext>
          </MapProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

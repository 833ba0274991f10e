import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { Button, EmptyState, Screen, ThemeProvider, useAsyncAction } from '../../ui';
import { DriveLayout } from './drive-layout';
import { useDriveColorScheme } from './use-drive-color-scheme';
import { useDriveDisplay } from './use-drive-display';
import { useDriveStop } from './use-drive-stop';
import { useIsDriveActive } from './use-is-drive-active';

export function DriveScreen() {
  const permission = useStore(useRuntime().location.store, (state) => state.permission);
  return (
    <>
      <Stack.Screen options={{ headerShown: permission !== 'granted' }} />
      {permission === 'granted' ? (
        <ThemedDriveLayout />
      ) : (
        <LocationPrompt canRequest={permission === 'undetermined'} />
      )}
    </>
  );
}

function ThemedDriveLayout() {
  const colorScheme = useDriveColorScheme();
  const isFocused = useDriveDisplay();
  return (
    <ThemeProvider colorScheme={colorScheme}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      <DriveLayout />
    </ThemeProvider>
  );
}

function LocationPrompt({ canRequest }: { canRequest: boolean }) {
  const { t } = useTranslation(['drive', 'common']);
  const { location, platform } = useRuntime();
  const { run: enableLocation } = useAsyncAction(() =>
    canRequest ? location.requestPermission() : platform.links.openAppSettings(),
  );
  // The permission can be reduced during a drive, whose updates then keep running.
  const isDriveActive = useIsDriveActive();
  const stopDrive = useDriveStop();
  return (
    <Screen
      title={t('title')}
      footer={isDriveActive && <Button variant="secondary" label={t('stop')} onPress={stopDrive} />}
    >
      <EmptyState
        icon={MapPinOff}
        title={t('location.title')}
        message={t('location.message')}
        action={{
          label: canRequest ? t('location.allow') : t('common:actions.openSettings'),
          onPress: enableLocation,
        }}
      />
    </Screen>
  );
}

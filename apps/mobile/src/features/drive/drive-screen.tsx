import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/use-location';
import {
  Button,
  EmptyState,
  MaxFontScaleContext,
  Screen,
  Section,
  ThemeProvider,
  useEnableLocationAction,
} from '../../ui';
import { ReportNotices } from '../road-events';
import type { DriveSlots } from './components/drive-messages';
import { DriveLayout } from './drive-layout';
import { useDriveColorScheme } from './use-drive-color-scheme';
import { useDriveDisplay } from './use-drive-display';
import { useDriveStop } from './use-drive-stop';
import { useDriveTimeout } from './use-drive-timeout';
import { useIsDriveActive } from './use-is-drive-active';

/** Limits the font scale, so that the texts do not cover the road ahead on the map. */
const DRIVE_MAX_FONT_SCALE = 1.2;

export function DriveScreen(slots: DriveSlots) {
  const permission = useLocationPermission();
  const { hasTimedOut, resumeDrive } = useDriveTimeout();
  const isDriving = permission === 'granted' && !hasTimedOut;
  const prompt = hasTimedOut ? <TimeoutPrompt onResume={resumeDrive} /> : <LocationPrompt />;
  return (
    <>
      <Stack.Screen options={{ headerShown: !isDriving }} />
      {isDriving ? <ThemedDriveLayout {...slots} /> : prompt}
    </>
  );
}

function ThemedDriveLayout(slots: DriveSlots) {
  const colorScheme = useDriveColorScheme();
  const isFocused = useDriveDisplay();
  return (
    <ThemeProvider colorScheme={colorScheme}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      <MaxFontScaleContext value={DRIVE_MAX_FONT_SCALE}>
        <DriveLayout {...slots} />
      </MaxFontScaleContext>
    </ThemeProvider>
  );
}

function TimeoutPrompt({ onResume }: { onResume: () => void }) {
  const { t } = useTranslation('drive');
  return (
    <Screen
      title={t('title')}
      footer={<Button size="drive" label={t('timeout.resume')} onPress={onResume} />}
    >
      <Section>
        <ReportNotices />
      </Section>
      <EmptyState icon={SquareParking} title={t('timeout.title')} message={t('timeout.message')} />
    </Screen>
  );
}

function LocationPrompt() {
  const { t } = useTranslation('drive');
  const textKey = useLocationPermission() === 'disabled' ? 'locationDisabled' : 'location';
  const enableAction = useEnableLocationAction();
  // The permission can be reduced during a drive, whose updates then keep running.
  const isDriveActive = useIsDriveActive();
  const stopDrive = useDriveStop();
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {isDriveActive && <Button variant="secondary" label={t('stop')} onPress={stopDrive} />}
          <Button {...enableAction} />
        </>
      }
    >
      <EmptyState
        icon={MapPinOff}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    </Screen>
  );
}

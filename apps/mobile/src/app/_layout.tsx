import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useExpiredSessionPrompt } from '../features/account';
import { OnboardingGuard } from '../features/onboarding';
import { useShortcuts } from '../features/trip';
import { ScreenErrorBoundary } from '../shell/screen-error-boundary';
import {
  ConfirmDialogProvider,
  FONT_FAMILIES,
  NavigationThemeProvider,
  ToastProvider,
  useTheme,
} from '../ui';

const HEADER_TITLE_SIZE_DP = 19;

export const ErrorBoundary = ScreenErrorBoundary;

export const unstable_settings = {
  // Puts the tabs at the bottom of the stack, so that Back works on a deep-linked screen.
  anchor: '(tabs)',
  // With one boundary for each screen, parking and cards stay reachable while another one fails.
  screenErrorBoundary: ScreenErrorBoundary,
};

export default function RootLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // A header has one line. iOS keeps its title's size, but Android would scale and truncate it.
  const titleScale = Platform.OS === 'android' ? Math.max(1, fontScale) : 1;
  useExpiredSessionPrompt();
  useShortcuts();
  return (
    <NavigationThemeProvider>
      <StatusBar style="auto" />
      <OnboardingGuard />
      <ToastProvider>
        <ConfirmDialogProvider>
          <Stack
            screenOptions={{
              title: '',
              headerBackTitle: t('actions.back'),
              headerBackButtonDisplayMode: 'minimal',
              headerShadowVisible: false,
              headerTintColor: colors.primary,
              headerTitleStyle: {
                color: colors.text,
                fontFamily: FONT_FAMILIES.bold,
                fontSize: Math.round(HEADER_TITLE_SIZE_DP / titleScale),
              },
            }}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </ConfirmDialogProvider>
      </ToastProvider>
    </NavigationThemeProvider>
  );
}

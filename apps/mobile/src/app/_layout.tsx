import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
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
                fontSize: 19,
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

import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNavigationReady } from '../../../hooks/use-is-navigation-ready';
import { useRuntime } from '../../../hooks/use-runtime';
import { SHORTCUT_PATHS } from '../../../platform/shortcuts/shortcut-menu';

/** Publishes the icon's shortcuts in the app's language, and opens the route of a selected one. */
export function useShortcuts(): void {
  const { t } = useTranslation('trip');
  const { platform } = useRuntime();
  const isReady = useIsNavigationReady();

  useEffect(() => {
    platform.shortcuts
      .setTitles(t('shortcuts', { returnObjects: true }))
      .catch(platform.reportError);
  }, [platform, t]);

  useEffect(() => {
    if (!isReady) return;
    return platform.shortcuts.addSelectionListener((id) => router.navigate(SHORTCUT_PATHS[id]));
  }, [isReady, platform]);
}

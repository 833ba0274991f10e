import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../hooks/use-runtime';
import { EmptyState } from './states';
import { createThemedStyles } from './theme';

/** Replaces a route that threw while rendering. The runtime and its stored data are unaffected. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useRuntime().platform;
  const styles = useStyles();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title={t('states.failed')}
        message={t('errors.screen')}
        action={{ label: t('actions.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

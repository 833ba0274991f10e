import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRuntime } from '../hooks/use-runtime';
import { Button, createThemedStyles, EmptyState, SPACING } from '../ui';

/** Replaces a route that threw while rendering. The runtime and its stored data are unaffected. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useRuntime().platform;
  const styles = useStyles();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon={CircleAlert}
          title={t('states.failed')}
          message={t('errors.screen')}
          action={{ label: t('actions.retry'), onPress: () => void retry() }}
        />
      </View>
      {/* The failed screen may have hidden the header. */}
      {router.canDismiss() && (
        <Button variant="text" label={t('actions.back')} onPress={() => router.dismiss()} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 2 * SPACING.xxl },
}));

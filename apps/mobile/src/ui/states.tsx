import { NetworkError } from '@guide/core/api';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Action } from './button';
import { getErrorMessageKey } from './error-message';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from './theme';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('states.loading')} size="large" color={colors.primary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.symbol}>
        <Icon icon={icon} color="primary" size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

/** Shows the offline state for a `NetworkError`, and a failure for any other error. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'states.offline' : 'states.failed')}
      message={t(getErrorMessageKey(error))}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  symbol: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primarySurface,
  },
  action: { marginTop: SPACING.md },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../theme';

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

type EmptyStateProps = ({ icon: LucideIcon } | { picture: ReactNode }) & {
  title: string;
  /** Describes the user's next step. */
  message?: string;
  action?: Action;
};

export function EmptyState({ title, message, action, ...artwork }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {'picture' in artwork ? (
        artwork.picture
      ) : (
        <View style={styles.symbol}>
          <Icon icon={artwork.icon} color="primary" size={32} />
        </View>
      )}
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

const useStyles = createThemedStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  symbol: {
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
  action: { minWidth: 144, marginTop: SPACING.md },
}));

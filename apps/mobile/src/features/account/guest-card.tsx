import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, createThemedStyles, RADIUS, SPACING, Text } from '../../ui';

export function GuestCard() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('guestTitle')}
      </Text>
      <Text color="textMuted">{t('guestIntroduction')}</Text>
      <Button
        label={t('common:actions.signIn')}
        onPress={() => router.push('/sign-in')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primarySurface,
  },
  button: { marginTop: SPACING.sm },
}));

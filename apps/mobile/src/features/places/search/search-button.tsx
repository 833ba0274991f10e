import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import {
  createThemedStyles,
  getFloatingStyle,
  Icon,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';

/** Looks like a search field and opens the search screen. */
export function SearchButton({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/search')}
      style={({ pressed }) => [
        styles.button,
        isFloating && styles.floating,
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={Search} color="textMuted" size={20} />
      <Text color="textMuted">{t('search.everywhere')}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  floating: getFloatingStyle(colors),
  pressed: { backgroundColor: colors.pressed },
}));

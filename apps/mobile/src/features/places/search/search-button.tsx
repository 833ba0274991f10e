import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import {
  createThemedStyles,
  FIXED_TEXT_MAX_FONT_SCALE,
  Icon,
  ignoreRepeatedTaps,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';

/** Looks like a search field and opens the search screen. A `prompt` makes it the screen's lead. */
export function SearchButton({ prompt }: { prompt?: string }) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityHint={prompt && t('search.everywhere')}
      onPress={ignoreRepeatedTaps(() => router.push('/search'))}
      style={({ pressed }) => [
        styles.button,
        prompt !== undefined && styles.lead,
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={Search} color={prompt ? 'primary' : 'textMuted'} size={prompt ? 24 : 20} />
      <Text
        variant={prompt ? 'heading' : 'body'}
        color={prompt ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {prompt ?? t('search.everywhere')}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  lead: { minHeight: 52 },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressed },
}));

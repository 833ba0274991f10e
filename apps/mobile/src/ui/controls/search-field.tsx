import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../icon';
import { FIXED_TEXT_MAX_FONT_SCALE, TEXT_STYLES } from '../text';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../theme';
import { IconButton } from './icon-button';

const MAX_SEARCH_TEXT_LENGTH = 100;

export interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[TEXT_STYLES.body, styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textMuted" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          color="textMuted"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET.regular,
    paddingLeft: 44,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineColor: colors.primary,
  },
  clearableInput: { paddingRight: TOUCH_TARGET.regular },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

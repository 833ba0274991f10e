import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { PRESSED_STYLE, SPACING, TOUCH_TARGET, useTheme, type ColorName } from '../theme';
import { ignoreRepeatedTaps } from './ignore-repeated-taps';

type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'danger' | 'text' | 'dangerText';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySurface' },
  accent: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const colors = VARIANT_COLORS[variant];
  return isDisabled
    ? { foreground: 'textMuted', background: colors.background && 'surface' }
    : colors;
}

/** Disables every descendant `Button`. */
export const DisabledButtonsContext = createContext(false);

/** A labelled command that a banner, toast or message offers. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: keyof typeof TOUCH_TARGET;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Counts each tap of a double tap, for a step such as "+30 min". */
  isRepeatable?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled: isDisabledByProp = false,
  isLoading = false,
  isRepeatable,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isDisabled = useContext(DisabledButtonsContext) || isDisabledByProp;
  const { foreground, background } = getButtonColors(variant, isDisabled);
  const isLarge = size === 'drive';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={ignoreRepeatedTaps(onPress, { isRepeatable })}
      style={({ pressed }) => [
        styles.button,
        { minHeight: TOUCH_TARGET[size], borderRadius: TOUCH_TARGET[size] / 2 },
        background && { backgroundColor: colors[background] },
        pressed && PRESSED_STYLE,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={isLarge ? 28 : 20} />}
      <Text
        variant={isLarge ? 'heading' : 'body'}
        weight={isLarge || variant === 'primary' ? 'bold' : 'medium'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});

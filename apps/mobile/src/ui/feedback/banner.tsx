import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { ignoreRepeatedTaps } from '../controls/ignore-repeated-taps';
import { Icon } from '../icon';
import { Text } from '../text';
import {
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  TONE_COLORS,
  TOUCH_TARGET,
  useTheme,
  type Tone,
} from '../theme';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** The size of the buttons of every descendant `Banner`. */
export const BannerButtonSizeContext = createContext<keyof typeof TOUCH_TARGET>('regular');

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Shown as a cross. */
  dismissAction?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  dismissAction,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const buttonSize = useContext(BannerButtonSizeContext);
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} size={20} />
      <View style={styles.texts}>
        {title ? (
          <Text color={foreground} weight="bold">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color={foreground} style={styles.message}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Pressable
            role="button"
            onPress={ignoreRepeatedTaps(action.onPress)}
            style={({ pressed }) => [
              styles.action,
              { minHeight: TOUCH_TARGET[buttonSize] },
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text color={foreground} weight="bold" style={[styles.message, styles.actionLabel]}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {dismissAction && (
        <IconButton
          {...dismissAction}
          icon={X}
          size={buttonSize}
          color={foreground}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
  dismissButton: { margin: -SPACING.md },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});

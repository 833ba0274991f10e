import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { MAX_FONT_SCALES, Text } from './text';
import {
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  TONE_COLORS,
  TOUCH_TARGET,
  useTheme,
  type Tone,
} from './theme';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Limits large text where the banner cannot scroll. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  maxFontScale = MAX_FONT_SCALES.body,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: maxFontScale };
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} size={20} />
      <View style={styles.texts}>
        {title ? (
          <Text {...textProps} weight="bold">
            {title}
          </Text>
        ) : null}
        <Text {...textProps} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && PRESSED_STYLE]}
          >
            <Text {...textProps} weight="bold" style={[styles.message, styles.actionLabel]}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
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
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.regular,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});

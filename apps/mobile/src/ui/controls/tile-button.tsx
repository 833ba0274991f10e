import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, getFloatingStyle, RADIUS, SPACING, type ColorName } from '../theme';
import type { Action } from './button';
import { ignoreRepeatedTaps } from './ignore-repeated-taps';

interface TileButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  /** Adds a shadow, for use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A secondary action with its label below its icon, so that several fit in a row. */
export function TileButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isFloating,
  style,
}: TileButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTaps(onPress)}
      style={({ pressed }) => [
        styles.tile,
        isFloating && styles.floating,
        pressed && styles.pressed,
        style,
      ]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 72,
    minHeight: 60,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  floating: getFloatingStyle(colors),
  pressed: { backgroundColor: colors.pressed },
}));

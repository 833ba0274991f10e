import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import {
  createThemedStyles,
  getFloatingStyle,
  RADIUS,
  TOUCH_TARGET,
  type ColorName,
} from '../theme';
import { ignoreRepeatedTaps } from './ignore-repeated-taps';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: keyof typeof TOUCH_TARGET;
  /** Adds a background and a shadow, for use over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  /** Counts each tap of a double tap, for a toggle or a step such as "next month". */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  size = 'regular',
  isFloating,
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={ignoreRepeatedTaps(onPress, { isRepeatable })}
      style={({ pressed }) => [
        styles.button,
        { width: TOUCH_TARGET[size], height: TOUCH_TARGET[size] },
        isFloating && styles.floating,
        style,
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'outline' : color} size={size === 'drive' ? 32 : 22} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  floating: getFloatingStyle(colors),
  pressed: { backgroundColor: colors.pressed },
}));

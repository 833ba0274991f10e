import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import type { Action } from './button';
import { ignoreRepeatedTaps } from './ignore-repeated-taps';

interface TileButtonProps extends Action {
  icon: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A secondary action with its label below its icon, so that several fit in a row. */
export function TileButton({ label, onPress, icon, style }: TileButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTaps(onPress)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed, style]}
    >
      <Icon icon={icon} color="primary" />
      <Text
        variant="caption"
        weight="medium"
        color="primary"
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
  pressed: { backgroundColor: colors.pressed },
}));

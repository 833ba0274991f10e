import { Animated, Pressable, View } from 'react-native';
import { useHaptics } from '../feedback/feedback-provider';
import { useTransitionValue } from '../feedback/motion';
import { ListRow, type ListRowProps } from '../layout/list-row';
import { createThemedStyles } from '../theme';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the system control alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { playFeedback } = useHaptics();
  const translateX = useTransitionValue(value ? THUMB_TRAVEL_DP : 0);
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => {
        playFeedback('selection');
        onChange(!value);
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.surface },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.background },
}));

import { Pressable, View } from 'react-native';
import { useHaptics } from '../feedback/feedback-provider';
import { Text } from '../text';
import { createThemedStyles, PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from '../theme';

interface SegmentedControlProps<TValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
  size?: keyof typeof TOUCH_TARGET;
}

export function SegmentedControl<const TValue>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
}: SegmentedControlProps<TValue>) {
  const styles = useStyles();
  const { playFeedback } = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playFeedback('selection');
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              { minHeight: TOUCH_TARGET[size] },
              isSelected && styles.selected,
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text
              weight="medium"
              align="center"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  segment: {
    // Unlike `flex: 1`, this gives a longer label a wider segment.
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
}));

import type { LegendKind } from '@guide/design/map-style';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useHaptics } from '../feedback/feedback-provider';
import { Icon } from '../icon';
import { CategoryIcon } from '../category-icon';
import { Text } from '../text';
import {
  createThemedStyles,
  getFloatingStyle,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when exactly one chip of a group is selected. */
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  legendKind?: LegendKind;
  /** Adds a shadow, for use over a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  legendKind,
  isFloating,
}: ChipProps) {
  const styles = useStyles();
  const { playFeedback } = useHaptics();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playFeedback('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.touchTarget, pressed && PRESSED_STYLE]}
    >
      <View
        style={[
          styles.chip,
          legendKind && styles.chipWithKey,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}
      >
        {legendKind && <CategoryIcon kind={legendKind} size={22} isOutlined={isSelected} />}
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text weight="medium" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A full-bleed row of chips that scrolls horizontally. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minWidth: TOUCH_TARGET.regular,
    flexShrink: 1,
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipWithKey: { paddingLeft: SPACING.sm, gap: 6 },
  floating: { borderColor: colors.floating, ...getFloatingStyle(colors) },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));

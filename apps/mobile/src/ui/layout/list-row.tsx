import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { ignoreRepeatedTaps } from '../controls/ignore-repeated-taps';
import { Icon } from '../icon';
import { MAX_FONT_SCALES, Text } from '../text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../theme';

/** Leaves the title a word of 15 letters beside a distance. A longer value wraps. */
const VALUE_MAX_FONT_SCALE = 1.6;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, usually with a `CategoryIcon`. */
  leading?: ReactNode;
  /** A right-aligned value. */
  value?: string;
  /** A secondary value, below `value`. */
  secondaryValue?: string;
  /** Replaces the chevron. A row with `onPress` must not contain another control. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  isDestructive?: boolean;
  /** Replaces the chevron with a spinner. */
  isLoading?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  secondaryValue,
  trailing,
  children,
  isDestructive,
  isLoading,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasChevron = onPress && !isDestructive && !isLoading && !value;
  const content = (
    <View style={styles.row}>
      {leading ??
        (icon && (
          <View style={[styles.symbol, isDestructive && styles.destructiveSymbol]}>
            <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} size={20} />
          </View>
        ))}
      <View style={styles.body}>
        <View style={styles.texts}>
          {/* At a larger scale, a word of 15 letters would not fit between an icon and a switch. */}
          <Text
            weight="medium"
            color={isDestructive ? 'danger' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <View style={styles.values}>
            <Text
              isTabular
              align="right"
              maxFontSizeMultiplier={VALUE_MAX_FONT_SCALE}
              weight={secondaryValue ? 'bold' : 'regular'}
            >
              {value}
            </Text>
            {secondaryValue ? (
              <Text
                isTabular
                align="right"
                maxFontSizeMultiplier={VALUE_MAX_FONT_SCALE}
                color="textMuted"
              >
                {secondaryValue}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} color="outline" size={20} />)}
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      <View style={styles.separator} />
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      onPress={ignoreRepeatedTaps(onPress)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  separator: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  symbol: {
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
  destructiveSymbol: { backgroundColor: colors.dangerSurface },
  // The value wraps below the texts when their width would fall below `flexBasis`, as at a large
  // font scale.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  values: { maxWidth: '100%' },
  pressed: { backgroundColor: colors.surface },
}));

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, usually with a `LegendKey`. */
  leading?: ReactNode;
  /** A figure, aligned right. */
  value?: string;
  /** Replaces the chevron. A row with `onPress` must not contain another control. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  children,
  isDestructive,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const hasChevron = onPress && !isDestructive && !value;
  const content = (
    <View style={styles.row}>
      {leading ?? (icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />)}
      <View style={styles.texts}>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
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
        <Text isTabular align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} color="outline" size={20} />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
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
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '55%' },
  pressed: { backgroundColor: colors.surface },
}));

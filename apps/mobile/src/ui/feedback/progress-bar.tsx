import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { SPACING, useTheme } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
      </View>
      <Text variant="caption" color="textMuted" isTabular>
        {`${label} · ${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});

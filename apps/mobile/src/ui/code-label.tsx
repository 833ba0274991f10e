import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACING, useTheme, type ColorName } from './theme';

interface CodeLabelProps {
  /** A zone code, a plate or a road number. */
  label: string;
  variant?: 'caption' | 'body' | 'heading' | 'title';
  color?: ColorName;
}

export function CodeLabel({ label, variant = 'body', color = 'text' }: CodeLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.codeLabel, { borderColor: colors[color] }]}>
      <Text variant={variant} weight="bold" color={color} align="center" isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  codeLabel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.label,
    borderWidth: 2,
  },
});

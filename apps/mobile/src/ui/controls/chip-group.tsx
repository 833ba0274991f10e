import type { LegendKind } from '@guide/design/map-style';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '../forms/field';
import { SPACING } from '../theme';
import { Chip } from './chip';

interface ChipGroupProps<TValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: TValue; label: string; legendKind?: LegendKind }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

/** Radio chips that wrap, so that no option is hidden beyond the edge of the screen. */
export function ChipGroup<TValue>({ label, options, value, onChange }: ChipGroupProps<TValue>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          legendKind={option.legendKind}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A `ChipGroup` with a visible label. */
export function ChipField<TValue>({
  hint,
  error,
  ...groupProps
}: ChipGroupProps<TValue> & FieldProps) {
  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChipGroup {...groupProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});

import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../feedback/error-text';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Renders a label above an input, and its hint or error below. */
export function Field({
  ref,
  label,
  hint,
  error,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View ref={ref} style={styles.field}>
      <Text variant="caption" weight="medium" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: TOUCH_TARGET.regular,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focusedInput: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidInput: { borderColor: colors.danger, outlineColor: colors.danger },
}));

import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../text';
import { SPACING, useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './field';
import { FocusedFieldContext } from './form-scroll-view';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Stands beside an input whose `style` sets a width, or below it if it does not fit. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const input = (
    <TextInput
      aria-label={label}
      accessibilityHint={error ?? hint}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        setFocusedField?.(fieldRef);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        setFocusedField?.(null);
        onBlur?.(event);
      }}
      style={[
        TEXT_STYLES.body,
        fieldStyles.input,
        { color: colors.text },
        inputProps.multiline && styles.multiline,
        isFocused && fieldStyles.focusedInput,
        Boolean(error) && fieldStyles.invalidInput,
        style,
      ]}
      {...inputProps}
    />
  );
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      {trailing ? (
        <View style={styles.row}>
          {input}
          {trailing}
        </View>
      ) : (
        input
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});

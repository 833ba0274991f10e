import { useContext, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../text';
import { useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './field';
import { FocusedFieldContext } from './form-scroll-view';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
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
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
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
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } });

import { FONT_FAMILIES } from '../fonts';
import { TextField, type TextFieldProps } from './text-field';

/** For a value that the user compares character by character. */
export const CODE_INPUT_STYLE = { fontFamily: FONT_FAMILIES.bold, fontSize: 19, letterSpacing: 1 };

/** A field for a plate or a zone code, with autocorrection disabled. */
export function CodeField({ style, ...props }: TextFieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      // A bold placeholder would read as a value.
      style={[Boolean(props.value) && CODE_INPUT_STYLE, style]}
      {...props}
    />
  );
}

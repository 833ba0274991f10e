import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES, TextField } from '../../../ui';

/** A field for a plate or a zone code, which the keyboard must not correct. */
export function CodeField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, letterSpacing: 1 },
});

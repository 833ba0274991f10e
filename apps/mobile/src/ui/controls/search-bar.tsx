import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, SPACING } from '../theme';
import { ChipRow } from './chip';
import { SearchField, type SearchFieldProps } from './search-field';

/** The search field above a list or a map, with its filter chips as `children`. */
export function SearchBar({
  children,
  ...fieldProps
}: SearchFieldProps & { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {children ? <ChipRow>{children}</ChipRow> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));

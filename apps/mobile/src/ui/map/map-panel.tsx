import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';

/** The `bottomInsetDp` of a map above a `MapPanel`. */
export const MAP_PANEL_OVERLAP_DP = RADIUS.sheet;

/** A sheet that is docked below a map. It overlaps the map only by its rounded corners. */
export function MapPanel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: -MAP_PANEL_OVERLAP_DP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: '0 -1px 0 rgba(160, 177, 167, 0.2), 0 -6px 12px -4px rgba(8, 14, 11, 0.16)',
  },
}));

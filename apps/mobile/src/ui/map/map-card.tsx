import type { ViewProps } from 'react-native';
import { SlideIn } from '../feedback/motion';
import { createThemedStyles, getFloatingStyle, RADIUS, SPACING } from '../theme';

/** A card that floats over the top of a map. */
export function MapCard({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <SlideIn {...props} from="top" style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    ...getFloatingStyle(colors),
  },
}));

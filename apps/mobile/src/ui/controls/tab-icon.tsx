import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../icon';
import { createThemedStyles, RADIUS } from '../theme';

/** The selected tab has a background, so that it does not differ by colour alone. */
export function TabIcon({ icon, isSelected }: { icon: LucideIcon; isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={isSelected && styles.selected}>
      <Icon icon={icon} color={isSelected ? 'primary' : 'textMuted'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: {
    width: 54,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
}));

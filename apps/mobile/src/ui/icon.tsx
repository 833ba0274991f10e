import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme, type ColorName } from './theme';

interface IconProps {
  /** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon in a theme colour. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

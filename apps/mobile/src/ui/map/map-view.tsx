import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapComponent, MapComponentProps } from '../../platform/map/map-component';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, SPACING, useTheme } from '../theme';

/** `null` when the build cannot show a map, as on Android without a Google Maps key. */
export const MapComponentContext = createContext<MapComponent | null>(null);

export function useIsMapAvailable(): boolean {
  return useContext(MapComponentContext) !== null;
}

interface MapViewProps extends Omit<MapComponentProps, 'isDark' | 'isInteractive'> {
  isInteractive?: boolean;
  /** Sets the size. Without it the map fills a flex parent. */
  style?: StyleProp<ViewStyle>;
}

/** The entry point's map in the current theme, with the attribution of the data drawn on it. */
export function MapView({ style, isInteractive = true, ...mapProps }: MapViewProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const PlatformMap = useContext(MapComponentContext);

  if (!PlatformMap) {
    return (
      <View style={[styles.frame, styles.unavailable, style ?? styles.fill]}>
        <Icon icon={MapPinOff} color="textMuted" />
        <Text variant="caption" color="textMuted" align="center">
          {t('map.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style ?? styles.fill]}>
      <PlatformMap {...mapProps} isInteractive={isInteractive} isDark={colorScheme === 'dark'} />
      <Text color="textMuted" maxFontSizeMultiplier={1.2} style={styles.attribution}>
        {t('map.attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flex: 1 },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: 4,
    backgroundColor: colors.background,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));

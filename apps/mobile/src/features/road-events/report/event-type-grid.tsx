import { ROAD_EVENT_TYPES, type RoadEventType } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  createThemedStyles,
  CategoryIcon,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';

const MIN_TILE_WIDTH_DP = 150;
/** Fits the longest word into a tile, so that a driver sees all types without scrolling. */
const LABEL_MAX_FONT_SCALE = 1.25;

interface EventTypeGridProps {
  /** If defined, the grid is a radio group. Otherwise each type is a button. */
  selectedType?: RoadEventType | null;
  onSelect: (type: RoadEventType) => void;
}

export function EventTypeGrid({ selectedType, onSelect }: EventTypeGridProps) {
  const { t } = useTranslation('roadEvents');
  const styles = useStyles();
  const isRadioGroup = selectedType !== undefined;
  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={t('report.type')}
      style={styles.grid}
    >
      {ROAD_EVENT_TYPES.map((type) => (
        <Pressable
          key={type}
          role={isRadioGroup ? 'radio' : 'button'}
          aria-checked={isRadioGroup ? type === selectedType : undefined}
          onPress={() => onSelect(type)}
          style={({ pressed }) => [
            styles.tile,
            type === selectedType && styles.selectedTile,
            pressed && PRESSED_STYLE,
          ]}
        >
          <CategoryIcon kind={`event:${type}`} />
          <Text weight="medium" align="center" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
            {t(`types.${type}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TILE_WIDTH_DP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.drive,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));

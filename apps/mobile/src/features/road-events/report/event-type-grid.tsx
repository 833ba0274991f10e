import {
  getEventNameKey,
  hazardSubtypeSchema,
  REPORT_MENU_TYPES,
  type RoadEventReport,
  type RoadEventType,
} from '@guide/core/road-events';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  CategoryIcon,
  ignoreRepeatedTaps,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';

/** Fits the longest word into a tile, so that a driver sees all types without scrolling. */
const LABEL_MAX_FONT_SCALE = 1.25;

/** The subtypes share a pin, but a driver has to tell their tiles apart at a glance. */
const SUBTYPE_ICONS = {
  pothole: CircleDashed,
  object: Package,
  stoppedVehicle: CarFront,
  animal: PawPrint,
  ice: Snowflake,
};

export type EventChoice = Pick<RoadEventReport, 'type' | 'subtype'>;

interface EventTypeGridProps {
  /** Offers the subtypes of this type instead of the types. */
  expandedType?: RoadEventType;
  /** If defined, the grid is a radio group. Otherwise each type is a button. */
  selectedType?: RoadEventType | null;
  onSelect: (choice: EventChoice) => void;
}

export function EventTypeGrid({ expandedType, selectedType, onSelect }: EventTypeGridProps) {
  const { t } = useTranslation('roadEvents');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isRadioGroup = selectedType !== undefined;
  const choices: EventChoice[] = expandedType
    ? [...hazardSubtypeSchema.options, undefined].map((subtype) => ({
        type: expandedType,
        subtype,
      }))
    : REPORT_MENU_TYPES.map((type) => ({ type }));
  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={t('report.type')}
      style={styles.grid}
    >
      {choices.map(({ type, subtype }) => (
        <Pressable
          key={subtype ?? type}
          role={isRadioGroup ? 'radio' : 'button'}
          aria-checked={isRadioGroup ? type === selectedType : undefined}
          onPress={ignoreRepeatedTaps(() => onSelect({ type, subtype }))}
          style={({ pressed }) => [
            styles.tile,
            width > height && styles.landscapeTile,
            type === selectedType && styles.selectedTile,
            pressed && PRESSED_STYLE,
          ]}
        >
          <CategoryIcon kind={`event:${type}`} icon={subtype && SUBTYPE_ICONS[subtype]} />
          <Text weight="medium" align="center" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
            {t(
              expandedType && !subtype ? 'report.otherSubtype' : getEventNameKey({ type, subtype }),
            )}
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
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET.drive,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  landscapeTile: { flexBasis: '20%' },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));

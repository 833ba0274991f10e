import { COMPASS_POINTS, COMPASS_STEP_DEGREES } from '@guide/core/geo';
import { getDirectionName } from '@guide/core/road-events';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  createThemedStyles,
  Field,
  Icon,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';

const COLUMN_COUNT = 3;

/**
 * A compass rose in rows, with north up as on the map. Every road is within 22.5° of a compass
 * point, well inside the 45° tolerance of alerts.
 */
const DIRECTION_OPTIONS = [
  { name: 'northWest', icon: ArrowUpLeft },
  { name: 'north', icon: ArrowUp },
  { name: 'northEast', icon: ArrowUpRight },
  { name: 'west', icon: ArrowLeft },
  { name: 'both', icon: ArrowUpDown },
  { name: 'east', icon: ArrowRight },
  { name: 'southWest', icon: ArrowDownLeft },
  { name: 'south', icon: ArrowDown },
  { name: 'southEast', icon: ArrowDownRight },
] as const;

interface DirectionFieldProps {
  /** `undefined` means both directions. */
  heading: number | undefined;
  onChange: (heading: number | undefined) => void;
}

export function DirectionField({ heading, onChange }: DirectionFieldProps) {
  const { t } = useTranslation('roadEvents');
  const styles = useStyles();
  const selectedName = getDirectionName(heading);
  return (
    <Field label={t('fields.direction')}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('fields.direction')} style={styles.grid}>
          {DIRECTION_OPTIONS.map(({ name, icon }) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`directions.${name}`)}
              aria-checked={name === selectedName}
              onPress={() =>
                onChange(
                  name === 'both' ? undefined : COMPASS_POINTS.indexOf(name) * COMPASS_STEP_DEGREES,
                )
              }
              style={({ pressed }) => [
                styles.option,
                name === selectedName && styles.selectedOption,
                pressed && PRESSED_STYLE,
              ]}
            >
              <Icon icon={icon} color={name === selectedName ? 'onPrimary' : 'text'} size={20} />
            </Pressable>
          ))}
        </View>
        <View style={styles.texts}>
          <Text weight="medium">{t(`directions.${selectedName}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t('report.directionHint')}
          </Text>
        </View>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    width: COLUMN_COUNT * (TOUCH_TARGET.regular + SPACING.xs),
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET.regular,
    height: TOUCH_TARGET.regular,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.primary },
  texts: { flex: 1 },
}));

import { COMPASS_POINTS, COMPASS_STEP_DEGREES } from '@guide/core/geo';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SectionHeading } from '../../../ui';

const ARROW_ICONS = [
  ArrowUp,
  ArrowUpRight,
  ArrowRight,
  ArrowDownRight,
  ArrowDown,
  ArrowDownLeft,
  ArrowLeft,
  ArrowUpLeft,
];

/** Every road is within 22.5° of a compass point, well inside the 45° tolerance of alerts. */
const DIRECTION_OPTIONS = [
  { name: 'both' as const, heading: undefined, icon: ArrowUpDown },
  ...COMPASS_POINTS.map((name, index) => ({
    name,
    heading: index * COMPASS_STEP_DEGREES,
    icon: ARROW_ICONS[index],
  })),
];

interface DirectionFieldProps {
  /** `undefined` means both directions. */
  heading: number | undefined;
  onChange: (heading: number | undefined) => void;
}

export function DirectionField({ heading, onChange }: DirectionFieldProps) {
  const { t } = useTranslation('roadEvents');
  return (
    <>
      <SectionHeading title={t('fields.direction')} />
      <ChipRow>
        {DIRECTION_OPTIONS.map((option) => (
          <Chip
            key={option.name}
            role="radio"
            icon={option.icon}
            label={t(`directions.${option.name}`)}
            isSelected={option.heading === heading}
            onPress={() => onChange(option.heading)}
          />
        ))}
      </ChipRow>
    </>
  );
}

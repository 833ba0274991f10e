import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SectionHeading } from '../../../ui';
import { COMPASS_DIRECTIONS } from '../compass-directions';

interface DirectionFieldProps {
  /** `undefined` means both directions. */
  heading: number | undefined;
  onChange: (heading: number | undefined) => void;
}

export function DirectionField({ heading, onChange }: DirectionFieldProps) {
  const { t } = useTranslation('roadEvents');
  const options = [
    { name: 'both', heading: undefined, icon: ArrowUpDown },
    ...COMPASS_DIRECTIONS,
  ] as const;
  return (
    <>
      <SectionHeading title={t('fields.direction')} />
      <ChipRow>
        {options.map((option) => (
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

import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../ui';
import type { Period } from './weekly-hours';

interface AmbiguousHoursQuestionProps {
  /** The readings of the typed times, the likeliest first. */
  options: Period[][];
  onSelect: (periods: Period[]) => void;
}

export function AmbiguousHoursQuestion({ options, onSelect }: AmbiguousHoursQuestionProps) {
  const { t } = useTranslation('business');

  function formatPeriod({ startTime, endTime }: Period): string {
    return endTime < startTime
      ? t('hours.overnight', { startTime, endTime })
      : `${startTime}–${endTime}`;
  }

  return (
    <>
      <Text role="alert" weight="bold" align="center">
        {t('hours.ambiguous')}
      </Text>
      {options.map((periods, index) => (
        <Button
          key={index}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={periods.map(formatPeriod).join(', ')}
          onPress={() => onSelect(periods)}
        />
      ))}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Button,
  Chip,
  ErrorText,
  Field,
  Section,
  SegmentedControl,
  SPACING,
  toggleItem,
} from '../../../ui';
import { AmbiguousHoursQuestion } from './ambiguous-hours-question';
import { PeriodFields } from './period-fields';
import { useDayName } from './use-day-name';
import {
  convertToAfternoon,
  DAYS,
  parsePeriod,
  type Day,
  type Period,
  type WeeklyHours,
} from './weekly-hours';

const DEFAULT_PERIOD: Period = { startTime: '09:00', endTime: '17:00' };
const WHOLE_DAY: Period = { startTime: '00:00', endTime: '24:00' };
const MODES = ['open', 'wholeDay', 'closed'] as const;

function getMode([firstPeriod]: Period[]): (typeof MODES)[number] {
  if (!firstPeriod) return 'closed';
  const { startTime, endTime } = firstPeriod;
  return startTime === WHOLE_DAY.startTime && endTime === WHOLE_DAY.endTime ? 'wholeDay' : 'open';
}

export interface HoursSelection {
  days: readonly Day[];
  periods?: Period[];
}

interface HoursSheetProps {
  initialSelection: HoursSelection;
  /** Receives the hours of the selected days only. */
  onConfirm: (change: WeeklyHours) => void;
  onClose: () => void;
}

export function HoursSheet({ initialSelection, onConfirm, onClose }: HoursSheetProps) {
  const { t } = useTranslation(['business', 'common']);
  const getDayName = useDayName();
  const initialPeriods = initialSelection.periods ?? [DEFAULT_PERIOD];
  const [days, setDays] = useState(initialSelection.days);
  const [mode, setMode] = useState(getMode(initialPeriods));
  const [typedPeriods, setTypedPeriods] = useState(
    mode === 'open' ? initialPeriods : [DEFAULT_PERIOD],
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const periods = {
    open: typedPeriods.map(({ startTime, endTime }) => parsePeriod(startTime, endTime)),
    wholeDay: [WHOLE_DAY],
    closed: [],
  }[mode];
  const validPeriods = periods.flatMap((period) => period ?? []);
  const isValid = validPeriods.length === periods.length;
  const afternoonPeriods = convertToAfternoon(validPeriods);
  const isAmbiguous =
    isValid && days.length > 0 && JSON.stringify(afternoonPeriods) !== JSON.stringify(validPeriods);

  function confirmPeriods(dayPeriods: Period[]): void {
    onConfirm(Object.fromEntries(days.map((day) => [day, dayPeriods])));
  }

  function confirmHours(): void {
    setIsSubmitted(true);
    if (isValid && !isAmbiguous) confirmPeriods(validPeriods);
  }

  return (
    <BottomSheet
      isOpen
      title={t('hours.title')}
      hasUnsavedInput={JSON.stringify(periods) !== JSON.stringify(initialPeriods)}
      onClose={onClose}
      footer={
        isSubmitted && isAmbiguous ? (
          <AmbiguousHoursQuestion
            options={[afternoonPeriods, validPeriods]}
            onSelect={confirmPeriods}
          />
        ) : (
          <>
            {isSubmitted && !isValid && <ErrorText message={t('hours.invalid')} />}
            <Button
              label={t('common:actions.done')}
              isDisabled={days.length === 0}
              onPress={confirmHours}
            />
          </>
        )
      }
    >
      <Section>
        <Field label={t('hours.days')}>
          <View style={styles.days}>
            {DAYS.map((day) => (
              <Chip
                key={day}
                label={getDayName(day)}
                isSelected={days.includes(day)}
                onPress={() => setDays(toggleItem(days, day))}
              />
            ))}
          </View>
        </Field>
        <SegmentedControl
          label={t('hours.title')}
          options={MODES.map((value) => ({ value, label: t(`hours.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'open' && <PeriodFields periods={typedPeriods} onChange={setTypedPeriods} />}
      </Section>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

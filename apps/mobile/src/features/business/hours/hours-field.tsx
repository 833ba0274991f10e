import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FormTextField,
  ListRow,
  Section,
  SectionHeading,
  Text,
  useToast,
} from '../../../ui';
import { HoursSheet, type HoursSelection } from './hours-sheet';
import { useDayName } from './use-day-name';
import {
  DAYS,
  formatWeeklyHours,
  parseWeeklyHours,
  type Day,
  type WeeklyHours,
} from './weekly-hours';

const WORKING_DAYS: HoursSelection = { days: ['Mo', 'Tu', 'We', 'Th', 'Fr'] };

/** Binds `hours` of the enclosing form: per weekday, or as text if it is not a weekly schedule. */
export function HoursField() {
  const { t } = useTranslation(['business', 'common']);
  const showToast = useToast();
  const { control, setValue } = useFormContext<{ hours: string }>();
  const text = useWatch({ control, name: 'hours' });
  const hours = parseWeeklyHours(text);
  const [isTextMode, setIsTextMode] = useState(text !== '' && !hours);
  const [selection, setSelection] = useState<HoursSelection | null>(null);

  function saveHours(nextHours: WeeklyHours): void {
    setValue('hours', formatWeeklyHours(nextHours), { shouldDirty: true, shouldValidate: true });
    setIsTextMode(false);
    setSelection(null);
  }

  function clearHours(previousHours: WeeklyHours): void {
    saveHours({});
    showToast({
      message: t('hours.cleared'),
      action: { label: t('common:actions.undo'), onPress: () => saveHours(previousHours) },
    });
  }

  const textModeButton = (
    <Button variant="text" label={t('hours.editText')} onPress={() => setIsTextMode(true)} />
  );
  return (
    <>
      <SectionHeading title={t('hours.title')} />
      {hours && !isTextMode ? (
        <>
          <Section>
            <Text variant="caption" color="textMuted">
              {t('hours.dayHint')}
            </Text>
          </Section>
          {DAYS.map((day) => (
            <DayRow key={day} day={day} hours={hours} onSelect={setSelection} />
          ))}
          <Section style={styles.actions}>
            {textModeButton}
            <Button variant="text" label={t('hours.clear')} onPress={() => clearHours(hours)} />
          </Section>
        </>
      ) : (
        <Section>
          {isTextMode && (
            <FormTextField
              control={control}
              name="hours"
              label={t('hours.text')}
              hint={t('hours.textHint')}
              multiline
            />
          )}
          <Button
            variant="secondary"
            icon={Clock}
            label={t('hours.editDays')}
            onPress={() => (hours ? setIsTextMode(false) : setSelection(WORKING_DAYS))}
          />
          {!isTextMode && textModeButton}
        </Section>
      )}
      {selection && (
        <HoursSheet
          initialSelection={selection}
          onConfirm={(change) => saveHours({ ...hours, ...change })}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

interface DayRowProps {
  day: Day;
  hours: WeeklyHours;
  onSelect: (selection: HoursSelection) => void;
}

function DayRow({ day, hours, onSelect }: DayRowProps) {
  const { t } = useTranslation('business');
  const getDayName = useDayName();
  const periods = hours[day];
  const periodsText = periods
    ?.map(({ startTime, endTime }) => `${startTime}–${endTime}`)
    .join('\n');
  return (
    <ListRow
      title={getDayName(day)}
      value={periodsText || t(day === 'PH' && !periods ? 'hours.unknown' : 'hours.modes.closed')}
      onPress={() => onSelect({ days: [day], periods })}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 0,
  },
});

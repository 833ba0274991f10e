import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SPACING, TextField } from '../../../ui';
import { parseTime, type Period } from './weekly-hours';

const MAX_PERIOD_COUNT = 3;

interface PeriodFieldsProps {
  /** The times are raw input, and may be invalid. */
  periods: Period[];
  onChange: (periods: Period[]) => void;
}

export function PeriodFields({ periods, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation('business');
  const changeTime = (periodIndex: number, name: keyof Period, text: string) =>
    onChange(
      periods.map((period, index) =>
        index === periodIndex ? { ...period, [name]: text } : period,
      ),
    );

  return (
    <>
      {periods.map((period, periodIndex) => (
        <View key={periodIndex} style={styles.period}>
          {(['startTime', 'endTime'] as const).map((name) => (
            <View key={name} style={styles.time}>
              <TextField
                label={t(`hours.${name}`)}
                value={period[name]}
                onChangeText={(text) => changeTime(periodIndex, name, text)}
                onBlur={() =>
                  changeTime(periodIndex, name, parseTime(period[name]) ?? period[name])
                }
                inputMode="decimal"
                maxLength={5}
                selectTextOnFocus
              />
            </View>
          ))}
          {periods.length > 1 && (
            <IconButton
              icon={X}
              label={t('hours.removePeriod')}
              color="textMuted"
              onPress={() => onChange(periods.filter((other) => other !== period))}
            />
          )}
        </View>
      ))}
      {periods.length < MAX_PERIOD_COUNT && (
        <Button
          variant="text"
          icon={Plus}
          label={t('hours.addPeriod')}
          onPress={() => onChange([...periods, { startTime: '', endTime: '' }])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  time: { flex: 1 },
});

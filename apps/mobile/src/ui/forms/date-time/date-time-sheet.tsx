import {
  fromLocalTimeMs,
  getDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toLocalTimeMs,
} from '@guide/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Button } from '../../controls/button';
import { ErrorText } from '../../feedback/error-text';
import { BottomSheet } from '../../layout/bottom-sheet';
import { Section } from '../../layout/section';
import { FIXED_TEXT_MAX_FONT_SCALE, MaxFontScaleContext, TEXT_STYLES } from '../../text';
import { SPACING } from '../../theme';
import { TextField } from '../text-field';
import { MonthCalendar } from './month-calendar';

export interface DateTimeOptions {
  /** `date` selects the start of a day. */
  mode?: 'dateTime' | 'date';
  minMs?: number;
}

interface DateTimeSheetProps extends DateTimeOptions {
  title: string;
  initialMs: number;
  onConfirm: (timestampMs: number) => void;
  onClose: () => void;
}

function getLocalDayMs(timestampMs: number): number {
  return getDayStartMs(toLocalTimeMs(timestampMs));
}

function parseTimeOfDayMs(hourText: string, minuteText: string): number | null {
  if (!/^([01]?\d|2[0-3])$/.test(hourText) || !/^[0-5]?\d$/.test(minuteText)) return null;
  return Number(hourText) * HOUR_MS + Number(minuteText) * MINUTE_MS;
}

export function DateTimeSheet({
  title,
  mode,
  initialMs,
  minMs,
  onConfirm,
  onClose,
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();
  const [dayMs, setDayMs] = useState(() => getLocalDayMs(initialMs));
  const [hourText, setHourText] = useState(() => formatTime(initialMs).slice(0, 2));
  const [minuteText, setMinuteText] = useState(() => formatTime(initialMs).slice(3));
  const hasTime = mode !== 'date';
  const timeOfDayMs = hasTime ? parseTimeOfDayMs(hourText, minuteText) : 0;
  const timestampMs = fromLocalTimeMs(dayMs + (timeOfDayMs ?? 0));

  function getTimeError(): string | null {
    if (timeOfDayMs === null) return t('dateTime.invalidTime');
    if (minMs !== undefined && timestampMs < minMs) {
      return t('dateTime.tooEarly', { limit: formatDateTime(minMs) });
    }
    return null;
  }

  const error = hasTime ? getTimeError() : null;
  const timeInputs = [
    { label: t('dateTime.hour'), value: hourText, onChangeText: setHourText },
    { label: t('dateTime.minute'), value: minuteText, onChangeText: setMinuteText },
  ];

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      hasUnsavedInput={`${hourText}:${minuteText}` !== formatTime(initialMs)}
      footer={
        <>
          {error !== null && <ErrorText message={error} />}
          <Button
            label={t('actions.done')}
            isDisabled={error !== null}
            onPress={() => onConfirm(timestampMs)}
          />
        </>
      }
    >
      <Section>
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
          <MonthCalendar
            selectedDayMs={dayMs}
            minDayMs={minMs === undefined ? -Infinity : getLocalDayMs(minMs)}
            onSelect={setDayMs}
          />
        </MaxFontScaleContext>
        {hasTime && (
          <View style={styles.timeInputs}>
            {timeInputs.map((input) => (
              <View key={input.label} style={styles.timeInput}>
                <TextField
                  {...input}
                  inputMode="numeric"
                  maxLength={2}
                  selectTextOnFocus
                  style={[TEXT_STYLES.heading, styles.timeText]}
                />
              </View>
            ))}
          </View>
        )}
      </Section>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  timeInputs: { flexDirection: 'row', gap: SPACING.md },
  timeInput: { flex: 1 },
  timeText: { textAlign: 'center' },
});

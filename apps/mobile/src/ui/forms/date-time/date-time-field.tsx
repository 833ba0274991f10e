import { MINUTE_MS } from '@guide/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { ignoreRepeatedTaps } from '../../controls/ignore-repeated-taps';
import { Icon } from '../../icon';
import { Text } from '../../text';
import { PRESSED_STYLE, SPACING } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from '../field';
import { DateTimeSheet, type DateTimeOptions } from './date-time-sheet';

interface DateTimeFieldProps extends FieldProps, DateTimeOptions {
  valueMs: number | null;
  /** What the sheet proposes while `valueMs` is `null`. The default is the earliest time. */
  proposedMs?: number;
  onChange: (timestampMs: number) => void;
}

/** Selects an instant by its date and time in Hungary, independent of the device's time zone. */
export function DateTimeField({
  label,
  hint,
  error,
  valueMs,
  proposedMs,
  onChange,
  ...options
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { referenceClock } = useRuntime();
  const { formatDate, formatDateTime } = useFormatter();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = options.mode === 'date' ? formatDate : formatDateTime;
  const valueText = valueMs === null ? t('dateTime.choose') : formatValue(valueMs);

  function getDefaultMs(): number {
    const earliestMs = Math.max(referenceClock.getTimeMs(), options.minMs ?? -Infinity);
    return Math.ceil(earliestMs / MINUTE_MS) * MINUTE_MS;
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={ignoreRepeatedTaps(() => setIsOpen(true))}
        style={({ pressed }) => [
          fieldStyles.input,
          styles.button,
          Boolean(error) && fieldStyles.invalidInput,
          pressed && PRESSED_STYLE,
        ]}
      >
        <Text isTabular color={valueMs === null ? 'textMuted' : 'text'} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={CalendarClock} color="primary" size={20} />
      </Pressable>
      {isOpen && (
        <DateTimeSheet
          {...options}
          title={label}
          initialMs={valueMs ?? proposedMs ?? getDefaultMs()}
          onClose={() => setIsOpen(false)}
          onConfirm={(timestampMs) => {
            setIsOpen(false);
            onChange(timestampMs);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});

import { DAY_MS, fromLocalTimeMs } from '@guide/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { IconButton } from '../../controls/icon-button';
import { Text } from '../../text';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Each day is its midnight in local time: see `toLocalTimeMs`. */
interface MonthCalendarProps {
  selectedDayMs: number;
  minDayMs: number;
  onSelect: (dayMs: number) => void;
}

function getMonthStartMs(dayMs: number, monthOffset: number): number {
  const date = new Date(dayMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1);
}

export function MonthCalendar({ selectedDayMs, minDayMs, onSelect }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatShortWeekday } = useFormatter();
  const styles = useStyles();
  const [monthStartMs, setMonthStartMs] = useState(() => getMonthStartMs(selectedDayMs, 0));
  const nextMonthStartMs = getMonthStartMs(monthStartMs, 1);
  const daysSinceMonday = (new Date(monthStartMs).getUTCDay() + 6) % DAYS_PER_WEEK;
  const gridStartMs = monthStartMs - daysSinceMonday * DAY_MS;
  const gridDays = Array.from(
    { length: (nextMonthStartMs - gridStartMs) / DAY_MS },
    (_, index) => gridStartMs + index * DAY_MS,
  );

  function renderDay(dayMs: number) {
    if (dayMs < monthStartMs) return <View key={dayMs} style={styles.column} />;
    const isSelected = dayMs === selectedDayMs;
    const isDisabled = dayMs < minDayMs;
    return (
      <Pressable
        key={dayMs}
        role="radio"
        aria-label={formatDate(fromLocalTimeMs(dayMs))}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(dayMs)}
        style={({ pressed }) => [
          styles.column,
          styles.day,
          pressed && styles.pressed,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text isTabular weight="medium" color={isSelected ? 'onPrimary' : 'text'}>
          {new Date(dayMs).getUTCDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronsLeft}
          label={t('dateTime.previousYear')}
          isRepeatable
          isDisabled={getMonthStartMs(nextMonthStartMs, -MONTHS_PER_YEAR) <= minDayMs}
          onPress={() => setMonthStartMs(getMonthStartMs(monthStartMs, -MONTHS_PER_YEAR))}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('dateTime.previousMonth')}
          isDisabled={monthStartMs <= minDayMs}
          isRepeatable
          onPress={() => setMonthStartMs(getMonthStartMs(monthStartMs, -1))}
        />
        <Text weight="bold" align="center" style={styles.month}>
          {formatMonth(fromLocalTimeMs(monthStartMs))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('dateTime.nextMonth')}
          isRepeatable
          onPress={() => setMonthStartMs(nextMonthStartMs)}
        />
        <IconButton
          icon={ChevronsRight}
          label={t('dateTime.nextYear')}
          isRepeatable
          onPress={() => setMonthStartMs(getMonthStartMs(monthStartMs, MONTHS_PER_YEAR))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {gridDays.slice(0, DAYS_PER_WEEK).map((dayMs) => (
          <Text
            key={dayMs}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatShortWeekday(fromLocalTimeMs(dayMs))}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('dateTime.day')} style={styles.grid}>
        {gridDays.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACING.xs },
  column: { width: '14.28%' },
  day: {
    minHeight: TOUCH_TARGET.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  pressed: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));

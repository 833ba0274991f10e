import { dayTypeSchema } from '@guide/core/calendar';
import type { PaidPeriod, ParkingZoneInput } from '@guide/core/parking';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { ActionIcon, Button, Group, Input, NativeSelect, Stack, TextInput } from '@mantine/core';
import { X } from 'lucide-react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listOptions } from '../shared';

const NEW_PERIOD: PaidPeriod = { dayType: 'workingDay', startMinute: 8 * 60, endMinute: 18 * 60 };

function TimeInput({
  label,
  minute,
  onChange,
}: {
  label: string;
  minute: number;
  onChange: (minute: number) => void;
}) {
  return (
    <TextInput
      type="time"
      aria-label={label}
      value={Number.isNaN(minute) ? '' : formatTimestamp(minute * MINUTE_MS).slice(11, 16)}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber / MINUTE_MS)}
    />
  );
}

export function PaidPeriodsField({ control }: { control: Control<ParkingZoneInput> }) {
  const { t } = useTranslation('backOffice');
  const { field, fieldState } = useController({ control, name: 'paidPeriods' });
  const periods = field.value ?? [];
  // An absent `paidPeriods` means unknown hours, whereas `[]` would mean "always free".
  const setPeriods = (newPeriods: PaidPeriod[]) =>
    field.onChange(newPeriods.length > 0 ? newPeriods : null);

  return (
    <Input.Wrapper
      size="md"
      label={t('zones.paidPeriods')}
      labelElement="div"
      description={t('zones.paidPeriodsHint')}
      error={fieldState.error && t('validation.period')}
    >
      <Stack gap="xs" my="xs" align="flex-start">
        {periods.map((period, index) => {
          const updatePeriod = (changes: Partial<PaidPeriod>) =>
            setPeriods(periods.with(index, { ...period, ...changes }));
          return (
            <Group key={index} gap="xs">
              <NativeSelect
                aria-label={t('zones.dayType')}
                data={listOptions(t('zones.dayTypes', { returnObjects: true }))}
                value={period.dayType}
                onChange={(event) =>
                  updatePeriod({ dayType: dayTypeSchema.parse(event.currentTarget.value) })
                }
              />
              <TimeInput
                label={t('fields.startAt')}
                minute={period.startMinute}
                onChange={(startMinute) => updatePeriod({ startMinute })}
              />
              <TimeInput
                label={t('fields.endAt')}
                minute={period.endMinute}
                onChange={(minute) =>
                  updatePeriod({ endMinute: minute === 0 ? DAY_MS / MINUTE_MS : minute })
                }
              />
              <ActionIcon
                variant="default"
                size={42}
                aria-label={t('zones.removePeriod')}
                onClick={() => setPeriods(periods.toSpliced(index, 1))}
              >
                <X size={18} />
              </ActionIcon>
            </Group>
          );
        })}
        <Button variant="default" size="sm" onClick={() => setPeriods([...periods, NEW_PERIOD])}>
          {t('zones.addPeriod')}
        </Button>
      </Stack>
    </Input.Wrapper>
  );
}

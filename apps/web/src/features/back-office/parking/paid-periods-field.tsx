import { dayTypeSchema, type DayType } from '@guide/core/calendar';
import type { PaidPeriod, ParkingZoneInput } from '@guide/core/parking';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import {
  ActionIcon,
  Button,
  Checkbox,
  Group,
  Input,
  NativeSelect,
  Stack,
  TextInput,
} from '@mantine/core';
import { X } from 'lucide-react';
import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SINGLE_CLICK_PROPS } from '../../../theme/theme';
import { listOptions } from '../shared';

const NEW_PERIOD: PaidPeriod = { dayType: 'workingDay', startMinute: 8 * 60, endMinute: 18 * 60 };

function TimeInput({
  label,
  minute,
  onChange,
  ...inputProps
}: Pick<ComponentProps<typeof TextInput>, 'ref' | 'error'> & {
  label: string;
  minute: number;
  onChange: (minute: number) => void;
}) {
  return (
    <TextInput
      {...inputProps}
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
  const { field: unknownField } = useController({ control, name: 'unknownDayTypes' });
  const periods = field.value ?? [];
  const unknownDayTypes = unknownField.value ?? [];
  const dayTypesWithoutPeriods = dayTypeSchema.options.filter((dayType) =>
    periods.every((period) => period.dayType !== dayType),
  );
  // An absent `paidPeriods` means unknown hours, whereas `[]` would mean "always free".
  const setPeriods = (newPeriods: PaidPeriod[]) =>
    field.onChange(newPeriods.length > 0 ? newPeriods : null);

  function setUnknown(dayType: DayType, isUnknown: boolean): void {
    const dayTypes = dayTypesWithoutPeriods.filter((other) =>
      other === dayType ? isUnknown : unknownDayTypes.includes(other),
    );
    unknownField.onChange(dayTypes.length > 0 ? dayTypes : null);
  }

  function addPeriod(): void {
    // A day type is free only once a moderator says so.
    if (periods.length === 0) {
      unknownField.onChange(dayTypesWithoutPeriods.filter((type) => type !== NEW_PERIOD.dayType));
    }
    setPeriods([...periods, NEW_PERIOD]);
  }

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
          const isValid = period.startMinute < period.endMinute;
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
              <Group gap="xs" wrap="nowrap">
                <TimeInput
                  label={t('fields.startAt')}
                  minute={period.startMinute}
                  onChange={(startMinute) => updatePeriod({ startMinute })}
                />
                <TimeInput
                  ref={isValid ? undefined : field.ref}
                  error={fieldState.invalid && !isValid}
                  label={t('fields.endAt')}
                  minute={period.endMinute}
                  onChange={(minute) =>
                    updatePeriod({ endMinute: minute === 0 ? DAY_MS / MINUTE_MS : minute })
                  }
                />
                <ActionIcon
                  {...SINGLE_CLICK_PROPS}
                  variant="default"
                  size={42}
                  aria-label={t('zones.removePeriod')}
                  onClick={() => setPeriods(periods.toSpliced(index, 1))}
                >
                  <X size={18} />
                </ActionIcon>
              </Group>
            </Group>
          );
        })}
        <Button variant="default" size="sm" onClick={addPeriod}>
          {t('zones.addPeriod')}
        </Button>
        {periods.length > 0 &&
          dayTypesWithoutPeriods.map((dayType) => (
            <Checkbox
              key={dayType}
              label={t('zones.freeDayType', { dayType: t(`zones.dayTypes.${dayType}`) })}
              checked={!unknownDayTypes.includes(dayType)}
              onChange={(event) => setUnknown(dayType, !event.currentTarget.checked)}
            />
          ))}
      </Stack>
    </Input.Wrapper>
  );
}

import type { OperatorEnd } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { Banner, ChipGroup, TextField } from '../../../ui';
import { resolvePlan, type PlanInput } from './plan-input';

const DURATIONS_MINUTES = [20, 30, 60, 120, 180];

interface PlannedEndFieldsProps {
  value: PlanInput;
  onChange: (value: PlanInput) => void;
  timeMs: number;
  operatorEnd: OperatorEnd | null;
}

export function PlannedEndFields({ value, onChange, timeMs, operatorEnd }: PlannedEndFieldsProps) {
  const { t } = useTranslation('parking');
  const { formatDuration } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const plan = resolvePlan(value, timeMs);
  const exceedsLimit =
    operatorEnd?.reason === 'timeLimit' && (plan?.endMs ?? -Infinity) > operatorEnd.timeMs;

  return (
    <>
      <ChipGroup<PlanInput['choice']>
        label={t('plan.title')}
        value={value.choice}
        onChange={(choice) => onChange({ ...value, choice })}
        options={[
          { value: 'open', label: t('plan.open') },
          ...DURATIONS_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatDuration(minutes * MINUTE_MS),
          })),
          { value: 'endTime', label: t('plan.endTime') },
        ]}
      />
      {value.choice === 'endTime' && (
        <TextField
          label={t('plan.endTimeLabel')}
          value={value.endTimeText}
          onChangeText={(endTimeText) => onChange({ ...value, endTimeText })}
          inputMode="numeric"
          maxLength={5}
          selectTextOnFocus
          hint={t('plan.endTimeHint')}
          error={!plan && value.endTimeText ? t('plan.invalidEndTime') : undefined}
        />
      )}
      {exceedsLimit && (
        <Banner
          tone="warning"
          message={t('plan.pastLimit', { time: formatDeadline(operatorEnd.timeMs) })}
        />
      )}
    </>
  );
}

import { COMPASS_POINTS, COMPASS_STEP_DEGREES } from '@guide/core/geo';
import {
  COMMON_SPEED_LIMITS_KMH,
  hasReportedEnd,
  isCameraType,
  isNotePublic,
} from '@guide/core/road-events';
import { Checkbox, NativeSelect, Radio, SegmentedControl, Textarea } from '@mantine/core';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../ui';
import { TypeOptions } from '../type-options';
import { PositionField } from './position-field';
import type { ReportFormValues } from './report-form-schema';

export function ReportFields() {
  const { t } = useTranslation(['roadEvents', 'common']);
  const {
    control,
    register,
    formState: { errors },
  } = useFormContext<ReportFormValues>();
  const [type, startMode] = useWatch({ control, name: ['type', 'startMode'] });
  const directionOptions = COMPASS_POINTS.map((point, index) => ({
    value: String(index * COMPASS_STEP_DEGREES),
    label: t(`directions.${point}`),
  }));
  const speedLimitOptions = COMMON_SPEED_LIMITS_KMH.map((limit) => ({
    value: String(limit),
    label: `${limit} km/h`,
  }));

  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Radio.Group {...field} size="md" label={t('fields.type')}>
            <TypeOptions option={Radio.Card} />
          </Radio.Group>
        )}
      />
      <PositionField />
      <Controller
        control={control}
        name="startMode"
        render={({ field }) => (
          <SegmentedControl
            {...field}
            aria-label={t('filter.time')}
            data={[
              { value: 'now', label: t('report.now') },
              { value: 'chosen', label: t('filter.chosenTime') },
            ]}
          />
        )}
      />
      {startMode === 'chosen' && (
        <DateTimeField
          {...register('validFrom')}
          label={t('fields.start')}
          error={errors.validFrom && t('report.invalidStart')}
        />
      )}
      {hasReportedEnd(type) && (
        <DateTimeField
          {...register('validTo')}
          label={t('fields.closedUntil')}
          description={t('report.closureHint')}
          error={errors.validTo && t('report.invalidEnd')}
        />
      )}
      <NativeSelect
        {...register('heading')}
        label={t('fields.direction')}
        data={[{ value: '', label: t('directions.both') }, ...directionOptions]}
      />
      {isCameraType(type) && (
        <>
          <NativeSelect
            {...register('speedLimit')}
            label={t('fields.speedLimit')}
            data={[{ value: '', label: t('report.unknownLimit') }, ...speedLimitOptions]}
          />
          <Checkbox
            {...register('isFixed')}
            size="md"
            label={t('report.isFixed')}
            description={t('report.isFixedHint')}
          />
        </>
      )}
      <Textarea
        {...register('note')}
        label={t('report.note')}
        description={t(isNotePublic(type) ? 'report.publicNoteHint' : 'report.privateNoteHint')}
        error={errors.note && t('common:validation.tooLong')}
      />
    </>
  );
}

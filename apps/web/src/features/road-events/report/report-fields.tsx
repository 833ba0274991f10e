import {
  COMMON_SPEED_LIMITS_KMH,
  getMenuType,
  hazardSubtypeSchema,
  isCameraType,
  isNotePublic,
  REPORT_MENU_TYPES,
  ROAD_EVENT_TRAITS,
} from '@guide/core/road-events';
import { Checkbox, NativeSelect, Radio, SegmentedControl, Textarea } from '@mantine/core';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../ui';
import { TypeOptions } from '../type-options';
import { DirectionField } from './direction-field';
import { PositionField } from './position-field';
import type { ReportFormValues } from './report-form-schema';

export function ReportFields() {
  const { t } = useTranslation(['roadEvents', 'common']);
  const {
    control,
    register,
    setValue,
    formState: { errors },
  } = useFormContext<ReportFormValues>();
  const [type, startMode, validTo] = useWatch({ control, name: ['type', 'startMode', 'validTo'] });
  const { hasReportedSubtype, reportedEnd } = ROAD_EVENT_TRAITS[type];
  const subtypeOptions = hazardSubtypeSchema.options.map((value) => ({
    value,
    label: t(`subtypes.${value}`),
  }));
  const speedLimitOptions = COMMON_SPEED_LIMITS_KMH.map((limit) => ({
    value: String(limit),
    label: `${limit} km/h`,
  }));

  return (
    <>
      <PositionField />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Radio.Group
            {...field}
            value={getMenuType(field.value)}
            size="md"
            label={t('fields.type')}
          >
            <TypeOptions types={REPORT_MENU_TYPES} option={Radio.Card} layout="grid" />
          </Radio.Group>
        )}
      />
      {hasReportedSubtype && (
        <NativeSelect
          {...register('subtype')}
          label={t('fields.subtype')}
          data={[...subtypeOptions, { value: '', label: t('report.otherSubtype') }]}
        />
      )}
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
      {reportedEnd !== 'none' && (
        <DateTimeField
          {...register('validTo')}
          label={t(`report.end.${reportedEnd}.label`)}
          description={`${t('common:timeZone')} ${t(`report.end.${reportedEnd}.hint`)}`}
          error={errors.validTo && t(validTo ? 'report.invalidEnd' : 'common:validation.dateTime')}
        />
      )}
      <DirectionField />
      {isCameraType(type) && (
        <>
          <NativeSelect
            {...register('speedLimit')}
            label={t('fields.speedLimit')}
            data={[{ value: '', label: t('report.unknownLimit') }, ...speedLimitOptions]}
          />
          <Checkbox
            size="md"
            label={t('types.superSpeedcam')}
            description={t('report.superCameraHint')}
            checked={type === 'superSpeedcam'}
            onChange={({ currentTarget }) =>
              setValue('type', currentTarget.checked ? 'superSpeedcam' : 'speedcam', {
                shouldDirty: true,
              })
            }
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

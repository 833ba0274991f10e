import { COMMON_SPEED_LIMITS_KMH } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { ChipField, Section, SwitchRow } from '../../../ui';
import type { ReportDraft } from './report-draft';

type CameraValues = Partial<Pick<ReportDraft, 'type' | 'speedLimit' | 'isFixed'>>;

export function CameraFields({
  values,
  onChange,
}: {
  values: CameraValues;
  onChange: (change: CameraValues) => void;
}) {
  const { t } = useTranslation('roadEvents');
  return (
    <>
      <Section>
        <ChipField
          label={t('fields.speedLimit')}
          options={[undefined, ...COMMON_SPEED_LIMITS_KMH].map((value) => ({
            value,
            label: value?.toString() ?? t('report.unknownLimit'),
          }))}
          value={values.speedLimit}
          onChange={(speedLimit) => onChange({ speedLimit })}
        />
      </Section>
      <SwitchRow
        title={t('types.superSpeedcam')}
        subtitle={t('report.superCameraHint')}
        value={values.type === 'superSpeedcam'}
        onChange={(isSuper) => onChange({ type: isSuper ? 'superSpeedcam' : 'speedcam' })}
      />
      <SwitchRow
        title={t('report.isFixed')}
        subtitle={t('report.isFixedHint')}
        value={values.isFixed ?? false}
        onChange={(isFixed) => onChange({ isFixed })}
      />
    </>
  );
}

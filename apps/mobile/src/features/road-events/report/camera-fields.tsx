import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SectionHeading, SwitchRow } from '../../../ui';
import type { ReportInput } from '../road-event-service';

const SPEED_LIMIT_OPTIONS_KMH = [undefined, 30, 40, 50, 60, 70, 80, 90, 100, 110, 130];

type CameraValues = Pick<ReportInput, 'speedLimit' | 'isFixed'>;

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
      <SectionHeading title={t('fields.speedLimit')} />
      <ChipRow>
        {SPEED_LIMIT_OPTIONS_KMH.map((speedLimit) => (
          <Chip
            key={speedLimit ?? 'unknown'}
            role="radio"
            label={speedLimit?.toString() ?? t('report.unknownLimit')}
            isSelected={speedLimit === values.speedLimit}
            onPress={() => onChange({ speedLimit })}
          />
        ))}
      </ChipRow>
      <SwitchRow
        title={t('report.isFixed')}
        subtitle={t('report.isFixedHint')}
        value={values.isFixed ?? false}
        onChange={(isFixed) => onChange({ isFixed })}
      />
    </>
  );
}

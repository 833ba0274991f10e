import { datasetRoutes } from '@guide/core/contracts/dataset';
import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import { getDirectionName } from '@guide/core/road-events';
import { NativeSelect } from '@mantine/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import type { ReportFormValues } from './report-form-schema';

/** Well inside the 45° within which an event alerts. */
const MAX_BEARING_ERROR_DEGREES = 30;

/** A visitor has no side of the road, so this offers the two directions of the road at the pin. */
export function DirectionField() {
  const { t } = useTranslation('roadEvents');
  const { control, setValue } = useFormContext<ReportFormValues>();
  const [position, value] = useWatch({ control, name: ['position', 'heading'] });
  const { data: road } = useQuery({
    queryKey: ['road-bearing', position],
    queryFn: position
      ? () => api.request(datasetRoutes.getRoadBearing, { query: position })
      : skipToken,
  });

  const bearing = road?.bearingDegrees ?? null;
  const roadHeadings = bearing === null ? [] : [bearing, bearing + 180];
  const selectedIndex = roadHeadings.findIndex(
    (heading) =>
      value !== '' &&
      getHeadingDifferenceDegrees(heading, Number(value)) <= MAX_BEARING_ERROR_DEGREES,
  );
  const options = road
    ? roadHeadings.map((heading, index) => (index === selectedIndex ? value : String(heading)))
    : [value].filter(Boolean);

  // A heading across the road to which the pin has moved would alert nobody.
  const isAcrossRoad = road !== undefined && value !== '' && selectedIndex < 0;
  useEffect(() => {
    if (isAcrossRoad) setValue('heading', '');
  }, [isAcrossRoad, setValue]);

  return (
    <NativeSelect
      label={t('fields.direction')}
      description={road && bearing === null && t('report.noRoad')}
      value={value}
      data={['', ...options].map((option) => ({
        value: option,
        label: t(`directions.${getDirectionName(option ? Number(option) : undefined)}`),
      }))}
      onChange={(event) => setValue('heading', event.currentTarget.value, { shouldDirty: true })}
    />
  );
}

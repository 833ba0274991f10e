import { ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { Checkbox, SegmentedControl, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DateTimeField, formatLocalDateTime } from '../../../ui';
import { TypeOptions } from '../type-options';
import { useRoadMap } from '../use-road-map';

export function EventFilters() {
  const { t } = useTranslation(['roadEvents', 'common']);
  const { filter, setFilter, isLive, isFilterValid } = useRoadMap();
  return (
    <>
      <SegmentedControl
        aria-label={t('filter.time')}
        value={isLive ? 'live' : 'chosen'}
        data={[
          { value: 'live', label: t('filter.live') },
          { value: 'chosen', label: t('filter.chosenTime') },
        ]}
        onChange={(value) =>
          setFilter({
            ...filter,
            localDateTime: value === 'live' ? null : formatLocalDateTime(Date.now()),
          })
        }
      />
      {filter.localDateTime !== null && (
        <DateTimeField
          label={t('filter.dateTime')}
          value={filter.localDateTime}
          error={!isFilterValid && t('common:validation.dateTime')}
          onChange={(event) => setFilter({ ...filter, localDateTime: event.currentTarget.value })}
        />
      )}
      <Checkbox.Group
        label={<VisuallyHidden>{t('filter.types')}</VisuallyHidden>}
        labelProps={{ display: 'block' }}
        value={filter.types}
        onChange={(types) => setFilter({ ...filter, types })}
      >
        <TypeOptions types={ROAD_EVENT_TYPES} option={Checkbox.Card} layout="chips" />
      </Checkbox.Group>
    </>
  );
}

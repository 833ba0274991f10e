import { datasetRoutes } from '@guide/core/dataset';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { convertToLngLatBounds, useMap } from '../../../map';

const SEARCH_DEBOUNCE_MS = 200;

/** Moves the map to the chosen settlement. */
export function SettlementSearch() {
  const { t } = useTranslation(['roadEvents', 'common']);
  const map = useMap();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const { data, status } = useQuery({
    queryKey: ['public', 'settlements', searchText],
    queryFn: () => api.request(datasetRoutes.searchSettlements, { query: { searchText } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const options = data?.settlements.map(({ name, lat, lon, bounds }) => ({
    value: `${name},${lat},${lon}`,
    label: name,
    bounds,
  }));
  const emptyMessages = {
    pending: t('common:loading'),
    error: t('common:errors.network'),
    success: t('filter.noSettlement'),
  };

  function showSettlement(value: string): void {
    const bounds = options?.find((option) => option.value === value)?.bounds;
    if (bounds) map?.fitBounds(convertToLngLatBounds(bounds));
  }

  return (
    <Select
      aria-label={t('filter.settlement')}
      placeholder={t('filter.settlement')}
      leftSection={<Search size={18} />}
      searchable
      maxLength={100}
      disabled={!map}
      data={options}
      // The server has filtered already, and it ignores accents.
      filter={(input) => input.options}
      allowDeselect={false}
      withCheckIcon={false}
      nothingFoundMessage={emptyMessages[status]}
      onSearchChange={setTypedText}
      onOptionSubmit={showSettlement}
    />
  );
}

import { datasetRoutes } from '@guide/core/contracts/dataset';
import { Autocomplete } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../api';
import { convertToLngLatBounds, useMap } from './viewport';

const SEARCH_DEBOUNCE_MS = 200;

/** Moves the map to the chosen settlement. */
export function SettlementSearch() {
  const { t } = useTranslation();
  const map = useMap();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const { data, isError } = useQuery({
    queryKey: ['public', 'settlements', searchText],
    queryFn: () => api.request(datasetRoutes.searchSettlements, { query: { searchText } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const error = isError
    ? t('errors.network')
    : data?.settlements.length === 0 && t('map.noSettlement');

  function showSettlement(name: string): void {
    const bounds = data?.settlements.find((settlement) => settlement.name === name)?.bounds;
    if (bounds) map?.fitBounds(convertToLngLatBounds(bounds));
  }

  return (
    <Autocomplete
      aria-label={t('map.searchSettlement')}
      placeholder={t('map.searchSettlement')}
      size="md"
      radius="xl"
      leftSection={<Search size={18} />}
      maxLength={100}
      disabled={!map}
      data={[...new Set(data?.settlements.map(({ name }) => name))]}
      // The server has filtered already, and it ignores accents.
      filter={(input) => input.options}
      selectFirstOptionOnChange
      error={searchText !== '' && error}
      value={typedText}
      onChange={setTypedText}
      onOptionSubmit={showSettlement}
    />
  );
}

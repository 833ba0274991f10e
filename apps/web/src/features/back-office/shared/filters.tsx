import { Button, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search, X } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilteredList } from './use-paged-list';

const SEARCH_DEBOUNCE_MS = 250;

export function listOptions(labelsByValue: Record<string, string>) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

interface SearchInputProps {
  label: string;
  value: string | undefined;
  onChange: (changes: { search: string }) => void;
  /** Shows the label as a placeholder. */
  isCompact?: boolean;
}

export function SearchInput({ label, value = '', onChange, isCompact }: SearchInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);
  useEffect(() => {
    // `value` is debounced, so it is stale while the input has focus.
    if (inputRef.current && inputRef.current !== document.activeElement)
      inputRef.current.value = value;
  }, [value]);
  return (
    <TextInput
      ref={inputRef}
      type="search"
      {...(isCompact ? { 'aria-label': label, placeholder: label } : { label })}
      radius="xl"
      maxLength={100}
      flex="100 1 13rem"
      leftSection={<Search size={18} />}
      onChange={(event) => reportChange({ search: event.currentTarget.value })}
    />
  );
}

interface FilterProps<TFilter, TName extends keyof TFilter> {
  list: FilteredList<TFilter>;
  name: TName;
  label: string;
}

interface FilterSelectProps<TFilter, TName extends keyof TFilter> extends FilterProps<
  TFilter,
  TName
> {
  labelsByValue: Record<TFilter[TName] & string, string>;
  /** The label of `undefined`. The default is "All". */
  defaultLabel?: string;
}

export function FilterSelect<TFilter, TName extends keyof TFilter>({
  list,
  name,
  label,
  labelsByValue,
  defaultLabel,
}: FilterSelectProps<TFilter, TName>) {
  const { t } = useTranslation('backOffice');
  return (
    <NativeSelect
      label={label}
      flex={{ base: '1 1 8rem', sm: '0 1 auto' }}
      data={listOptions({ '': defaultLabel ?? t('table.all'), ...labelsByValue })}
      value={String(list.filter[name] ?? '')}
      onChange={(event) =>
        list.updateFilter({ [name]: event.currentTarget.value } as Partial<TFilter>)
      }
    />
  );
}

/** Shows a filter that is set in the query string and has no input. */
export function ClearFilterButton<TFilter>({
  list,
  name,
  label,
}: FilterProps<TFilter, keyof TFilter>) {
  if (!list.filter[name]) return null;
  return (
    <Button
      variant="light"
      leftSection={<X size={18} />}
      style={{ alignSelf: 'flex-end' }}
      onClick={() => list.updateFilter({ [name]: undefined } as Partial<TFilter>)}
    >
      {label}
    </Button>
  );
}

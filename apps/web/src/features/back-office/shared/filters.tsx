import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const SEARCH_DELAY_MS = 250;
const PAGE_SIZE = 50;

export function listOptions(labelsByValue: Record<string, string>) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function SearchInput({
  label,
  onChange,
}: {
  label: string;
  onChange: (text: string) => void;
}) {
  const reportChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);
  return (
    <TextInput
      type="search"
      label={label}
      maxLength={100}
      flex="1 1 16rem"
      leftSection={<Search size={18} />}
      onChange={(event) => reportChange(event.currentTarget.value)}
    />
  );
}

interface FilterSelectProps<TValue extends string> {
  label: string;
  labelsByValue: Record<TValue, string>;
  /** The label of `undefined`. The default is "All". */
  defaultLabel?: string;
  value: TValue | undefined;
  onChange: (value: TValue | undefined) => void;
}

export function FilterSelect<TValue extends string>({
  label,
  labelsByValue,
  defaultLabel,
  value,
  onChange,
}: FilterSelectProps<TValue>) {
  const { t } = useTranslation('backOffice');
  return (
    <NativeSelect
      label={label}
      data={listOptions({ '': defaultLabel ?? t('table.all'), ...labelsByValue })}
      value={value ?? ''}
      onChange={(event) => onChange((event.currentTarget.value as TValue) || undefined)}
    />
  );
}

/** For routes that return 50 rows from an offset. */
export function OffsetPager({
  offset,
  hasMore,
  onChange,
}: {
  offset: number;
  hasMore: boolean;
  onChange: (offset: number) => void;
}) {
  return (
    <Pager
      onPrevious={offset > 0 ? () => onChange(offset - PAGE_SIZE) : undefined}
      onNext={hasMore ? () => onChange(offset + PAGE_SIZE) : undefined}
    />
  );
}

export function Pager({ onPrevious, onNext }: { onPrevious?: () => void; onNext?: () => void }) {
  const { t } = useTranslation('backOffice');
  if (!onPrevious && !onNext) return null;
  return (
    <Group justify="flex-end" gap="xs">
      <Button variant="default" disabled={!onPrevious} onClick={onPrevious}>
        {t('table.previous')}
      </Button>
      <Button variant="default" disabled={!onNext} onClick={onNext}>
        {t('table.next')}
      </Button>
    </Group>
  );
}

import { PAGE_SIZE, type Page } from '@guide/core/contracts/paging';
import { ActionIcon, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';

interface PagerProps {
  offset: number | undefined;
  /** The rows of the current page. */
  rowCount: number;
  page: Page;
  onChange: (changes: { offset: number }) => void;
}

export function Pager({ offset = 0, rowCount, page, onChange }: PagerProps) {
  const { t } = useTranslation('backOffice');
  const { formatNumber } = useFormatter();
  const { hasMore, totalCount } = page;
  if (offset === 0 && !hasMore) return null;

  const range = `${formatNumber(offset + 1)}–${formatNumber(offset + rowCount)}`;
  return (
    <Group justify="flex-end" gap="xs" wrap="nowrap">
      {rowCount > 0 && (
        <Text size="sm" c="dimmed" role="status">
          {totalCount ? t('table.range', { range, totalCount: formatNumber(totalCount) }) : range}
        </Text>
      )}
      <ActionIcon
        variant="default"
        size={44}
        aria-label={t('table.previous')}
        disabled={offset === 0}
        onClick={() => onChange({ offset: Math.max(0, offset - PAGE_SIZE) })}
      >
        <ChevronLeft size={20} />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size={44}
        aria-label={t('table.next')}
        disabled={!hasMore}
        onClick={() => onChange({ offset: offset + PAGE_SIZE })}
      >
        <ChevronRight size={20} />
      </ActionIcon>
    </Group>
  );
}

import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { ActionIcon, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';

interface PagerProps {
  offset: number | undefined;
  /** The rows of the current page. */
  rowCount: number;
  /** A list that is too long to count gives `hasMore` instead. */
  totalCount?: number;
  hasMore?: boolean;
  onChange: (changes: { offset: number }) => void;
}

export function Pager({ offset = 0, rowCount, totalCount, hasMore, onChange }: PagerProps) {
  const { t } = useTranslation('backOffice');
  const { formatNumber } = useFormatter();
  const hasNextPage = hasMore ?? offset + rowCount < (totalCount ?? 0);
  if (offset === 0 && !hasNextPage) return null;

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
        disabled={!hasNextPage}
        onClick={() => onChange({ offset: offset + PAGE_SIZE })}
      >
        <ChevronRight size={20} />
      </ActionIcon>
    </Group>
  );
}

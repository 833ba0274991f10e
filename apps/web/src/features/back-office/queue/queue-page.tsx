import { moderationRoutes, type QueueItem } from '@guide/core/contracts/moderation-queue';
import { SUBMISSION_TYPES, type SubmissionType } from '@guide/core/submissions';
import { Button, Group, Kbd, NavLink, Stack, Text } from '@mantine/core';
import { CircleCheckBig } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon, QueryState } from '../../../ui';
import classes from '../back-office.module.css';
import { UnusualActivity } from '../contributors/unusual-activity';
import { EmptyState, NoMatchState, Pager, SearchInput, SectionPage, usePagedList } from '../shared';
import { ItemPanel } from './item-panel';
import { getItemPin } from './item-pin';
import { QUEUE_QUERY_OPTIONS } from './queue-query-options';
import { SHORTCUT_KEYS } from './shortcut-keys';
import { useItemSelection } from './use-item-selection';

interface ItemListProps {
  items: QueueItem[];
  selectedId: string;
  onSelect: (index: number) => void;
}

function ItemList({ items, selectedId, onSelect }: ItemListProps) {
  const { t } = useTranslation('backOffice');
  const selectedRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    selectedRef.current?.scrollIntoView({ block: 'nearest' });
  }, [selectedId]);

  return (
    <div className={classes.queueList}>
      {items.map((item, index) => {
        const pin = getItemPin(item);
        const isSelected = item.id === selectedId;
        return (
          <NavLink
            key={item.id}
            ref={isSelected ? selectedRef : undefined}
            component="button"
            noWrap
            active={isSelected}
            aria-current={isSelected}
            label={item.title || t('unnamed')}
            description={t(`queue.types.${item.content.type}`)}
            // Mantine dims it in the selected item, to a contrast below 4.5.
            styles={{ description: { opacity: 1 } }}
            leftSection={pin && <CategoryIcon kind={pin.kind} />}
            onClick={() => onSelect(index)}
          />
        );
      })}
    </div>
  );
}

interface TypeFilterProps {
  counts: Partial<Record<SubmissionType, number>>;
  value: SubmissionType | undefined;
  onChange: (type: SubmissionType | undefined) => void;
}

function TypeFilter({ counts, value, onChange }: TypeFilterProps) {
  const { t } = useTranslation('backOffice');
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const types = SUBMISSION_TYPES.filter((type) => type === value || counts[type]);
  return (
    <div role="group" aria-label={t('fields.type')} className={classes.typeFilter}>
      {[undefined, ...types].map((type) => (
        <Button
          key={type ?? 'all'}
          size="sm"
          px="sm"
          variant={type === value ? 'filled' : 'default'}
          aria-pressed={type === value}
          rightSection={<b>{type ? (counts[type] ?? 0) : totalCount}</b>}
          onClick={() => onChange(type)}
        >
          {type ? t(`queue.types.${type}`) : t('table.all')}
        </Button>
      ))}
    </div>
  );
}

function ShortcutLegend() {
  const { t } = useTranslation('backOffice');
  return (['next', 'previous', 'approve', 'reject', 'edit'] as const).map((action) => (
    <Text key={action} size="sm" c="dimmed" visibleFrom="md" ml="xs">
      <Kbd>{SHORTCUT_KEYS[action]}</Kbd> {t(`queue.shortcuts.${action}`)}
    </Text>
  ));
}

export function QueuePage() {
  const { t } = useTranslation('backOffice');
  const { filter, isFiltered, updateFilter, query } = usePagedList(
    moderationRoutes.listQueue,
    QUEUE_QUERY_OPTIONS,
  );
  const [selectedItem, selectIndex] = useItemSelection(query.data?.items ?? []);
  const filteredEmptyState =
    filter.search || filter.offset ? (
      <NoMatchState />
    ) : (
      <EmptyState icon={CircleCheckBig} message={t('queue.emptyType')} />
    );

  function changeFilter(changes: typeof filter): void {
    selectIndex(0);
    updateFilter(changes);
  }

  return (
    <SectionPage title={t('queue.title')} actions={selectedItem && <ShortcutLegend />}>
      <UnusualActivity />
      <QueryState query={query}>
        {({ items, counts, ...page }) =>
          !selectedItem && !isFiltered ? (
            <EmptyState icon={CircleCheckBig} message={t('queue.empty')} />
          ) : (
            <>
              <TypeFilter
                counts={counts}
                value={filter.type}
                onChange={(type) => changeFilter({ type })}
              />
              <div className={classes.queue}>
                <Stack gap="xs">
                  <Group>
                    <SearchInput
                      isCompact
                      label={t('queue.search')}
                      value={filter.search}
                      onChange={changeFilter}
                    />
                  </Group>
                  {selectedItem && (
                    <ItemList items={items} selectedId={selectedItem.id} onSelect={selectIndex} />
                  )}
                  <Pager
                    offset={filter.offset}
                    rowCount={items.length}
                    page={page}
                    onChange={changeFilter}
                  />
                </Stack>
                {selectedItem ? <ItemPanel item={selectedItem} /> : filteredEmptyState}
              </div>
            </>
          )
        }
      </QueryState>
    </SectionPage>
  );
}

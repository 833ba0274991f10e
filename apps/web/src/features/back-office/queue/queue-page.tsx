import { SUBMISSION_TYPES, type QueueItem, type SubmissionType } from '@guide/core/moderation';
import { Button, Group, Kbd, NavLink, Text } from '@mantine/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LegendKey, QueryState } from '../../../ui';
import classes from '../back-office.module.css';
import { SectionPage, useShortcut } from '../shared';
import { ItemPanel } from './item-panel';
import { getItemPin } from './item-pin';
import { SHORTCUT_KEYS } from './shortcut-keys';
import { countItems, useQueue } from './use-queue';

function ItemBrowser({ items }: { items: QueueItem[] }) {
  const { t } = useTranslation('backOffice');
  // After a decision the same index selects the next item.
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, items.length - 1));
  const selectedItem = items[selectedIndex];
  const selectedRef = useRef<HTMLButtonElement>(null);
  useShortcut(SHORTCUT_KEYS.next, () => setRequestedIndex(selectedIndex + 1));
  useShortcut(SHORTCUT_KEYS.previous, () => setRequestedIndex(selectedIndex - 1));
  useEffect(() => {
    selectedRef.current?.scrollIntoView({ block: 'nearest' });
  }, [selectedIndex]);

  if (!selectedItem)
    return (
      <Text c="dimmed" py="lg">
        {t('queue.empty')}
      </Text>
    );
  return (
    <div className={classes.queue}>
      <div className={classes.queueList}>
        {items.map((item, index) => {
          const pin = getItemPin(item);
          const isSelected = item === selectedItem;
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
              leftSection={pin && <LegendKey kind={pin.kind} />}
              onClick={() => setRequestedIndex(index)}
            />
          );
        })}
      </div>
      <ItemPanel item={selectedItem} />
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
  const [selectedType, setSelectedType] = useState<SubmissionType>();
  return (
    <SectionPage title={t('queue.title')} actions={<ShortcutLegend />}>
      <QueryState query={useQueue(selectedType)}>
        {({ items, counts }) => (
          <>
            <Group gap="xs" role="group" aria-label={t('fields.type')}>
              {[undefined, ...SUBMISSION_TYPES].map((type) => (
                <Button
                  key={type ?? 'all'}
                  size="xs"
                  variant={type === selectedType ? 'filled' : 'default'}
                  aria-pressed={type === selectedType}
                  rightSection={<b>{type ? (counts[type] ?? 0) : countItems(counts)}</b>}
                  onClick={() => setSelectedType(type)}
                >
                  {type ? t(`queue.types.${type}`) : t('table.all')}
                </Button>
              ))}
            </Group>
            <ItemBrowser key={selectedType} items={items} />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}

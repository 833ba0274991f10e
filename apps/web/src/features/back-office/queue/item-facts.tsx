import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { extractListing } from '@guide/core/places';
import { Anchor, Group, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { useCardPrograms, ZoomablePhoto } from '../shared';
import { listItemFacts, listListingFacts, type FactName, type Facts } from './list-facts';

/** The heading and the map show these. */
const REDUNDANT_FACTS: FactName[] = ['name', 'position'];
const WEB_URL_PATTERN = /^https?:\/\//i;

function FactValue({ name, facts }: { name: FactName; facts: Facts }) {
  const { t } = useTranslation('backOffice');
  const value = facts[name];
  if (!value) return '–';
  if (name === 'website' && WEB_URL_PATTERN.test(value)) {
    return (
      <Anchor href={value} target="_blank" rel="noreferrer" inherit underline="always">
        {value}
      </Anchor>
    );
  }
  if (name !== 'photos') return value;
  return (
    <Group gap="xs">
      {value.split(' ').map((id, index) => (
        <ZoomablePhoto key={id} id={id} label={t('photoNumber', { number: index + 1 })} />
      ))}
    </Group>
  );
}

/** A revision shows its changed fields, before and after. Any other item shows its filled ones. */
export function ItemFacts({ item }: { item: QueueItem }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const context = {
    t,
    formatter: useFormatter(),
    programs: useCardPrograms().data?.programs ?? [],
  };
  const facts = listItemFacts(item, context);
  const previousFacts =
    item.content.type === 'revision' &&
    item.place &&
    listListingFacts(extractListing(item.place), context);
  const names = (Object.keys(facts) as FactName[]).filter((name) =>
    previousFacts
      ? facts[name] !== previousFacts[name]
      : facts[name] && !REDUNDANT_FACTS.includes(name),
  );

  if (names.length === 0) return <Text c="dimmed">{t('queue.noChanges')}</Text>;
  return (
    <Table layout="fixed" style={{ whiteSpace: 'pre-wrap' }}>
      {previousFacts && (
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="32%">{t('queue.field')}</Table.Th>
            <Table.Th>{t('queue.before')}</Table.Th>
            <Table.Th>{t('queue.after')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
      )}
      <Table.Tbody>
        {names.map((name) => (
          <Table.Tr key={name}>
            <Table.Th scope="row" w="32%" fw={400} c="dimmed">
              {t(`fields.${name}`)}
            </Table.Th>
            {previousFacts && (
              <Table.Td bg="var(--mantine-color-danger-light)">
                <FactValue name={name} facts={previousFacts} />
              </Table.Td>
            )}
            <Table.Td bg={previousFacts ? 'var(--mantine-color-primary-light)' : undefined}>
              <FactValue name={name} facts={facts} />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

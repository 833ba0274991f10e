import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { Anchor, Group, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { useCardPrograms, ZoomablePhoto } from '../shared';
import {
  listItemAttributes,
  listPreviousAttributes,
  type AttributeName,
  type Attributes,
} from './list-attributes';

/** The attributes that the heading and the map already display. */
const REDUNDANT_ATTRIBUTES: AttributeName[] = ['name', 'position'];
const WEB_URL_PATTERN = /^https?:\/\//i;

function AttributeValue({ name, attributes }: { name: AttributeName; attributes: Attributes }) {
  const { t } = useTranslation('backOffice');
  const value = attributes[name];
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

/** An edit shows its changed fields, before and after. Any other item shows its non-empty ones. */
export function ItemAttributes({ item }: { item: QueueItem }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const context = {
    t,
    formatter: useFormatter(),
    programs: useCardPrograms().data?.programs ?? [],
  };
  const attributes = listItemAttributes(item, context);
  const previousAttributes = listPreviousAttributes(item, context);
  const names = (Object.keys(attributes) as AttributeName[]).filter((name) =>
    previousAttributes
      ? attributes[name] !== previousAttributes[name]
      : attributes[name] && !REDUNDANT_ATTRIBUTES.includes(name),
  );

  if (names.length === 0) return <Text c="dimmed">{t('queue.noChanges')}</Text>;
  return (
    <Table layout="fixed" style={{ whiteSpace: 'pre-wrap' }}>
      {previousAttributes && (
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
            <Table.Th scope="row" w="38%" fw={400} c="dimmed">
              {t(`fields.${name}`)}
            </Table.Th>
            {previousAttributes && (
              <Table.Td bg="var(--mantine-color-danger-light)">
                <AttributeValue name={name} attributes={previousAttributes} />
              </Table.Td>
            )}
            <Table.Td bg={previousAttributes ? 'var(--mantine-color-primary-light)' : undefined}>
              <AttributeValue name={name} attributes={attributes} />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

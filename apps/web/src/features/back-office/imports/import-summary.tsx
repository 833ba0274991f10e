import type { ChangeCounts, ImportResult } from '@guide/core/contracts/imports';
import { getEventNameKey } from '@guide/core/road-events';
import { Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { SectionHeading } from '../../../ui';
import { DataTable } from '../shared';

type PreviewRecord = ImportResult['records'][number];

export function ImportSummary({
  isCompleted = false,
  changes,
}: {
  isCompleted?: boolean;
  changes: ChangeCounts;
}) {
  const { t } = useTranslation('backOffice');
  const { formatNumber } = useFormatter();
  return (
    <Stack
      gap="xs"
      p="md"
      maw="48rem"
      bdrs="md"
      bg={`var(--mantine-color-${isCompleted ? 'primary' : 'neutral'}-light)`}
    >
      <SectionHeading>{t(isCompleted ? 'imports.completed' : 'imports.preview')}</SectionHeading>
      <Group component="dl" gap="0.5rem 2rem" m={0}>
        {(Object.keys(changes) as (keyof ChangeCounts)[]).map((name) => (
          <div key={name}>
            <Text component="dt" size="sm" c="dimmed">
              {t(`imports.counts.${name}`)}
            </Text>
            <Text component="dd" fz="h1" fw={700} m={0}>
              {formatNumber(changes[name])}
            </Text>
          </div>
        ))}
      </Group>
    </Stack>
  );
}

export function RecordPreview({ records }: { records: PreviewRecord[] }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const { formatPrice, formatRoadName } = useFormatter();
  const formatTariff = (forints?: number) =>
    forints === undefined ? undefined : t('perHour', { price: formatPrice(forints) });

  function describeRecord(record: PreviewRecord) {
    if (!('lat' in record))
      return {
        name: record.code ?? record.city,
        address: record.city,
        detail: formatTariff(record.tariffPerHour),
      };
    const position = `${record.lat}, ${record.lon}`;
    if ('category' in record) {
      const detail =
        formatTariff(record.carPark?.tariffPerHour) ?? t(`places.categories.${record.category}`);
      return { name: record.name, address: record.address, position, detail };
    }
    return {
      name: t(`roadEvents:${getEventNameKey(record)}`),
      address: record.street && formatRoadName(record.street),
      position,
      detail: record.speedLimit && `${record.speedLimit} km/h`,
    };
  }

  return (
    <>
      <SectionHeading>{t('imports.firstRecords')}</SectionHeading>
      <DataTable
        rows={records.map(describeRecord)}
        columns={[
          { header: t('fields.name'), renderCell: ({ name }) => name || t('unnamed') },
          {
            header: t('fields.position'),
            renderCell: ({ address }) => address,
            renderDetail: ({ position }) => position,
          },
          { header: t('imports.detail'), isNumeric: true, renderCell: ({ detail }) => detail },
        ]}
      />
    </>
  );
}

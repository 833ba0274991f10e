import { dayTypeSchema } from '@guide/core/calendar';
import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import type { ParkingRule } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { PagedTable, SearchInput, SectionPage, usePagedList } from '../shared';
import { formatDayHours } from './format-day-hours';

export function RulesPage() {
  const { t } = useTranslation('backOffice');
  const { formatPrice, formatDuration, formatDate } = useFormatter();
  const list = usePagedList(routes.listRules);
  const formatMinutes = (minutes: number) => formatDuration(minutes * MINUTE_MS);

  return (
    <SectionPage title={t('parkingRules.title')} description={t('parkingRules.description')}>
      <Group>
        <SearchInput
          label={t('zones.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('parkingRules.empty')}
        getRows={({ rules }) => rules}
        columns={[
          {
            header: t('zones.code'),
            renderCell: ({ code }) => <b>{code ?? t('parkingRules.everyZone')}</b>,
            renderDetail: ({ city }) => city,
          },
          ...dayTypeSchema.options.map((dayType) => ({
            header: t(`zones.dayTypes.${dayType}`),
            renderCell: (rule: ParkingRule) => formatDayHours(rule, dayType, t),
          })),
          {
            header: t('parkingRules.billing'),
            renderCell: ({ billingIncrementMinutes }) =>
              billingIncrementMinutes && formatMinutes(billingIncrementMinutes),
            renderDetail: ({ minimumMinutes }) =>
              minimumMinutes !== undefined &&
              t('parkingRules.minimum', { duration: formatMinutes(minimumMinutes) }),
          },
          {
            header: t('zones.dataDate'),
            renderCell: ({ dataDate }) => dataDate && formatDate(Date.parse(dataDate)),
            renderDetail: ({ startDate }) =>
              startDate && t('parkingRules.startDate', { date: formatDate(Date.parse(startDate)) }),
          },
          {
            header: t('zones.tariff'),
            isNumeric: true,
            renderCell: ({ tariffPerHour }) =>
              tariffPerHour !== undefined && t('perHour', { price: formatPrice(tariffPerHour) }),
            renderDetail: ({ maxMinutes }) =>
              maxMinutes === null
                ? t('parkingRules.noLimit')
                : maxMinutes && t('zones.maximum', { duration: formatMinutes(maxMinutes) }),
          },
        ]}
      />
    </SectionPage>
  );
}

import { dayTypeSchema, type DayType } from '@guide/core/calendar';
import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { findDayPeriods, formatPaidPeriod, type ParkingRule } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { PagedTable, SearchInput, SectionPage, usePagedList } from '../shared';

export function RulesPage() {
  const { t } = useTranslation('backOffice');
  const { formatPrice, formatDuration, formatDate } = useFormatter();
  const list = usePagedList(routes.listRules);
  const formatMinutes = (minutes: number) => formatDuration(minutes * MINUTE_MS);

  function formatHours(rule: ParkingRule, dayType: DayType): string | undefined {
    const periods = findDayPeriods(rule, dayType);
    return periods && (periods.map(formatPaidPeriod).join(', ') || t('parkingRules.free'));
  }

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
            renderCell: (rule: ParkingRule) => formatHours(rule, dayType),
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

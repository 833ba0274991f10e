import { parkingModerationRoutes as routes } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import {
  DataTable,
  DeleteButton,
  DialogButton,
  OffsetPager,
  SearchInput,
  SectionPage,
  useRouteQuery,
} from '../shared';
import { ZoneDialog } from './zone-dialog';

export function ZonesPage() {
  const { t } = useTranslation('backOffice');
  const { formatPrice, formatDuration, formatDate } = useFormatter();
  const [{ search, offset }, setFilter] = useState({ search: '', offset: 0 });
  return (
    <SectionPage
      title={t('zones.title')}
      actions={
        <DialogButton label={t('zones.create')} variant="filled">
          {(onClose) => <ZoneDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <Group>
        <SearchInput
          label={t('zones.search')}
          onChange={(text) => setFilter({ search: text, offset: 0 })}
        />
      </Group>
      <QueryState query={useRouteQuery(routes.listZones, { query: { search, offset } })}>
        {({ zones, totalCount }) => (
          <>
            <DataTable
              rows={zones}
              columns={[
                {
                  header: t('zones.code'),
                  renderCell: ({ code }) => <b>{code}</b>,
                  renderDetail: ({ city }) => city,
                },
                { header: t('zones.smsNumber'), renderCell: ({ smsNumber }) => smsNumber },
                {
                  header: t('zones.dataDate'),
                  renderCell: ({ dataDate }) => dataDate && formatDate(Date.parse(dataDate)),
                },
                {
                  header: t('zones.tariff'),
                  isNumeric: true,
                  renderCell: ({ tariffPerHour }) =>
                    t('perHour', { price: formatPrice(tariffPerHour) }),
                  renderDetail: ({ maxMinutes }) =>
                    maxMinutes &&
                    t('zones.maximum', { duration: formatDuration(maxMinutes * MINUTE_MS) }),
                },
              ]}
              renderActions={(zone) => (
                <>
                  <DialogButton label={t('actions.edit')}>
                    {(onClose) => <ZoneDialog zone={zone} onClose={onClose} />}
                  </DialogButton>
                  <DeleteButton
                    name={`${zone.code}, ${zone.city}`}
                    message={t('zones.deleteMessage')}
                    sendRequest={() => api.request(routes.removeZone, { params: { id: zone.id } })}
                  />
                </>
              )}
            />
            <OffsetPager
              offset={offset}
              hasMore={offset + zones.length < totalCount}
              onChange={(newOffset) => setFilter({ search, offset: newOffset })}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}

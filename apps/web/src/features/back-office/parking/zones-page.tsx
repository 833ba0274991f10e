import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { NATIONAL_SMS_NUMBER_TEMPLATE } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import {
  DeleteButton,
  DialogButton,
  PagedTable,
  SearchInput,
  SectionPage,
  usePagedList,
} from '../shared';
import { useZoneTerms } from './use-zone-terms';
import { ZoneDialog } from './zone-dialog';

export function ZonesPage() {
  const { t } = useTranslation('backOffice');
  const { formatPrice, formatDuration, formatDate } = useFormatter();
  const list = usePagedList(routes.listZones);
  return (
    <SectionPage
      title={t('zones.title')}
      description={t('zones.description')}
      actions={
        <DialogButton label={t('zones.create')} variant="filled">
          {(onClose) => <ZoneDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <Group>
        <SearchInput
          label={t('zones.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
      </Group>
      <QueryState query={useZoneTerms()}>
        {(getTerms) => (
          <PagedTable
            list={list}
            emptyMessage={t('zones.empty')}
            getRows={({ zones }) => zones.map((zone) => ({ ...getTerms(zone), id: zone.id, zone }))}
            columns={[
              {
                header: t('zones.code'),
                renderCell: ({ code }) => <b>{code}</b>,
                renderDetail: ({ city }) => city,
              },
              {
                header: t('zones.smsNumber'),
                renderCell: ({ smsNumber }) =>
                  smsNumber === NATIONAL_SMS_NUMBER_TEMPLATE
                    ? t('zones.nationalNumber')
                    : smsNumber,
              },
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
            renderActions={({ zone, ...terms }) => (
              <>
                <DialogButton label={t('actions.edit')}>
                  {(onClose) => <ZoneDialog zone={zone} terms={terms} onClose={onClose} />}
                </DialogButton>
                <DeleteButton
                  name={`${zone.code}, ${zone.city}`}
                  message={t('zones.deleteMessage')}
                  sendRequest={() => api.request(routes.removeZone, { params: { id: zone.id } })}
                />
              </>
            )}
          />
        )}
      </QueryState>
    </SectionPage>
  );
}

import {
  placeModerationRoutes as routes,
  type ManagedPlace,
  type Place,
  type PlaceCategory,
} from '@guide/core/places';
import { Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { LegendKey, QueryState } from '../../../ui';
import { ReasonButton } from '../form';
import {
  ActionButton,
  DataTable,
  DialogButton,
  FilterSelect,
  SearchInput,
  SectionPage,
  useRouteQuery,
} from '../shared';
import { PlaceDialog } from './place-dialog';

const EMPTY_PERIOD = { startAt: '', endAt: '' };

const TEMPLATES = [
  {
    name: 'notice',
    place: { category: 'cycling', event: { kind: 'org_notice', ...EMPTY_PERIOD } },
  },
  {
    name: 'cyclingEvent',
    place: { category: 'cycling', event: { kind: 'cycling', ...EMPTY_PERIOD } },
  },
  {
    name: 'event',
    place: { category: 'attraction', event: { kind: 'attraction', ...EMPTY_PERIOD } },
  },
  { name: 'place', place: { category: 'shop' } },
] as const;

function PlaceActions({ place, status }: ManagedPlace) {
  const { t } = useTranslation('backOffice');
  const params = { id: place.id };
  const name = place.name || t('unnamed');
  if (status === 'removed') {
    return (
      <ActionButton
        label={t('actions.restore')}
        sendRequest={() => api.request(routes.restorePlace, { params })}
      />
    );
  }
  return (
    <>
      <DialogButton label={t('actions.edit')}>
        {(onClose) => <PlaceDialog title={name} place={place} onClose={onClose} />}
      </DialogButton>
      <ReasonButton
        label={t('actions.remove')}
        subject={name}
        sendRequest={(body) => api.request(routes.removePlace, { params, body })}
      />
    </>
  );
}

function PlaceDetail({ event, carPark, hasOwner }: Place) {
  const { t } = useTranslation('backOffice');
  const { formatDateTime, formatPrice } = useFormatter();
  if (event)
    return `${formatDateTime(Date.parse(event.startAt))} – ${formatDateTime(Date.parse(event.endAt))}`;
  if (carPark?.tariffPerHour !== undefined)
    return t('perHour', { price: formatPrice(carPark.tariffPerHour) });
  return hasOwner && t('places.hasOwner');
}

export function PlacesPage() {
  const { t } = useTranslation('backOffice');
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<PlaceCategory>();
  const [status, setStatus] = useState<'removed'>();
  const query = useRouteQuery(routes.searchPlaces, { query: { search, category, status } });

  return (
    <SectionPage
      title={t('places.title')}
      actions={TEMPLATES.map(({ name, place }) => (
        <DialogButton
          key={name}
          label={t(`places.create.${name}`)}
          variant={name === 'place' ? 'filled' : 'default'}
        >
          {(onClose) => (
            <PlaceDialog title={t(`places.create.${name}`)} place={place} onClose={onClose} />
          )}
        </DialogButton>
      ))}
    >
      <Group>
        <SearchInput label={t('places.search')} onChange={setSearch} />
        <FilterSelect
          label={t('fields.category')}
          labelsByValue={t('places.categories', { returnObjects: true })}
          value={category}
          onChange={setCategory}
        />
        <FilterSelect
          label={t('fields.status')}
          defaultLabel={t('places.live')}
          labelsByValue={{ removed: t('places.removed') }}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <QueryState query={query}>
        {({ places, hasMore }) => (
          <>
            <DataTable
              rows={places.map((row) => ({ ...row, id: row.place.id }))}
              renderIcon={({ place }) => <LegendKey kind={`place:${place.category}`} />}
              columns={[
                {
                  header: t('fields.name'),
                  renderCell: ({ place }) => place.name || t('unnamed'),
                  renderDetail: ({ place }) => place.address,
                },
                {
                  header: t('fields.category'),
                  renderCell: ({ place }) =>
                    place.event
                      ? t(`places.eventKinds.${place.event.kind}`)
                      : t(`places.categories.${place.category}`),
                  renderDetail: ({ place, removalReason }) =>
                    removalReason ?? <PlaceDetail {...place} />,
                },
              ]}
              renderActions={(row) => <PlaceActions {...row} />}
            />
            {hasMore && <Text c="dimmed">{t('table.truncated')}</Text>}
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}

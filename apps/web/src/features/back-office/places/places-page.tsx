import {
  placeModerationRoutes as routes,
  type ModeratedPlace,
} from '@guide/core/contracts/place-moderation';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { formatPeriod } from '../../../i18n/format-period';
import { useFormatter } from '../../../i18n/use-language';
import { CategoryIcon } from '../../../ui';
import { ReasonButton } from '../form';
import {
  ActionButton,
  ClearFilterButton,
  DialogButton,
  FilterSelect,
  MemberLink,
  PagedTable,
  SearchInput,
  SectionPage,
  usePagedList,
} from '../shared';
import { EditPlaceButton, RemovePlaceButton } from './place-buttons';
import { NewPlaceDialog } from './place-dialog';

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

function PlaceActions({ place, status, owner, isClaimed }: ModeratedPlace) {
  const { t } = useTranslation('backOffice');
  const params = { id: place.id };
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
      {owner && isClaimed && (
        <ReasonButton
          label={t('places.revokeClaim')}
          subject={place.name}
          hint={t('places.revokeClaimHint', { email: owner.email })}
          sendRequest={({ reason }) =>
            api.request(routes.revokeClaim, { params, body: { ownerId: owner.id, reason } })
          }
        />
      )}
      <EditPlaceButton place={place} />
      <RemovePlaceButton place={place} />
    </>
  );
}

function PlaceDetail({ place: { event, carPark }, owner }: ModeratedPlace) {
  const { t } = useTranslation('backOffice');
  const formatter = useFormatter();
  if (event) return formatPeriod(formatter, event.startAt, event.endAt);
  if (carPark?.tariffPerHour !== undefined)
    return t('perHour', { price: formatter.formatPrice(carPark.tariffPerHour) });
  return owner && <MemberLink member={owner} />;
}

export function PlacesPage() {
  const { t } = useTranslation('backOffice');
  const list = usePagedList(routes.searchPlaces);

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
            <NewPlaceDialog title={t(`places.create.${name}`)} template={place} onClose={onClose} />
          )}
        </DialogButton>
      ))}
    >
      <Group>
        <SearchInput
          label={t('places.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
        <FilterSelect
          list={list}
          name="category"
          label={t('fields.category')}
          labelsByValue={{
            ...t('places.categories', { returnObjects: true }),
            event: t('places.events'),
          }}
        />
        <FilterSelect
          list={list}
          name="status"
          label={t('fields.status')}
          defaultLabel={t('places.live')}
          labelsByValue={{ removed: t('places.removed') }}
        />
        <ClearFilterButton list={list} name="ownerId" label={t('places.showAll')} />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('places.empty')}
        getRows={({ places }) => places.map((row) => ({ ...row, id: row.place.id }))}
        renderIcon={({ place }) => <CategoryIcon kind={`place:${place.category}`} />}
        columns={[
          {
            header: t('fields.name'),
            renderCell: ({ place }) => place.name || (place.brand ?? t('unnamed')),
            renderDetail: ({ place }) => place.address || place.searchTerms,
          },
          {
            header: t('fields.category'),
            renderCell: ({ place }) =>
              place.event
                ? t(`places.eventKinds.${place.event.kind}`)
                : t(`places.categories.${place.category}`),
            renderDetail: (row) => row.removalReason ?? <PlaceDetail {...row} />,
          },
        ]}
        renderActions={(row) => <PlaceActions {...row} />}
      />
    </SectionPage>
  );
}

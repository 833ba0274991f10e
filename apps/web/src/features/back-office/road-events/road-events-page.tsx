import {
  roadEventModerationRoutes as routes,
  type ModeratedRoadEvent,
} from '@guide/core/road-events';
import { Anchor, Badge, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { LegendKey, QueryState } from '../../../ui';
import { ReasonButton } from '../form';
import {
  ClearFilterButton,
  DataTable,
  DialogButton,
  FilterSelect,
  MemberLink,
  Pager,
  SearchInput,
  SectionPage,
  useListFilter,
  useRouteQuery,
} from '../shared';
import { CameraDialog } from './camera-dialog';

const STATUS_COLORS = { active: 'primary', expired: 'neutral', removed: 'danger' };

function EventActions({ event }: { event: ModeratedRoadEvent }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const params = { id: event.id };
  const subject = [t(`roadEvents:types.${event.type}`), event.street].filter(Boolean).join(', ');
  if (event.status === 'removed') {
    return (
      <ReasonButton
        label={t('actions.restore')}
        subject={subject}
        color="primary"
        hint={t('fields.auditReasonHint')}
        sendRequest={(body) => api.request(routes.restoreEvent, { params, body })}
      />
    );
  }
  return (
    <>
      {event.isFixed && (
        <DialogButton label={t('actions.edit')}>
          {(onClose) => <CameraDialog camera={event} onClose={onClose} />}
        </DialogButton>
      )}
      <ReasonButton
        label={t('actions.remove')}
        subject={subject}
        sendRequest={(body) => api.request(routes.removeEvent, { params, body })}
      />
    </>
  );
}

/** Links to the event on the public map, which has no page for a removed one. */
function EventStreet({ id, street, status }: ModeratedRoadEvent) {
  const { t } = useTranslation('roadEvents');
  const name = street || t('unnamedRoad');
  if (status === 'removed') return name;
  return (
    <Anchor component={Link} to={`/road-events/${id}`} inherit underline="always">
      {name}
    </Anchor>
  );
}

function EventTable({ events }: { events: ModeratedRoadEvent[] }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const { formatDateTime } = useFormatter();
  return (
    <DataTable
      rows={events}
      renderIcon={({ type }) => <LegendKey kind={`event:${type}`} />}
      columns={[
        {
          header: t('fields.type'),
          renderCell: ({ type }) => t(`roadEvents:types.${type}`),
          renderDetail: ({ isFixed, speedLimit, note }) =>
            [isFixed && t('roadEvents.kinds.fixed'), speedLimit && `${speedLimit} km/h`, note]
              .filter(Boolean)
              .join(' · '),
        },
        {
          header: t('fields.position'),
          renderCell: (event) => <EventStreet {...event} />,
          renderDetail: ({ settlement }) => settlement,
        },
        {
          header: t('fields.createdAt'),
          renderCell: ({ createdAt }) => formatDateTime(Date.parse(createdAt)),
          renderDetail: ({ reporter }) => reporter && <MemberLink member={reporter} />,
        },
        {
          header: t('fields.status'),
          renderCell: ({ status }) => (
            <Badge color={STATUS_COLORS[status]}>{t(`roadEvents.statuses.${status}`)}</Badge>
          ),
          renderDetail: ({ removalReason, confirmations, goneVotes }) =>
            removalReason ?? t('roadEvents.votes', { confirmations, goneVotes }),
        },
      ]}
      renderActions={(event) => <EventActions event={event} />}
    />
  );
}

export function RoadEventsPage() {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const [filter, updateFilter] = useListFilter(routes.listEvents);
  const query = useRouteQuery(routes.listEvents, { query: filter });

  return (
    <SectionPage
      title={t('roadEvents.title')}
      actions={
        <DialogButton label={t('roadEvents.createCamera')} variant="filled">
          {(onClose) => <CameraDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <Group>
        <SearchInput label={t('roadEvents.search')} value={filter.search} onChange={updateFilter} />
        <FilterSelect
          label={t('fields.type')}
          labelsByValue={t('roadEvents:types', { returnObjects: true })}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <FilterSelect
          label={t('roadEvents.kind')}
          labelsByValue={t('roadEvents.kinds', { returnObjects: true })}
          value={filter.kind}
          onChange={(kind) => updateFilter({ kind })}
        />
        <FilterSelect
          label={t('fields.status')}
          labelsByValue={t('roadEvents.statuses', { returnObjects: true })}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        {filter.reporterId && (
          <ClearFilterButton
            label={t('roadEvents.clearReporter')}
            onClick={() => updateFilter({ reporterId: undefined })}
          />
        )}
      </Group>
      <QueryState query={query}>
        {({ events, hasMore }) => (
          <>
            <EventTable events={events} />
            <Pager
              offset={filter.offset}
              rowCount={events.length}
              hasMore={hasMore}
              onChange={updateFilter}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}

import {
  roadEventModerationRoutes as routes,
  type ModeratedRoadEvent,
  type RoadEventFilter,
} from '@guide/core/road-events';
import { Badge, Button, Group } from '@mantine/core';
import { X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { LegendKey, QueryState } from '../../../ui';
import { ReasonButton } from '../form';
import {
  DataTable,
  DialogButton,
  FilterSelect,
  MemberLink,
  OffsetPager,
  SearchInput,
  SectionPage,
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
        hint={t('roadEvents.restoreHint')}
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
          renderDetail: ({ note }) => note,
        },
        {
          header: t('fields.position'),
          renderCell: ({ street }) => street || t('roadEvents:unnamedRoad'),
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
  const [searchParams, setSearchParams] = useSearchParams();
  const reporterId = searchParams.get('reporterId') ?? undefined;
  const [filter, setFilter] = useState<RoadEventFilter>({});
  const updateFilter = (changes: RoadEventFilter) =>
    setFilter({ ...filter, offset: 0, ...changes });
  const query = useRouteQuery(routes.listEvents, { query: { ...filter, reporterId } });

  return (
    <SectionPage
      title={t('roadEvents.title')}
      actions={
        <DialogButton label={t('roadEvents.createCamera')} variant="filled">
          {(onClose) => <CameraDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <Group align="flex-end">
        <SearchInput
          label={t('roadEvents.search')}
          onChange={(search) => updateFilter({ search })}
        />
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
        {reporterId && (
          <Button variant="light" leftSection={<X size={18} />} onClick={() => setSearchParams({})}>
            {t('roadEvents.clearReporter')}
          </Button>
        )}
      </Group>
      <QueryState query={query}>
        {({ events, hasMore }) => (
          <>
            <EventTable events={events} />
            <OffsetPager
              offset={filter.offset ?? 0}
              hasMore={hasMore}
              onChange={(offset) => updateFilter({ offset })}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}

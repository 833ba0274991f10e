import {
  roadEventModerationRoutes as routes,
  type ModeratedRoadEvent,
} from '@guide/core/contracts/road-event-moderation';
import { getEventNameKey, getRoadEventPhase } from '@guide/core/road-events';
import { Anchor, Badge, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { CategoryIcon } from '../../../ui';
import { useCurrentTimeMs } from '../../road-events';
import { ReasonButton } from '../form';
import {
  ClearFilterButton,
  DialogButton,
  FilterSelect,
  MemberLink,
  PagedTable,
  SearchInput,
  SectionPage,
  usePagedList,
} from '../shared';
import { CameraDialog } from './camera-dialog';

const STATUS_COLORS = {
  active: 'primary',
  planned: 'warning',
  expired: 'neutral',
  removed: 'danger',
};

function EventStatus({ event, nowMs }: { event: ModeratedRoadEvent; nowMs: number }) {
  const { t } = useTranslation('backOffice');
  if (event.isWithdrawn) return <Badge color="neutral">{t('roadEvents.withdrawn')}</Badge>;
  const phase = event.status === 'removed' ? event.status : getRoadEventPhase(event, nowMs);
  const status = phase === 'ended' ? 'expired' : phase;
  return <Badge color={STATUS_COLORS[status]}>{t(`roadEvents.statuses.${status}`)}</Badge>;
}

function EventActions({ event }: { event: ModeratedRoadEvent }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const params = { id: event.id };
  const subject = [t(`roadEvents:${getEventNameKey(event)}`), event.street]
    .filter(Boolean)
    .join(', ');
  if (event.isWithdrawn) return null;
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
function EventStreet({ id, mergedIntoId = id, street, status }: ModeratedRoadEvent) {
  const { t } = useTranslation('roadEvents');
  const name = street || t('unnamedRoad');
  if (status === 'removed') return name;
  return (
    <Anchor component={Link} to={`/road-events/${mergedIntoId}`} inherit underline="always">
      {name}
    </Anchor>
  );
}

export function RoadEventsPage() {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const { formatDateTime } = useFormatter();
  const list = usePagedList(routes.listEvents);
  const nowMs = useCurrentTimeMs();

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
        <SearchInput
          label={t('roadEvents.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
        <FilterSelect
          list={list}
          name="type"
          label={t('fields.type')}
          labelsByValue={t('roadEvents:types', { returnObjects: true })}
        />
        <FilterSelect
          list={list}
          name="kind"
          label={t('roadEvents.kind')}
          labelsByValue={t('roadEvents.kinds', { returnObjects: true })}
        />
        <FilterSelect
          list={list}
          name="status"
          label={t('fields.status')}
          labelsByValue={t('roadEvents.statuses', { returnObjects: true })}
        />
        <ClearFilterButton list={list} name="reporterId" label={t('roadEvents.clearReporter')} />
      </Group>
      <PagedTable
        list={list}
        getRows={({ events }) => events}
        renderIcon={({ type }) => <CategoryIcon kind={`event:${type}`} />}
        columns={[
          {
            header: t('fields.type'),
            renderCell: (event) => t(`roadEvents:${getEventNameKey(event)}`),
            renderDetail: ({ mergedIntoId, isFixed, speedLimit, note }) =>
              [
                mergedIntoId && t('roadEvents.merged'),
                isFixed && t('roadEvents.kinds.fixed'),
                speedLimit && `${speedLimit} km/h`,
                note,
              ]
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
            renderCell: (event) => <EventStatus event={event} nowMs={nowMs} />,
            renderDetail: ({ removalReason, confirmations, goneVotes }) =>
              removalReason ?? t('roadEvents.votes', { confirmations, goneVotes }),
          },
        ]}
        renderActions={(event) => <EventActions event={event} />}
      />
    </SectionPage>
  );
}

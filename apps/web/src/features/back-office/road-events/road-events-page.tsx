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
import { VotersButton } from '../contributors/voters-button';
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
  votedGone: 'neutral',
  held: 'warning',
  removed: 'danger',
};

function getStatus(event: ModeratedRoadEvent, nowMs: number): keyof typeof STATUS_COLORS {
  if (event.status === 'removed') return event.holdReason ? 'held' : 'removed';
  if (event.isVotedGone) return 'votedGone';
  const phase = getRoadEventPhase(event, nowMs);
  return phase === 'ended' ? 'expired' : phase;
}

function EventStatus({ event, nowMs }: { event: ModeratedRoadEvent; nowMs: number }) {
  const { t } = useTranslation('backOffice');
  if (event.isWithdrawn) return <Badge color="neutral">{t('roadEvents.withdrawn')}</Badge>;
  const status = getStatus(event, nowMs);
  return <Badge color={STATUS_COLORS[status]}>{t(`roadEvents.statuses.${status}`)}</Badge>;
}

function EventActions({ event }: { event: ModeratedRoadEvent }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const { formatRoadName } = useFormatter();
  const params = { id: event.id };
  const subject = [t(`roadEvents:${getEventNameKey(event)}`), formatRoadName(event.street)]
    .filter(Boolean)
    .join(', ');
  const isRemoved = event.status === 'removed';
  const hasContributors = !event.isReviewed || event.confirmations + event.goneVotes > 0;
  if (event.isWithdrawn) return null;
  return (
    <>
      {hasContributors && <VotersButton eventId={event.id} subject={subject} />}
      {event.isFixed && !isRemoved && (
        <DialogButton label={t('actions.edit')}>
          {(onClose) => <CameraDialog camera={event} onClose={onClose} />}
        </DialogButton>
      )}
      {(isRemoved || event.isVotedGone) && (
        <ReasonButton
          label={t(event.holdReason ? 'roadEvents.publish' : 'actions.restore')}
          subject={subject}
          color="primary"
          hint={t(isRemoved ? 'fields.auditReasonHint' : 'roadEvents.restoreHint')}
          sendRequest={(body) => api.request(routes.restoreEvent, { params, body })}
        />
      )}
      {!isRemoved && (
        <ReasonButton
          label={t('actions.remove')}
          subject={subject}
          sendRequest={(body) => api.request(routes.removeEvent, { params, body })}
        />
      )}
    </>
  );
}

/** Links to the event on the public map, which has no page for a removed one. */
function EventStreet({ id, mergedIntoId = id, street, status }: ModeratedRoadEvent) {
  const { t } = useTranslation('roadEvents');
  const name = useFormatter().formatRoadName(street) || t('unnamedRoad');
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
        <ClearFilterButton
          list={list}
          name="contributorKey"
          label={t('roadEvents.clearReporter')}
        />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('roadEvents.empty')}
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
            renderDetail: ({ reporter, source }) =>
              reporter ? <MemberLink member={reporter} /> : source,
          },
          {
            header: t('fields.status'),
            renderCell: (event) => <EventStatus event={event} nowMs={nowMs} />,
            renderDetail: ({ removalReason, confirmations, goneVotes }) =>
              removalReason ??
              (confirmations + goneVotes > 0 &&
                t('roadEvents.votes', { confirmations, goneVotes })),
          },
        ]}
        renderActions={(event) => <EventActions event={event} />}
      />
    </SectionPage>
  );
}

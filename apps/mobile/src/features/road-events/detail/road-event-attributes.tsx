import {
  getDirectionName,
  getRoadEventPhase,
  ROAD_EVENT_TRAITS,
  type RoadEvent,
} from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { ListRow } from '../../../ui';

function getEndFieldName({ type, pendingValidTo, source }: RoadEvent) {
  if (ROAD_EVENT_TRAITS[type].reportedEnd === 'required' && !pendingValidTo) return 'closedUntil';
  return source ? 'expectedEnd' : 'expiry';
}

/** Lists what affects a driver, and then how far the event can be trusted. */
export function RoadEventAttributes({ event, timeMs }: { event: RoadEvent; timeMs: number }) {
  const { t } = useTranslation('roadEvents');
  const { formatAge, formatDateTime, formatDistance } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const { heading, speedLimit, lastConfirmedAt, validTo, source, extentMeters } = event;
  // Official works last for years, where an end without a year would read as that of the start.
  const formatTime = source ? formatDateTime : formatDeadline;
  const startTimeMs = Date.parse(event.validFrom);
  return (
    <>
      {speedLimit !== undefined && (
        <ListRow title={t('fields.speedLimit')} value={`${speedLimit} km/h`} />
      )}
      {source || getRoadEventPhase(event, timeMs) === 'planned' ? (
        <ListRow title={t('fields.start')} value={formatTime(startTimeMs)} />
      ) : (
        <ListRow
          title={t(event.isFixed ? 'fields.added' : 'fields.reported')}
          value={formatAge(timeMs - startTimeMs)}
        />
      )}
      {validTo !== undefined && (
        <ListRow
          title={t(`fields.${getEndFieldName(event)}`)}
          value={formatTime(Date.parse(validTo))}
        />
      )}
      {!event.parts && (
        <ListRow
          title={t('fields.direction')}
          value={t(`directions.${getDirectionName(heading)}`)}
        />
      )}
      {extentMeters !== undefined && (
        <ListRow title={t('fields.extent')} value={formatDistance(extentMeters)} />
      )}
      {event.isApproximate && (
        <ListRow title={t('fields.precision')} value={t('fields.approximate')} />
      )}
      {source !== undefined && <ListRow title={t('fields.source')} value={source} />}
      <ListRow
        title={t('fields.votes')}
        subtitle={
          lastConfirmedAt &&
          t('fields.lastConfirmed', { age: formatAge(timeMs - Date.parse(lastConfirmedAt)) })
        }
        value={`${t('votes.confirm')}: ${event.confirmations}`}
        secondaryValue={`${t('votes.gone')}: ${event.goneVotes}`}
      />
    </>
  );
}

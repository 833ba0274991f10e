import {
  getDirectionName,
  getRoadEventPhase,
  ROAD_EVENT_TRAITS,
  type RoadEvent,
} from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { ListRow } from '../../../ui';

export function RoadEventAttributes({ event, timeMs }: { event: RoadEvent; timeMs: number }) {
  const { t } = useTranslation('roadEvents');
  const { formatAge, formatDistance } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const { heading, speedLimit, lastConfirmedAt, validTo, source, extentMeters } = event;
  const startTimeMs = Date.parse(event.validFrom);
  return (
    <>
      {source !== undefined && <ListRow title={t('fields.source')} value={source} />}
      {event.isApproximate && (
        <ListRow title={t('fields.precision')} value={t('fields.approximate')} />
      )}
      {extentMeters !== undefined && (
        <ListRow title={t('fields.extent')} value={formatDistance(extentMeters)} />
      )}
      {getRoadEventPhase(event, timeMs) === 'planned' ? (
        <ListRow title={t('fields.start')} value={formatDeadline(startTimeMs)} />
      ) : (
        <ListRow
          title={t(event.isFixed ? 'fields.added' : 'fields.reported')}
          value={formatAge(timeMs - startTimeMs)}
        />
      )}
      <ListRow
        title={t('fields.confirmations')}
        subtitle={
          lastConfirmedAt &&
          t('fields.lastConfirmed', { age: formatAge(timeMs - Date.parse(lastConfirmedAt)) })
        }
        value={String(event.confirmations)}
      />
      <ListRow title={t('fields.goneVotes')} value={String(event.goneVotes)} />
      {!event.parts && (
        <ListRow
          title={t('fields.direction')}
          value={t(`directions.${getDirectionName(heading)}`)}
        />
      )}
      {speedLimit !== undefined && (
        <ListRow title={t('fields.speedLimit')} value={`${speedLimit} km/h`} />
      )}
      {validTo !== undefined && (
        <ListRow
          title={t(
            ROAD_EVENT_TRAITS[event.type].reportedEnd === 'required' && !event.pendingValidTo
              ? 'fields.closedUntil'
              : 'fields.expiry',
          )}
          value={formatDeadline(Date.parse(validTo))}
        />
      )}
    </>
  );
}

import { getRoadEventPhase } from '@guide/core/road-events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Badge, CategoryIcon, ListRow } from '../../../ui';
import { getRoadEventHref } from '../../road-events';
import { SubmissionStatus } from './submission-status';
import type { OwnRoadEvent } from './use-own-road-events';

export function RoadReportRow({ event, timeMs }: { event: OwnRoadEvent; timeMs: number }) {
  const { t } = useTranslation('roadEvents');
  const { formatDayAndTime } = useCompactDateFormatter();
  const { id, type, street, validFrom, status, removalReason, isPending } = event;
  const phase = getRoadEventPhase(event, timeMs);
  const openEvent = () => router.push(getRoadEventHref(id));
  return (
    <ListRow
      title={t(`types.${type}`)}
      subtitle={[street, formatDayAndTime(Date.parse(validFrom))].filter(Boolean).join(' · ')}
      leading={<CategoryIcon kind={`event:${type}`} isStale={phase === 'ended'} />}
      onPress={status === 'removed' ? undefined : openEvent}
    >
      {isPending || status === 'removed' ? (
        <SubmissionStatus status={isPending ? 'queued' : 'removed'} reason={removalReason} />
      ) : (
        <Badge tone={phase === 'active' ? 'success' : 'neutral'} label={t(`badges.${phase}`)} />
      )}
    </ListRow>
  );
}

import { getEventNameKey, getRoadEventPhase } from '@guide/core/road-events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Badge, CategoryIcon, ListRow, Text } from '../../../ui';
import { getRoadEventHref, type OwnReport } from '../../road-events';
import { SubmissionStatus } from './submission-status';

export function RoadReportRow({ report, timeMs }: { report: OwnReport; timeMs: number }) {
  const { t } = useTranslation('roadEvents');
  const { formatDayAndTime } = useCompactDateFormatter();
  const { id, type, street, validFrom, status, removalReason, isPending, confirmations } = report;
  const phase = getRoadEventPhase(report, timeMs);
  const openEvent = () => router.push(getRoadEventHref(id));
  return (
    <ListRow
      title={t(getEventNameKey(report))}
      subtitle={[street, formatDayAndTime(Date.parse(validFrom))].filter(Boolean).join(' · ')}
      leading={<CategoryIcon kind={`event:${type}`} isStale={phase === 'ended'} />}
      onPress={status === 'removed' ? undefined : openEvent}
    >
      {!isPending && status !== 'removed' && (
        <Text variant="caption" color={confirmations > 0 ? 'primary' : 'textMuted'}>
          {t('ownReport.confirmations', { count: confirmations })}
        </Text>
      )}
      {isPending || status === 'removed' ? (
        <SubmissionStatus status={isPending ? 'queued' : 'removed'} reason={removalReason} />
      ) : (
        <Badge tone={phase === 'active' ? 'success' : 'neutral'} label={t(`badges.${phase}`)} />
      )}
    </ListRow>
  );
}

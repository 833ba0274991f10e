import { getEventNameKey, getRoadEventPhase } from '@guide/core/road-events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { Badge, Button, CategoryIcon, ListRow, Text } from '../../../ui';
import { getRoadEventHref, useReportWithdrawal, type OwnReport } from '../../road-events';
import { SubmissionStatus } from './submission-status';

interface RoadReportProps {
  report: OwnReport;
  timeMs: number;
}

function ReportStatus({ report, timeMs }: RoadReportProps) {
  const { t } = useTranslation('roadEvents');
  const { status, removalReason, holdReason, isPending } = report;
  if (holdReason) {
    return (
      <>
        <Badge tone="warning" label={t('badges.held')} />
        <Text variant="caption" color="textMuted">
          {t(`report.${holdReason}`)}
        </Text>
      </>
    );
  }
  if (isPending || status === 'removed')
    return <SubmissionStatus status={isPending ? 'queued' : 'removed'} reason={removalReason} />;
  const phase = getRoadEventPhase(report, timeMs);
  return <Badge tone={phase === 'active' ? 'success' : 'neutral'} label={t(`badges.${phase}`)} />;
}

export function RoadReportRow({ report, timeMs }: RoadReportProps) {
  const { t } = useTranslation('roadEvents');
  const { formatDayAndTime } = useCompactDateFormatter();
  const { formatRoadName } = useFormatter();
  const withdrawReport = useReportWithdrawal();
  const { id, type, street, validFrom, status, isPending, confirmations } = report;
  const phase = getRoadEventPhase(report, timeMs);
  const openEvent = () => router.push(getRoadEventHref(id));
  return (
    <ListRow
      title={t(getEventNameKey(report))}
      subtitle={[formatRoadName(street), formatDayAndTime(Date.parse(validFrom))]
        .filter(Boolean)
        .join(' · ')}
      leading={<CategoryIcon kind={`event:${type}`} isStale={phase === 'ended'} />}
      onPress={status === 'removed' ? undefined : openEvent}
    >
      {!isPending && status !== 'removed' && (
        <Text variant="caption" color={confirmations > 0 ? 'primary' : 'textMuted'}>
          {t('ownReport.confirmations', { count: confirmations })}
        </Text>
      )}
      <ReportStatus report={report} timeMs={timeMs} />
      {/* A held report has no event page, which is where the others are withdrawn. */}
      {report.holdReason && (
        <Button
          variant="dangerText"
          label={t('ownReport.withdraw')}
          onPress={() => withdrawReport(id)}
          style={styles.withdrawButton}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  withdrawButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});

import { getEventNameKey, type VoteType } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import { getEventLegendKind } from '@guide/design/map-style';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useUser } from '../../../hooks/use-user';
import { CategoryIcon, MapCard, SPACING, Text, useAsyncAction, useHaptics } from '../../../ui';
import { useHasOwnReport, VoteButtons } from '../../road-events';
import { useRoadEventService } from '../../road-events/context';
import { useDriveService } from '../context';

const PROMPT_DURATION_MS = 15 * SECOND_MS;

/** Asks a member about the reported event that the car has just passed. */
export function VotePrompt({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const drive = useDriveService();
  const roadEvents = useRoadEventService();
  const { playFeedback } = useHaptics();
  const user = useUser();
  const timeMs = useCurrentTimeMs(SECOND_MS);
  const passedReport = useStore(drive.store, (state) => state.passedReport);
  const hasOwnReport = useHasOwnReport(passedReport?.event.id);
  const { run: submitVote } = useAsyncAction(async (eventId: string, voteType: VoteType) => {
    await roadEvents.submitVote(eventId, voteType);
    playFeedback('success');
    drive.dismissPassedReport();
  });
  if (!user || !passedReport || timeMs - passedReport.passedAtMs > PROMPT_DURATION_MS)
    return fallback;

  const { id } = passedReport.event;
  const typeName = t(`roadEvents:${getEventNameKey(passedReport.event)}`);
  return (
    <MapCard>
      <View style={styles.titleRow}>
        <CategoryIcon kind={getEventLegendKind(passedReport.event)} />
        <Text variant="heading" style={styles.title}>
          {t(hasOwnReport ? 'ownReportPrompt' : 'votePrompt', { typeName })}
        </Text>
      </View>
      <VoteButtons
        size="drive"
        omittedVote={hasOwnReport ? 'confirm' : undefined}
        onVote={(voteType) => submitVote(id, voteType)}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});

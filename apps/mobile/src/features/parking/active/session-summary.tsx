import { formatPlate, type ParkingSession } from '@guide/core/parking';
import { formatTimestamp, HOUR_MS, SECOND_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import {
  Badge,
  Button,
  CodeLabel,
  FIXED_TEXT_MAX_FONT_SCALE,
  MaxFontScaleContext,
  SPACING,
  Text,
  useErrorToast,
} from '../../../ui';
import { useParkingService } from '../context';
import type { SessionStatus } from './use-session-status';

/** The figures exceed the largest body text already, and must fit side by side. */
const FIGURE_MAX_FONT_SCALE = 1;

/** Returns H:MM:SS. */
function formatTimer(durationMs: number): string {
  return (
    Math.floor(durationMs / HOUR_MS) + new Date(durationMs % HOUR_MS).toISOString().slice(13, 19)
  );
}

interface SessionSummaryProps {
  session: ParkingSession;
  status: SessionStatus;
}

/** Moves the planned end, which needs no SMS: the operator bills until STOP. */
function ExtensionButton({ session, status }: SessionSummaryProps) {
  const { t } = useTranslation('parking');
  const { formatDuration } = useFormatter();
  const { updateSession } = useParkingService();
  const showError = useErrorToast();
  const { endMs, extendedEndMs, timeMs } = status;
  const canExtend = session.state === 'active' && session.unansweredStopAt === null;
  if (!canExtend || endMs === null || extendedEndMs === null) return null;
  const duration = formatDuration(extendedEndMs - Math.max(endMs, timeMs));
  return (
    <Button
      label={t('active.extend', { duration })}
      variant="secondary"
      isRepeatable
      onPress={() => {
        const plannedEndAt = formatTimestamp(extendedEndMs);
        updateSession({ type: 'plannedEndChanged', plannedEndAt }).catch(showError);
      }}
    />
  );
}

export function SessionSummary({ session, status }: SessionSummaryProps) {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const { endMs, timeMs } = status;
  const costKey = status.isUpperBound ? 'active.maxCost' : 'active.cost';
  const timer =
    endMs !== null && timeMs < endMs
      ? {
          label: t('active.remaining', { time: formatDeadline(endMs) }),
          durationMs: Math.ceil((endMs - timeMs) / SECOND_MS) * SECOND_MS,
        }
      : { label: t('active.elapsed'), durationMs: status.elapsedMs };
  return (
    <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
      <View style={styles.row}>
        <View style={styles.codeLabels}>
          <CodeLabel label={formatPlate(session.plate)} variant="heading" />
          <CodeLabel label={session.zoneCode} variant="heading" color="primary" />
        </View>
        <View>
          <Badge
            label={t(status.name === 'active' ? 'active.confirmed' : `status.${status.name}`)}
            tone={status.tone}
          />
        </View>
      </View>
      {session.state !== 'failed' && (
        <View style={styles.row}>
          <View>
            <Text variant="caption" color="textMuted">
              {timer.label}
            </Text>
            <Text
              role="timer"
              variant="display"
              maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}
              color={status.tone === 'danger' ? 'danger' : 'text'}
              isTabular
            >
              {formatTimer(timer.durationMs)}
            </Text>
          </View>
          <View style={styles.trailing}>
            <Text variant="caption" color="textMuted" align="right">
              {t(session.isTariffCurrent ? costKey : 'active.estimatedCost')}
            </Text>
            <Text
              variant="display"
              maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}
              align="right"
              isTabular
            >
              {formatPrice(status.costEstimate)}
            </Text>
          </View>
        </View>
      )}
      <ExtensionButton session={session} status={status} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  codeLabels: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

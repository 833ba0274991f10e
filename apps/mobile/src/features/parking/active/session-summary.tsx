import { formatPlate, type ParkingSession } from '@guide/core/parking';
import { HOUR_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, CodeLabel, SPACING, Text } from '../../../ui';
import type { SessionStatus } from './use-session-status';

/** Returns H:MM:SS. */
function formatElapsedTime(elapsedMs: number): string {
  return (
    Math.floor(elapsedMs / HOUR_MS) + new Date(elapsedMs % HOUR_MS).toISOString().slice(13, 19)
  );
}

interface SessionSummaryProps {
  session: ParkingSession;
  status: SessionStatus;
}

export function SessionSummary({ session, status }: SessionSummaryProps) {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.codeLabels}>
          <CodeLabel label={formatPlate(session.plate)} variant="heading" />
          <CodeLabel label={session.zoneCode} variant="heading" color="primary" />
        </View>
        <View>
          <Badge label={t(`status.${status.name}`)} tone={status.tone} />
        </View>
      </View>
      {session.state !== 'failed' && (
        <View style={styles.row}>
          <View>
            <Text variant="caption" color="textMuted">
              {t('active.elapsed')}
            </Text>
            <Text
              role="timer"
              variant="display"
              color={status.tone === 'danger' ? 'danger' : 'text'}
              isTabular
            >
              {formatElapsedTime(status.elapsedMs)}
            </Text>
          </View>
          <View style={styles.trailing}>
            <Text variant="caption" color="textMuted" align="right">
              {t('active.cost')}
            </Text>
            <Text variant="display" align="right" isTabular>
              {formatPrice(status.costEstimate)}
            </Text>
          </View>
        </View>
      )}
    </>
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

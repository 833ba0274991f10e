import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, SPACING, Text, type Tone } from '../../../ui';
import type { OwnSubmission } from '../own-submission';

const STATUS_TONES: Record<OwnSubmission['status'], Tone> = {
  queued: 'neutral',
  pending: 'warning',
  approved: 'success',
  uploadRejected: 'danger',
  rejected: 'danger',
  removed: 'danger',
};

/** Shows `status`, with the reason for a rejection or removal. */
export function SubmissionStatus({
  status,
  reason,
  rejectionCode,
}: Pick<OwnSubmission, 'status' | 'reason' | 'rejectionCode'>) {
  const { t } = useTranslation(['submissions', 'common']);
  const explanation = rejectionCode
    ? t(`common:problems.${rejectionCode}`)
    : reason && t('reason', { reason });
  return (
    <View style={styles.status}>
      <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      {explanation ? <Text variant="caption">{explanation}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.xs, marginTop: 2 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, SPACING, Text, type Tone } from '../../../ui';
import type { OwnSubmission } from '../own-submission';

const STATUS_TONES: Record<OwnSubmission['status'], Tone> = {
  queued: 'neutral',
  pending: 'warning',
  approved: 'success',
  uploadRejected: 'danger',
  rejected: 'danger',
  removed: 'danger',
};

interface SubmissionStatusProps extends Pick<OwnSubmission, 'status' | 'reason' | 'rejectionCode'> {
  /** Shows the reason as a banner, for the screens on which the author acts on it. */
  isProminent?: boolean;
}

/** Shows `status`, with the reason for a rejection or removal. */
export function SubmissionStatus({
  status,
  reason,
  rejectionCode,
  isProminent,
}: SubmissionStatusProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const explanation = rejectionCode
    ? t(`common:problems.${rejectionCode}`)
    : reason && t('reason', { reason });
  const label = t(`statuses.${status}`);
  if (isProminent && explanation)
    return <Banner tone="warning" title={label} message={explanation} />;
  return (
    <View style={styles.status}>
      <Badge tone={STATUS_TONES[status]} label={label} />
      {explanation ? <Text variant="caption">{explanation}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.xs, marginTop: 2 } });

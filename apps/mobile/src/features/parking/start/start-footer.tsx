import {
  composeStartMessage,
  getKnownEndMs,
  isTariffCurrent,
  quoteSession,
  type OperatorEnd,
} from '@guide/core/parking';
import { formatTimestamp } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, SPACING, Text, useAsyncAction, useConfirm } from '../../../ui';
import { MessagePreview } from '../components/message-preview';
import { resolvePlan, type PlanInput } from '../components/plan-input';
import { useParkingService } from '../context';
import { useCanStopAutomatically, useSwappedDays } from '../use-parking-state';
import { useQuoteFormatter } from '../use-quote-formatter';
import type { ZoneSelection } from './use-zone-selection';

interface StartFooterProps {
  zoneSelection: ZoneSelection;
  plate: string | null;
  smsNumber: string | null;
  planInput: PlanInput;
  operatorEnd: OperatorEnd | null;
  timeMs: number;
  onEditCode: () => void;
}

function findMissingInput({ zoneSelection, plate, smsNumber }: StartFooterProps) {
  if (!zoneSelection.zone) return zoneSelection.code.trim() ? 'knownZone' : 'zone';
  if (!plate) return 'plate';
  return smsNumber ? 'endTime' : 'carrier';
}

export function StartFooter(props: StartFooterProps) {
  const { plate, smsNumber, planInput, operatorEnd, timeMs, onEditCode } = props;
  const { zone, payment, hasAlternatives, isCodeUnverified } = props.zoneSelection;
  const { t } = useTranslation('parking');
  const formatQuote = useQuoteFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const swappedDays = useSwappedDays();
  const canStopAutomatically = useCanStopAutomatically();
  const { platform } = useRuntime();
  const parking = useParkingService();
  const requestConfirmation = useConfirm();
  const plan = resolvePlan(planInput, timeMs);
  const request = zone && plate && smsNumber && plan ? { zone, plate, smsNumber } : null;

  const confirmCode = (zoneCode: string) =>
    requestConfirmation({
      title: t('codeQuestion.title', { zoneCode }),
      message: t('codeQuestion.message'),
      confirmLabel: t('codeQuestion.confirm'),
      cancelLabel: t('codeQuestion.edit'),
    });
  const startAction = useAsyncAction(
    async () => {
      if (!request) return;
      if (isCodeUnverified && !(await confirmCode(request.zone.code))) return onEditCode();
      // `timeMs` is only as recent as the last render.
      const endMs = (resolvePlan(planInput, platform.clock.getTimeMs()) ?? plan)?.endMs;
      await parking.startSession({
        ...request,
        plannedEndAt: endMs ? formatTimestamp(endMs) : null,
      });
    },
    () => t('start.failed'),
  );

  return (
    <>
      {zone && plan?.endMs ? (
        <View style={styles.estimate}>
          <Text weight="medium">
            {t('plan.until', {
              time: formatDeadline(Math.min(plan.endMs, getKnownEndMs(operatorEnd))),
            })}
          </Text>
          <Text weight="bold" isTabular>
            {formatQuote(
              quoteSession(zone, { startMs: timeMs, endMs: plan.endMs }, swappedDays),
              isTariffCurrent(zone, timeMs),
            )}
          </Text>
          <Text
            variant="caption"
            color={canStopAutomatically ? 'textMuted' : 'warning'}
            align="center"
            style={styles.notice}
          >
            {t(canStopAutomatically ? 'plan.automaticStop' : 'plan.manualStop')}
          </Text>
        </View>
      ) : null}
      {payment?.status === 'unpaid' && payment.endMs < Infinity && (
        <Text variant="caption" color="textMuted" align="center">
          {t('start.beforePaidHours')}
        </Text>
      )}
      {request && hasAlternatives && (
        <Text variant="caption" color="warning" weight="bold" align="center">
          {t('start.verifyZone', { zoneCode: request.zone.code })}
        </Text>
      )}
      {request ? (
        <MessagePreview message={composeStartMessage(request)} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t(`start.missing.${findMissingInput(props)}`)}
        </Text>
      )}
      <Button
        label={t('start.action')}
        variant={payment?.status === 'unpaid' ? 'secondary' : 'primary'}
        isDisabled={!request}
        isLoading={startAction.isRunning}
        onPress={startAction.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  notice: { width: '100%' },
});

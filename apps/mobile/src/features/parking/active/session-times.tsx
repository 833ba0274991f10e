import { getKnownEndMs, type ParkingSession } from '@guide/core/parking';
import { formatTimestamp } from '@guide/core/time';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { BottomSheet, Button, Icon, ListRow, Section, Text, useAsyncAction } from '../../../ui';
import { OPEN_PLAN, resolvePlan, type PlanInput } from '../components/plan-input';
import { PlannedEndFields } from '../components/planned-end-fields';
import { useParkingService } from '../context';
import type { SessionStatus } from './use-session-status';

interface SessionTimesProps {
  session: ParkingSession;
  status: SessionStatus;
}

export function SessionTimes({ session, status }: SessionTimesProps) {
  const { t } = useTranslation('parking');
  const { formatDeadline } = useCompactDateFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { plannedEndAt, isStopAutomatic } = session;
  const { operatorEnd } = status;
  const stopHintKey = isStopAutomatic ? 'plan.automaticStopShort' : 'plan.manualStopShort';
  const canEdit = session.state === 'active';

  return (
    <>
      <ListRow
        leading={<Icon icon={Clock} color="textMuted" size={20} />}
        title={t('active.startedAt')}
        value={formatDeadline(Date.parse(session.startAt))}
      />
      <ListRow
        leading={<Icon icon={Pencil} color={canEdit ? 'primary' : 'textMuted'} size={20} />}
        title={t('plan.title')}
        subtitle={status.phase === 'onTime' ? t(stopHintKey) : undefined}
        value={plannedEndAt ? formatDeadline(Date.parse(plannedEndAt)) : t('plan.open')}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {operatorEnd && (
        <ListRow
          leading={<Icon icon={Hourglass} color="textMuted" size={20} />}
          title={t(`active.${operatorEnd.reason}`)}
          subtitle={operatorEnd.reason === 'usualLimit' ? t('active.usualLimitHint') : undefined}
          value={formatDeadline(operatorEnd.timeMs)}
        />
      )}
      {isEditing && canEdit && (
        <PlannedEndSheet session={session} status={status} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function PlannedEndSheet({
  session,
  status,
  onClose,
}: SessionTimesProps & { onClose: () => void }) {
  const { t } = useTranslation(['parking', 'common']);
  const { formatTime } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const parking = useParkingService();
  const [planInput, setPlanInput] = useState((): PlanInput => {
    const endMs = session.plannedEndAt ? Date.parse(session.plannedEndAt) : -Infinity;
    return endMs > status.timeMs
      ? { choice: 'endTime', endTimeText: formatTime(endMs) }
      : OPEN_PLAN;
  });
  const plan = resolvePlan(planInput, status.timeMs);
  const saveAction = useAsyncAction(async () => {
    const plannedEndAt = plan?.endMs ? formatTimestamp(plan.endMs) : null;
    await parking.updateSession({ type: 'plannedEndChanged', plannedEndAt });
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('plan.change')}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.save')} isDisabled={!plan} onPress={saveAction.run} />
      }
    >
      <Section>
        <Text color="textMuted">{t('plan.fromNow')}</Text>
        <PlannedEndFields
          value={planInput}
          onChange={setPlanInput}
          timeMs={status.timeMs}
          operatorEnd={status.operatorEnd}
        />
        {plan?.endMs ? (
          <Text weight="medium">
            {t('plan.until', {
              time: formatDeadline(Math.min(plan.endMs, getKnownEndMs(status.operatorEnd))),
            })}
          </Text>
        ) : null}
      </Section>
    </BottomSheet>
  );
}

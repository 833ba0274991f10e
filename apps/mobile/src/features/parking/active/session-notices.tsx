import { composeStartMessage, composeStopMessage, type ParkingSession } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Banner, Button, useAsyncAction, useConfirm } from '../../../ui';
import { QuestionPanel } from '../components/question-panel';
import { useParkingService } from '../context';
import { formatSmsNumber } from '../format-sms-number';
import type { SessionStatus } from './use-session-status';

interface SessionNoticesProps {
  session: ParkingSession;
  status: SessionStatus;
}

/** Shows the session's unconfirmed states, and the action that each requires. */
export function SessionNotices({ session, status }: SessionNoticesProps) {
  const { t } = useTranslation('parking');
  if (session.state === 'failed') return <FailureNotice />;
  if (session.state !== 'active') return <MessageQuestion session={session} />;
  if (session.unansweredStopAt !== null) {
    return (
      <QuestionPanel
        title={t('unansweredStop.title')}
        message={t('unansweredStop.message')}
        answers={[{ label: t('unansweredStop.received'), event: { type: 'stopReplyReceived' } }]}
      />
    );
  }
  return (
    <>
      <DeadlineBanner session={session} status={status} />
      {!session.isStartConfirmed && (
        <QuestionPanel
          title={t('startReply.title')}
          message={t('startReply.message')}
          answers={[
            { label: t('startReply.received'), event: { type: 'startReplyReceived' } },
            { label: t('startReply.missing'), event: { type: 'startReplyMissing' } },
          ]}
        />
      )}
    </>
  );
}

function DeadlineBanner({ session, status: { phase, operatorEnd } }: SessionNoticesProps) {
  const { t } = useTranslation('parking');
  const { formatDeadline } = useCompactDateFormatter();
  if (phase === 'overdue' && session.plannedEndAt !== null) {
    const time = formatDeadline(Date.parse(session.plannedEndAt));
    return <Banner tone="danger" message={t('active.overdue', { time })} />;
  }
  if (phase !== 'probablyEnded') return null;
  const time = formatDeadline(operatorEnd.timeMs);
  return (
    <Banner tone="danger" message={t(`active.probablyEnded.${operatorEnd.reason}`, { time })} />
  );
}

function MessageQuestion({ session }: { session: ParkingSession }) {
  const { t } = useTranslation('parking');
  const isStart = session.state === 'sending';
  const { text, phoneNumber } = (isStart ? composeStartMessage : composeStopMessage)(session);
  return (
    <QuestionPanel
      title={t(isStart ? 'verify.startTitle' : 'verify.stopTitle')}
      message={t('verify.message', { text, phoneNumber: formatSmsNumber(phoneNumber) })}
      answers={[
        { label: t('verify.sent'), event: { type: 'messageVerified', wasSent: true } },
        { label: t('verify.notSent'), event: { type: 'messageVerified', wasSent: false } },
      ]}
    />
  );
}

function FailureNotice() {
  const { t } = useTranslation('parking');
  const { updateSession } = useParkingService();
  const requestConfirmation = useConfirm();
  const confirmReplyAction = useAsyncAction(() => updateSession({ type: 'startReplyReceived' }));
  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('failed.discardTitle'),
      message: t('failed.discardMessage'),
      confirmLabel: t('failed.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await updateSession({ type: 'discarded' });
  });
  return (
    <>
      <Banner tone="danger" message={t('failed.message')} />
      <Button label={t('failed.startOver')} variant="secondary" onPress={discardAction.run} />
      <Button label={t('failed.replyReceived')} variant="text" onPress={confirmReplyAction.run} />
    </>
  );
}

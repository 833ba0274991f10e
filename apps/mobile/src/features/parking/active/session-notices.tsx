import type { ParkingSession } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Banner, Button, useAsyncAction, useConfirm } from '../../../ui';
import { QuestionPanel, type Answer } from '../components/question-panel';
import { StopQuestion } from '../components/stop-question';
import { useParkingService } from '../context';
import { formatSmsNumber } from '../format-sms-number';
import type { SessionStatus } from './use-session-status';

interface SessionNoticesProps {
  session: ParkingSession;
  status: SessionStatus;
}

/** Shows the session's unconfirmed states, and the action that each requires. */
export function SessionNotices({ session, status }: SessionNoticesProps) {
  if (session.state === 'failed') {
    return <FailureNotice mayBeBilled={session.costAccuracy !== 'exact'} />;
  }
  if (session.state === 'stopping' || session.unansweredStopAt !== null) {
    return <StopQuestion session={session} />;
  }
  return (
    <>
      <DeadlineBanner session={session} status={status} />
      {!session.isStartConfirmed && <StartQuestion session={session} />}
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
  if (phase !== 'probablyEnded' || !operatorEnd) return null;
  const time = formatDeadline(operatorEnd.timeMs);
  return (
    <Banner tone="danger" message={t(`active.probablyEnded.${operatorEnd.reason}`, { time })} />
  );
}

/** The one question after the start SMS. A confirmation also settles whether it was sent. */
function StartQuestion({ session }: { session: ParkingSession }) {
  const { t } = useTranslation('parking');
  const otherAnswers: Answer[] =
    session.state === 'sending'
      ? [
          { label: t('answers.waiting'), event: { type: 'messageVerified', wasSent: true } },
          { label: t('answers.notSent'), event: { type: 'messageVerified', wasSent: false } },
        ]
      : [{ label: t('answers.noReply'), event: { type: 'startReplyMissing' } }];
  return (
    <QuestionPanel
      title={t('startReply.title')}
      message={t('startReply.message', { phoneNumber: formatSmsNumber(session.smsNumber) })}
      answers={[
        { label: t('answers.confirmed'), event: { type: 'startReplyReceived' } },
        { label: t('answers.rejected'), event: { type: 'startRejected' } },
        ...otherAnswers,
      ]}
    />
  );
}

function FailureNotice({ mayBeBilled }: { mayBeBilled: boolean }) {
  const { t } = useTranslation('parking');
  const { updateSession } = useParkingService();
  const requestConfirmation = useConfirm();
  const confirmReplyAction = useAsyncAction(() => updateSession({ type: 'startReplyReceived' }));
  const discardAction = useAsyncAction(async () => {
    const isConfirmed =
      !mayBeBilled ||
      (await requestConfirmation({
        title: t('failed.discardTitle'),
        message: t('failed.discardMessage'),
        confirmLabel: t('failed.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) await updateSession({ type: 'discarded' });
  });
  return (
    <>
      <Banner
        tone="danger"
        title={t('failed.title')}
        message={t(mayBeBilled ? 'failed.uncertainMessage' : 'failed.message')}
      />
      <Button label={t('failed.startOver')} variant="secondary" onPress={discardAction.run} />
      <Button label={t('failed.replyReceived')} variant="text" onPress={confirmReplyAction.run} />
    </>
  );
}

import { findSentStop, formatPlate, type ParkingSession } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { formatSmsNumber } from '../format-sms-number';
import { useQuoteFormatter } from '../use-quote-formatter';
import { QuestionPanel, type Answer } from './question-panel';

/** Within this span, the time at which a STOP left is not worth an answer of its own. */
const MAX_IGNORED_SEND_SPAN_MS = 2 * MINUTE_MS;

/** The one question after a STOP. A confirmation also settles whether and when it was sent. */
export function StopQuestion({ session }: { session: ParkingSession }) {
  const { t } = useTranslation('parking');
  const { formatDuration } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const formatQuote = useQuoteFormatter();
  const stop = findSentStop(session);
  if (!stop) return null;

  const earliestMs = Date.parse(stop.earliestAt);
  const sentMs = Date.parse(stop.sentAt);
  const confirmations: Answer[] =
    sentMs - earliestMs > MAX_IGNORED_SEND_SPAN_MS
      ? [sentMs, earliestMs].map((timeMs) => ({
          label: t('answers.stoppedAt', { time: formatDeadline(timeMs) }),
          event: { type: 'stopReplyReceived', wasSentEarlier: timeMs === earliestMs },
        }))
      : [{ label: t('answers.confirmed'), event: { type: 'stopReplyReceived' } }];
  const rejections: Answer[] = session.isStartConfirmed
    ? []
    : [{ label: t('answers.neverStarted'), event: { type: 'startRejected' } }];

  if (session.pendingStop) {
    const isPrecaution = session.pendingStop.previousState === 'failed';
    const verifications: Answer[] = [
      {
        label: t(isPrecaution ? 'answers.sent' : 'answers.waiting'),
        event: { type: 'messageVerified', wasSent: true },
      },
      { label: t('answers.notSent'), event: { type: 'messageVerified', wasSent: false } },
    ];
    return (
      <QuestionPanel
        title={t(isPrecaution ? 'verify.stopTitle' : 'stopReply.title')}
        message={t('stopReply.unverified', { phoneNumber: formatSmsNumber(session.smsNumber) })}
        answers={isPrecaution ? verifications : [...confirmations, ...verifications, ...rejections]}
      />
    );
  }
  if (session.endAt === null) {
    return (
      <QuestionPanel
        title={t('unansweredStop.title')}
        message={t('unansweredStop.message')}
        answers={[{ label: t('unansweredStop.received'), event: { type: 'stopReplyReceived' } }]}
      />
    );
  }
  return (
    <QuestionPanel
      title={t('stopReply.title')}
      message={t('stopReply.message', {
        plate: formatPlate(session.plate),
        duration: formatDuration(Date.parse(session.endAt) - Date.parse(session.startAt)),
        cost: formatQuote(
          {
            cost: session.costEstimate,
            isUpperBound: session.costAccuracy === 'unknownHours',
          },
          session.isTariffCurrent,
        ),
      })}
      answers={[
        ...confirmations,
        { label: t('answers.noReply'), event: { type: 'stopReplyMissing' } },
        ...rejections,
      ]}
    />
  );
}

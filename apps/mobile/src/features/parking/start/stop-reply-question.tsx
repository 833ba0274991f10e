import { formatPlate } from '@guide/core/parking';
import { HOUR_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { Section } from '../../../ui';
import { QuestionPanel } from '../components/question-panel';
import { useLatestSession } from '../use-parking-state';

const MAX_QUESTION_AGE_MS = 12 * HOUR_MS;

export function StopReplyQuestion({ timeMs }: { timeMs: number }) {
  const { t } = useTranslation('parking');
  const { formatDuration, formatPrice } = useFormatter();
  const session = useLatestSession();
  if (!session?.endAt || session.isClosed) return null;
  const endMs = Date.parse(session.endAt);
  if (timeMs - endMs > MAX_QUESTION_AGE_MS) return null;

  return (
    <Section>
      <QuestionPanel
        title={t('stopReply.title')}
        message={t('stopReply.message', {
          plate: formatPlate(session.plate),
          duration: formatDuration(endMs - Date.parse(session.startAt)),
          cost: formatPrice(session.costEstimate),
        })}
        answers={[
          { label: t('stopReply.received'), event: { type: 'stopReplyReceived' } },
          { label: t('stopReply.missing'), event: { type: 'stopReplyMissing' } },
        ]}
      />
    </Section>
  );
}

import type { Language } from '@guide/core/text';
import type { Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { enqueuePush } from '../push';

const TITLES = {
  hu: {
    approved: 'Jóváhagytuk a beküldésedet',
    rejected: 'Elutasítottuk a beküldésedet',
    removed: 'Eltávolítottuk a beküldésedet',
  },
  en: {
    approved: 'Your submission was approved',
    rejected: 'Your submission was rejected',
    removed: 'Your submission was removed',
  },
};

interface ModerationResult {
  userId: string;
  status: keyof (typeof TITLES)[Language];
  /** The name of the content. */
  title: string;
  reason?: string;
  /** The app route that shows the result. */
  path?: string;
}

export function notifyAuthor(
  transaction: Transaction,
  { userId, status, title, reason, path = '/submissions' }: ModerationResult,
  clock: Clock,
): Promise<void> {
  const body = [title, reason].filter(Boolean).join(': ');
  const texts = { hu: { title: TITLES.hu[status], body }, en: { title: TITLES.en[status], body } };
  return enqueuePush(transaction, { userId, channel: 'moderation', path, texts }, clock);
}

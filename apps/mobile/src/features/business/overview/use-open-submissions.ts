import { isPromotionActive } from '@guide/core/promotions';
import type { SubmissionType } from '@guide/core/submissions';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useOwnSubmissions } from '../../submissions';

const BUSINESS_TYPES: readonly SubmissionType[] = ['listing', 'revision', 'claim', 'promotion'];

/** Lists the owner's submissions that no shop or live promotion represents. */
export function useOpenSubmissions() {
  const timeMs = useCurrentTimeMs();
  const { submissions, query } = useOwnSubmissions();
  const openSubmissions = submissions.filter(({ content, status }) =>
    // A removal cannot be dismissed, so it is listed only until the promotion would have ended.
    status === 'removed'
      ? content.type === 'promotion' && isPromotionActive(content.promotion, timeMs)
      : status !== 'approved' && BUSINESS_TYPES.includes(content.type),
  );
  return { openSubmissions, query };
}

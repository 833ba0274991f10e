import type { SubmissionType } from '@guide/core/moderation';
import type { OwnSubmission } from '../../submissions';

const BUSINESS_TYPES: readonly SubmissionType[] = ['listing', 'revision', 'claim', 'promotion'];

/** Returns whether `submission` concerns a business and has no shop or live promotion to stand for it. */
export function isOpenBusinessSubmission({ content: { type }, status }: OwnSubmission): boolean {
  if (status === 'removed') return type === 'promotion';
  return status !== 'approved' && BUSINESS_TYPES.includes(type);
}

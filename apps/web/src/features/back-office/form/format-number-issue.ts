import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Returns a message with the bound of the schema that a number violates. */
export function formatNumberIssue(
  issue: z.core.$ZodRawIssue,
  t: TFunction<'backOffice'>,
): string | undefined {
  if (typeof issue.input !== 'number') return undefined;
  switch (issue.code) {
    case 'too_big':
      return t(`validation.${issue.inclusive ? 'atMost' : 'below'}`, { bound: issue.maximum });
    case 'too_small':
      return t(`validation.${issue.inclusive ? 'atLeast' : 'above'}`, { bound: issue.minimum });
    case 'invalid_type':
      return t('validation.integer');
    default:
      return t('validation.outOfRange');
  }
}

import { parseEndTimeMs } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';

export interface PlanInput {
  /** A number is a duration in minutes. */
  choice: 'open' | 'endTime' | number;
  endTimeText: string;
}

export const OPEN_PLAN: PlanInput = { choice: 'open', endTimeText: '' };

/** Returns `null` if the end time is invalid. An open-ended plan has no `endMs`. */
export function resolvePlan(
  { choice, endTimeText }: PlanInput,
  timeMs: number,
): { endMs: number | null } | null {
  if (choice === 'open') return { endMs: null };
  const endMs =
    choice === 'endTime' ? parseEndTimeMs(endTimeText, timeMs) : timeMs + choice * MINUTE_MS;
  return endMs === null ? null : { endMs };
}

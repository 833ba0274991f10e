import { getSessionProgress, type ParkingSession, type SessionProgress } from '@guide/core/parking';
import { SECOND_MS } from '@guide/core/time';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import type { Tone } from '../../../ui';
import { useSwappedDays } from '../use-parking-state';

const STATUS_TONES = {
  sending: 'warning',
  unconfirmed: 'warning',
  active: 'success',
  overdue: 'danger',
  probablyEnded: 'danger',
  possiblyEnded: 'danger',
  stopping: 'warning',
  stopUnanswered: 'danger',
  failed: 'danger',
} satisfies Record<string, Tone>;

export interface SessionStatus extends SessionProgress {
  name: keyof typeof STATUS_TONES;
  tone: Tone;
  timeMs: number;
}

function getStatusName(
  { state, isStartConfirmed, unansweredStopAt }: ParkingSession,
  { phase, operatorEnd }: SessionProgress,
): SessionStatus['name'] {
  if (state === 'sending' || state === 'stopping' || state === 'failed') return state;
  if (unansweredStopAt !== null) return 'stopUnanswered';
  if (phase === 'probablyEnded' && operatorEnd?.reason === 'usualLimit') return 'possiblyEnded';
  if (phase !== 'onTime') return phase;
  return isStartConfirmed ? 'active' : 'unconfirmed';
}

/** Returns the status of an unresolved session, updated every second. */
export function useSessionStatus(session: ParkingSession): SessionStatus {
  const timeMs = useCurrentTimeMs(SECOND_MS);
  const progress = getSessionProgress(session, { timeMs, swappedDays: useSwappedDays() });
  const name = getStatusName(session, progress);
  return { ...progress, name, tone: STATUS_TONES[name], timeMs };
}

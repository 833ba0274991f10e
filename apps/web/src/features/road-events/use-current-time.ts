import { SECOND_MS } from '@guide/core/time';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

export function useCurrentTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useInterval(() => setTimeMs(Date.now()), TICK_INTERVAL_MS, { autoInvoke: true });
  return timeMs;
}

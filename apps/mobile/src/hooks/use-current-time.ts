import { MINUTE_MS } from '@guide/core/time';
import { useEffect, useState } from 'react';
import { useRuntime } from './use-runtime';

/** Returns the clock's time, updated every `intervalMs` and on each return to the foreground. */
export function useCurrentTimeMs(intervalMs = MINUTE_MS): number {
  const { clock, device } = useRuntime().platform;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTimeMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = device.addForegroundListener(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, device, intervalMs]);

  return timeMs;
}

import { SECOND_MS } from '@guide/core/time';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { formatClockTime, type PanelProps } from './controls';
import { NETWORK_LABELS } from './device-controls';

/** Shows the device's clock, which the panel and fast playback move, and its network. */
export function StatusBar({ simulator: { services, stores } }: PanelProps) {
  const { clock } = services;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const { mode } = useStore(stores.network);
  const { isInForeground } = useStore(stores.device);
  const { openNavigatorId } = useStore(stores.links);

  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(clock.getTimeMs()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  return (
    <div className="status-bar" data-background={!isInForeground && !openNavigatorId}>
      <time>{formatClockTime(timeMs, 'short')}</time>
      {!isInForeground && <span>The app is in the background</span>}
      <span>{NETWORK_LABELS[mode]}</span>
    </div>
  );
}

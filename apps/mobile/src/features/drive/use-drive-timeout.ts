import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useDriveService } from './context';

/**
 * Reports a drive that ended by itself while its screen was open, until the driver resumes it there
 * or through the notification's link, `/drive?resume=<time of the end>`.
 */
export function useDriveTimeout() {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const timedOutAtMs = useStore(useDriveService().store, (state) => state.timedOutAtMs);
  const [resumedTimeoutMs, setResumedTimeoutMs] = useState(timedOutAtMs);
  return {
    hasTimedOut: ![null, resumedTimeoutMs, Number(resume)].includes(timedOutAtMs),
    resumeDrive: () => setResumedTimeoutMs(timedOutAtMs),
  };
}

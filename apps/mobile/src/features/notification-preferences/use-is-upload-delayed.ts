import { SECOND_MS } from '@guide/core/time';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePreferenceService } from './context';

const NORMAL_UPLOAD_DURATION_MS = 2 * SECOND_MS;

/** Returns whether a change has been pending for longer than the expected upload duration. */
export function useIsUploadDelayed(): boolean {
  const { hasUnsentChanges } = useStore(usePreferenceService().store);
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasUnsentChanges) return;
    const timer = setTimeout(() => setIsDelayed(true), NORMAL_UPLOAD_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasUnsentChanges]);

  return isDelayed;
}

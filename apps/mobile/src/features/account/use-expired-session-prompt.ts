import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';

/** On other routes the prompt could cover an alert, a barcode or a parking payment. */
const INTERRUPTIBLE_PATHS = ['/', '/cards', '/discover', '/account'];

/** Opens sign-in once after the server has rejected the session. */
export function useExpiredSessionPrompt(): void {
  const { platform, session } = useRuntime();
  const isExpired = useStore(session.store, (state) => state.isExpired);
  const canInterrupt = INTERRUPTIBLE_PATHS.includes(usePathname());

  useEffect(() => {
    if (!isExpired || !canInterrupt) return;
    router.push('/sign-in?reason=expired');
    session.acknowledgeExpiry().catch(platform.reportError);
  }, [canInterrupt, isExpired, platform, session]);
}

import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../hooks/use-runtime';
import type { Haptics } from '../../platform/haptics/haptics';

// The defaults serve the startup error screen, which has no runtime.
const HapticsContext = createContext<Haptics>({ playFeedback: () => undefined });
const ReducedMotionContext = createContext(true);

export function useHaptics(): Haptics {
  return useContext(HapticsContext);
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

/** Provides the phone's haptics and its setting for reduced motion. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { haptics, reportError } = useRuntime().platform;
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, reportError);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, [reportError]);

  return (
    <HapticsContext value={haptics}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </HapticsContext>
  );
}

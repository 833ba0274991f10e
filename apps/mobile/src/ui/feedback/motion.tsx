import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useIsMotionReduced } from './feedback-provider';

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver: true };
const SLIDE_OFFSETS_DP = { top: -24, bottom: 24 };

/** Returns a value that moves to each new `targetValue`, or jumps to it when motion is reduced. */
export function useTransitionValue(
  targetValue: number,
  initialValue = targetValue,
): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const targetRef = useRef(isMotionReduced ? targetValue : initialValue);
  const [value] = useState(() => new Animated.Value(targetRef.current));

  useEffect(() => {
    if (targetRef.current === targetValue) return;
    targetRef.current = targetValue;
    if (isMotionReduced) value.setValue(targetValue);
    else Animated.timing(value, { ...TRANSITION, toValue: targetValue }).start();
  }, [value, targetValue, isMotionReduced]);
  return value;
}

/** A view that slides into place when it mounts. It does not fade, so it is legible at once. */
export function SlideIn({
  from,
  style,
  ...props
}: ViewProps & { from: keyof typeof SLIDE_OFFSETS_DP }) {
  const translateY = useTransitionValue(0, SLIDE_OFFSETS_DP[from]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}

import type { NativeTouchEvent } from 'react-native';

/** The systems allow 300 ms from a release to the next touch. This is from release to release. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS_DP = 32;

/** An activation by a screen reader or a keyboard has no position. */
type Tap = Partial<Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>> & {
  /** The system's own count of consecutive clicks. A touch event has none. */
  detail?: number;
};

// Shared by all controls: the first tap often moves another control under the finger, such as the
// next row of a list, the next screen's button or a dialog's backdrop.
let previousTap: Tap = {};
let hasPressedRepeatable = false;

function isRepeatedTap(tap: Tap): boolean {
  if (tap.detail) return tap.detail > 1;
  const getDelta = (key: keyof Tap) => (tap[key] ?? NaN) - (previousTap[key] ?? NaN);
  return (
    getDelta('timestamp') < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(getDelta('pageX'), getDelta('pageY')) < DOUBLE_TAP_RADIUS_DP
  );
}

/**
 * Wraps the `onPress` of a `Pressable`, so that a double tap acts as one tap. With `isRepeatable`,
 * as for a stepper or a toggle, every tap counts unless the sequence began on an ordinary control.
 */
export function ignoreRepeatedTaps(
  onPress: () => void,
  { isRepeatable = false } = {},
): (event?: { nativeEvent: Tap }) => void {
  return (event) => {
    const tap = event?.nativeEvent ?? {};
    const isPress = !isRepeatedTap(tap) || (isRepeatable && hasPressedRepeatable);
    previousTap = tap;
    hasPressedRepeatable = isPress && isRepeatable;
    if (isPress) onPress();
  };
}

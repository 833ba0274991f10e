import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

const ACTIVATION_DISTANCE_DP = 16;
const SWIPE_DISTANCE_DP = 80;
/** The swipe's velocity, multiplied by this duration, is added to its distance. */
const FLICK_PROJECTION_MS = 100;
const EDGE_DRAG_RATIO = 0.25;

interface PageHandlers {
  /** Omitted on the first page. */
  onPrevious?: () => void;
  /** Omitted on the last page. */
  onNext?: () => void;
}

// react-native-gesture-handler would add 1 MB of bytecode, since it imports Reanimated.
function createSwipeResponder(translateX: Animated.Value, handlersRef: { current: PageHandlers }) {
  const selectHandler = (distance: number) =>
    handlersRef.current[distance > 0 ? 'onPrevious' : 'onNext'];
  const resetPosition = () =>
    Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();

  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > ACTIVATION_DISTANCE_DP && Math.abs(dy) < ACTIVATION_DISTANCE_DP,
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_, { dx }) =>
      translateX.setValue(dx * (selectHandler(dx) ? 1 : EDGE_DRAG_RATIO)),
    onPanResponderRelease(_, { dx, vx }) {
      const distance = dx + vx * FLICK_PROJECTION_MS;
      const changePage = selectHandler(distance);
      if (changePage && Math.abs(distance) >= SWIPE_DISTANCE_DP) {
        changePage();
        translateX.setValue(-Math.sign(distance) * 2 * SWIPE_DISTANCE_DP);
      }
      resetPosition();
    },
    onPanResponderTerminate: resetPosition,
  });
}

/** Renders one page at a time, so that a scanner cannot read an adjacent card's barcode. */
export function SwipeArea({ children, ...handlers }: PageHandlers & { children: ReactNode }) {
  const [translateX] = useState(() => new Animated.Value(0));
  // A responder holds the state of its gesture, so it must outlive a render.
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const [responder] = useState(() => createSwipeResponder(translateX, handlersRef));

  return (
    <View style={styles.area} {...responder.panHandlers}>
      <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1 } });

import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE_DP = 16;
const SWIPE_DISTANCE_DP = 80;
/** A flick counts with the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const EDGE_DRAG_RATIO = 0.25;

interface SwipeAreaProps {
  /** Omitted on the first page. */
  onPrevious?: () => void;
  /** Omitted on the last page. */
  onNext?: () => void;
  children: ReactNode;
}

/** Holds one page at a time, so that a scanner never sees a neighbouring card's barcode. */
export function SwipeArea({ onPrevious, onNext, children }: SwipeAreaProps) {
  const [translateX] = useState(() => new Animated.Value(0));
  const selectHandler = (distance: number) => (distance > 0 ? onPrevious : onNext);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .failOffsetY([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onUpdate(({ translationX }) =>
      translateX.setValue(translationX * (selectHandler(translationX) ? 1 : EDGE_DRAG_RATIO)),
    )
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const changePage = selectHandler(distance);
      if (isCompleted && changePage && Math.abs(distance) >= SWIPE_DISTANCE_DP) {
        changePage();
        translateX.setValue(-Math.sign(distance) * 2 * SWIPE_DISTANCE_DP);
      }
      Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1 } });

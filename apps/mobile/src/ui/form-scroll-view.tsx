import { createContext, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from './theme';

/** With `autoFocus`, a field gets the focus before its ref is set. */
type FieldRef = RefObject<View | null>;

/** Receives the field that has the focus, and `null` when it loses it. */
export const FocusedFieldContext = createContext<((fieldRef: FieldRef | null) => void) | null>(
  null,
);

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused field and its hint or error in view when the keyboard shrinks the viewport.
 * iOS alone would leave it behind the footer, and Android would reveal only the cursor.
 */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef | null>(null);
  const offsetRef = useRef(0);
  const setFocusedField = useCallback((fieldRef: FieldRef | null) => {
    focusedFieldRef.current = fieldRef;
  }, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const field = focusedFieldRef.current?.current;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = Math.min(y, y + height + SPACING.md - layout.height);
      if (offsetRef.current < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

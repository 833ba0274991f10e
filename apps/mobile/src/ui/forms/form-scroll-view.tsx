import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, SPACING } from '../theme';

/** With `autoFocus`, a field gets the focus before its ref is set. */
type FieldRef = RefObject<View | null>;

/** Receives the focused field, and `null` on blur. */
export const FocusedFieldContext = createContext<((fieldRef: FieldRef | null) => void) | null>(
  null,
);

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  /** Each change of this value scrolls to the top. */
  scrollResetKey?: string;
  children: ReactNode;
}

/**
 * Keeps the focused field and its hint or error in view when the keyboard shrinks the viewport.
 * By default, iOS would leave it under the footer, and Android would reveal only the cursor.
 */
export function FormScrollView({ contentStyle, scrollResetKey, children }: FormScrollViewProps) {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef | null>(null);
  const offsetRef = useRef(0);
  const setFocusedField = useCallback((fieldRef: FieldRef | null) => {
    focusedFieldRef.current = fieldRef;
  }, []);

  useEffect(() => {
    if (offsetRef.current > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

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
      // Content without a focusable control must be scrollable by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
        setIsScrolled(offsetRef.current > 0);
      }}
      onLayout={revealFocusedField}
      style={[styles.viewport, isScrolled && styles.scrolledViewport]}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: 'transparent' },
  scrolledViewport: { borderTopColor: colors.border },
  content: { flexGrow: 1 },
}));

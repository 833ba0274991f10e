import { SECOND_MS } from '@guide/core/time';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../hooks/create-required-context';
import type { Action } from '../controls/button';
import { ignoreRepeatedTaps } from '../controls/ignore-repeated-taps';
import { FIXED_TEXT_MAX_FONT_SCALE, Text } from '../text';
import { FLOATING_SHADOW, PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../theme';
import { useHaptics } from './feedback-provider';
import { SlideIn } from './motion';

const SHORT_DURATION_MS = 4 * SECOND_MS;
const LONG_DURATION_MS = 8 * SECOND_MS;

interface ToastOptions {
  message: string;
  action?: Action;
  isError?: boolean;
}

/** `useToast` returns a function that shows a toast, replacing the current one. */
const [ToastContext, useToast] =
  createRequiredContext<(options: ToastOptions) => void>('ToastContext');

interface ToastOutlets {
  renderToast: (isInline?: boolean) => ReactNode;
  /** The mounted outlets, from bottom to top. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ToastOutletsContext = createContext<ToastOutlets | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const { playFeedback } = useHaptics();
  const renderToast = (isInline?: boolean) =>
    toast && <Toast {...toast} isInline={isInline} onDismiss={() => setToast(null)} />;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    playFeedback(toast.isError ? 'error' : 'success');
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, playFeedback]);

  return (
    <ToastContext value={setToast}>
      <ToastOutletsContext value={{ renderToast, outletIds, setOutletIds }}>
        {children}
      </ToastOutletsContext>
      {outletIds.length === 0 && renderToast()}
    </ToastContext>
  );
}

/**
 * The latest mounted outlet shows the toast instead of the provider. A modal needs one, since it is a
 * window above the provider. With `isInline`, the toast is laid out in place and covers nothing.
 */
export function ToastOutlet({ isInline }: { isInline?: boolean }) {
  const outletId = useId();
  const outlets = useContext(ToastOutletsContext);
  if (!outlets) throw new Error('ToastOutlet requires a ToastProvider');
  const { renderToast, outletIds, setOutletIds } = outlets;

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return outletIds.at(-1) === outletId ? renderToast(isInline) : null;
}

export { useToast };

interface ToastProps extends ToastOptions {
  isInline?: boolean;
  onDismiss: () => void;
}

/** By default it floats at the top, where neither the keyboard, a sheet nor the main action is. */
function Toast({ message, action, isError, isInline, onDismiss }: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const textProps = {
    color: isError ? 'onDanger' : 'background',
    maxFontSizeMultiplier: FIXED_TEXT_MAX_FONT_SCALE,
  } as const;
  return (
    <SlideIn
      from={isInline ? 'bottom' : 'top'}
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        !isInline && [styles.floating, { top: insets.top, left: insets.left, right: insets.right }],
        { backgroundColor: isError ? colors.danger : colors.text },
      ]}
    >
      <View style={styles.message}>
        <Text {...textProps}>{message}</Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={ignoreRepeatedTaps(() => {
            onDismiss();
            action.onPress();
          })}
          style={({ pressed }) => [styles.action, pressed && PRESSED_STYLE]}
        >
          <Text weight="bold" {...textProps}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', margin: SPACING.sm },
  toast: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET.regular,
    borderRadius: RADIUS.control,
    pointerEvents: 'box-none',
    ...FLOATING_SHADOW,
  },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: { maxWidth: '50%', justifyContent: 'center', paddingHorizontal: SPACING.lg },
});

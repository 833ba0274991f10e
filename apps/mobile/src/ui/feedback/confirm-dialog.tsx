import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Button } from '../controls/button';
import { Overlay } from '../layout/overlay';
import { FIXED_TEXT_MAX_FONT_SCALE, MaxFontScaleContext, Text } from '../text';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  ThemeProvider,
  useTheme,
  type ColorScheme,
} from '../theme';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest {
  options: ConfirmOptions;
  colorScheme: ColorScheme;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<((request: ConfirmRequest) => void) | null>(null);

/** Shows the requested dialogs one at a time, in order. */
export function ConfirmDialogProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const addRequest = useCallback(
    (request: ConfirmRequest) => setRequests((previous) => [...previous, request]),
    [],
  );
  const [activeRequest] = requests;
  // iOS cannot present a composer or a share sheet from a modal that is closing, and reports no
  // error. So the answer waits there until the dialog has gone.
  const [pendingAnswer, setPendingAnswer] = useState<boolean | null>(null);

  function resolveRequest(isConfirmed: boolean): void {
    setPendingAnswer(null);
    setRequests((previous) => previous.filter((request) => request !== activeRequest));
    activeRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={addRequest}>
      {children}
      {activeRequest && (
        <ThemeProvider colorScheme={activeRequest.colorScheme}>
          <ConfirmDialog
            {...activeRequest.options}
            onResult={Platform.OS === 'ios' ? setPendingAnswer : resolveRequest}
            onDismissed={pendingAnswer === null ? undefined : () => resolveRequest(pendingAnswer)}
          />
        </ThemeProvider>
      )}
    </ConfirmContext>
  );
}

/**
 * Returns a function that opens a confirmation dialog. Dismissing the dialog resolves to `false`.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const addRequest = useContext(ConfirmContext);
  const { colorScheme } = useTheme();
  if (!addRequest) throw new Error('useConfirm requires a ConfirmDialogProvider');
  return useCallback(
    (options) => new Promise((resolve) => addRequest({ options, colorScheme, resolve })),
    [addRequest, colorScheme],
  );
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
  onDismissed,
}: ConfirmOptions & { onResult: (isConfirmed: boolean) => void; onDismissed?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay
      label={title}
      onClose={() => onResult(false)}
      onDismissed={onDismissed}
      style={styles.overlay}
    >
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
        </ScrollView>
        <View style={styles.actions}>
          <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => onResult(false)}
            />
          </MaxFontScaleContext>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    paddingVertical: SPACING.xl,
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
}));

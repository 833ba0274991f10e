import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { ConfirmDialog, ConfirmDialogProvider } from '../feedback/confirm-dialog';
import { SlideIn } from '../feedback/motion';
import { FormScrollView } from '../forms/form-scroll-view';
import { PendingInputProvider } from '../forms/pending-input';
import { useDiscardConfirmOptions } from '../forms/use-discard-guard';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { FooterContent } from './footer-content';
import { Overlay } from './overlay';

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Requests confirmation before `onClose`. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  /** Full-bleed, as in `Screen`. Mounted only while the sheet is open. */
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  title,
  onClose,
  hasUnsavedInput,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const discardConfirmOptions = useDiscardConfirmOptions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!isOpen) return null;

  const requestClose = hasUnsavedInput ? () => setIsConfirmingDiscard(true) : onClose;

  function handleDiscardResult(isConfirmed: boolean): void {
    setIsConfirmingDiscard(false);
    if (isConfirmed) onClose();
  }

  return (
    <Overlay
      label={title}
      onClose={requestClose}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.lg }]}
    >
      {/* iOS presents a second modal only from inside the first. */}
      <ConfirmDialogProvider>
        <SlideIn
          from="bottom"
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('actions.close')}
              color="textMuted"
              onPress={requestClose}
            />
          </View>
          <PendingInputProvider>
            <FormScrollView>{children}</FormScrollView>
            {footer ? (
              <View style={styles.footer}>
                <FooterContent>{footer}</FooterContent>
              </View>
            ) : null}
          </PendingInputProvider>
        </SlideIn>
      </ConfirmDialogProvider>
      {isConfirmingDiscard && (
        <ConfirmDialog {...discardConfirmOptions} onResult={handleDiscardResult} />
      )}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));

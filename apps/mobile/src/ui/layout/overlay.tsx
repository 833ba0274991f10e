import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ignoreRepeatedTaps } from '../controls/ignore-repeated-taps';
import { ToastOutlet } from '../feedback/toast';
import { MaxFontScaleContext } from '../text';
import { createThemedStyles } from '../theme';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  /** Setting it hides the layer. iOS calls it once the layer has gone; Android never does. */
  onDismissed?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tells the enclosing overlay whether a nested one covers it. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** A modal layer that closes on a press outside its content and on Android's back button. */
export function Overlay({ label, onClose, onDismissed, style, children }: OverlayProps) {
  const styles = useStyles();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(CoverContext);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      visible={!onDismissed}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoreRepeatedTaps(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <CoverContext value={setIsCovered}>
          <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
        </CoverContext>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));

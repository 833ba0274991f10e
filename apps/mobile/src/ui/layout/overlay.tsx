import type { ReactNode } from 'react';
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

/** A modal layer that closes on a press outside its content and on Android's back button. */
export function Overlay({ label, onClose, onDismissed, style, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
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
        <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));

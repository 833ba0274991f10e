import type { CardContent } from '@guide/core/cards';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, SPACING, ThemeProvider } from '../../../ui';
import { BarcodePanel } from '../barcode/barcode-panel';

/** Rotates the barcode by 90°, independently of the system's auto-rotation setting. */
export function EnlargedBarcode({ card, onClose }: { card: CardContent; onClose: () => void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const panelWidth = useWindowDimensions().height - 2 * Math.max(top, bottom);
  return (
    <Modal
      aria-label={card.name}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme="light">
        <View style={styles.screen}>
          <View style={[styles.rotation, { width: panelWidth }]}>
            <BarcodePanel card={card} size="full" width={panelWidth} />
          </View>
          <IconButton
            icon={X}
            label={t('actions.close')}
            onPress={onClose}
            style={[styles.closeButton, { top: top + SPACING.xs }]}
          />
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#FFFFFF',
  },
  rotation: { transform: [{ rotate: '90deg' }] },
  closeButton: { position: 'absolute', right: SPACING.xs },
});

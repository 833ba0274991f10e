import { normalizeBarcodeScan } from '@guide/core/cards';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBarcodeScanner, type ScannerFailure } from '../../../platform/scanner/barcode-scanner';
import { Button, IconButton, RADIUS, Screen, Text } from '../../../ui';
import { FileSourceButtons, type ScannedCard } from './file-source-buttons';

interface ScanScreenProps {
  onScan: (card: ScannedCard) => void;
  /** Receives the failure when the user did not choose manual entry. */
  onManualEntry: (failure?: ScannerFailure) => void;
}

export function ScanScreen({ onScan, onManualEntry }: ScanScreenProps) {
  const { t } = useTranslation('wallet');
  const BarcodeScanner = useBarcodeScanner();
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  return (
    <Screen
      title={t('scan.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon={isTorchEnabled ? ZapOff : Zap}
          label={t(isTorchEnabled ? 'scan.torchOff' : 'scan.torchOn')}
          isRepeatable
          onPress={() => setIsTorchEnabled(!isTorchEnabled)}
        />
      }
      footer={
        <>
          <Text align="center" weight="medium">
            {t('scan.hint')}
          </Text>
          <FileSourceButtons onScan={onScan} />
          <Button
            variant="secondary"
            icon={Keyboard}
            label={t('scan.manualEntry')}
            onPress={onManualEntry}
          />
        </>
      }
    >
      <View style={styles.camera}>
        <BarcodeScanner
          isTorchEnabled={isTorchEnabled}
          onScan={(scan) => onScan(normalizeBarcodeScan(scan))}
          onFailure={onManualEntry}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.viewfinder} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  viewfinder: {
    width: '82%',
    aspectRatio: 1.3,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    // Dims everything outside the frame.
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.5)',
  },
});

import { BARCODE_SYMBOLOGIES } from '@guide/core/cards';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps } from './barcode-scanner';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_SYMBOLOGIES] };

export function ExpoBarcodeScanner({ isTorchEnabled, onScan, onFailure }: BarcodeScannerProps) {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    requestPermission().then(
      ({ granted }) => {
        if (!granted) reportFailure('denied');
      },
      () => reportFailure('unavailable'),
    );
  }, [requestPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchEnabled}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onScan}
      onMountError={() => onFailure('unavailable')}
    />
  );
}

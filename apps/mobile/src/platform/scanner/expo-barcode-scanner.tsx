import { BARCODE_SYMBOLOGIES, type BarcodeScan } from '@guide/core/cards';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps } from './barcode-scanner';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_SYMBOLOGIES] };

export function ExpoBarcodeScanner({ isTorchEnabled, onScan, onFailure }: BarcodeScannerProps) {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const reportFailure = useEffectEvent(onFailure);
  const scannedKeysRef = useRef(new Set<string>());

  useEffect(() => {
    requestPermission().then(
      ({ granted }) => {
        if (!granted) reportFailure('denied');
      },
      () => reportFailure('unavailable'),
    );
  }, [requestPermission]);

  /** One frame can misread a format without a check digit, so two scans must be equal. */
  function confirmScan(scan: BarcodeScan): void {
    const key = `${scan.type}:${scan.data}`;
    if (scannedKeysRef.current.has(key)) onScan(scan);
    scannedKeysRef.current.add(key);
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchEnabled}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={confirmScan}
      onMountError={() => onFailure('unavailable')}
    />
  );
}

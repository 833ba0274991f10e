import type { BarcodeScan } from '@guide/core/cards';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { PermissionStatus } from '../../src/platform/permission-status';
import type { BarcodeScannerComponent } from '../../src/platform/scanner/barcode-scanner';
import { ExpoBarcodeScanner } from '../../src/platform/scanner/expo-barcode-scanner';
import { createExpoImageScanner } from '../../src/platform/scanner/expo-image-scanner';
import type { ImageScanner } from '../../src/platform/scanner/image-scanner';

const BUTTON_COLOR = '#37474F';

/** Scan results in the format of each operating system. */
const SAMPLE_SCANS: Record<string, BarcodeScan> = {
  'Simulate EAN-13': { type: 'ean13', data: '5991234567894' },
  'Simulate UPC-A on iOS': { type: 'ean13', data: '036000291452' },
  'Simulate Code 39 on iOS': { type: 'org.iso.Code39', data: 'CLUB-4012345' },
  'Simulate QR on Android': { type: 'qr', data: 'Tűrő Ödön', raw: 'MECARD:N:Tűrő Ödön;;' },
  'Simulate binary Aztec on Android': { type: 'aztec', data: null, raw: '\u0002\ufffd7\ufffd' },
};

/** expo-camera would otherwise request its decoder from a CDN. */
async function configureLocalDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}

/** The production adapter, with the browser's file dialog and a local decoder. */
export function createBrowserImageScanner(): ImageScanner {
  const scanner = createExpoImageScanner(() => undefined);
  return {
    ...scanner,
    scanPickedImage: () => configureLocalDecoder().then(() => scanner.scanPickedImage()),
  };
}

/** Renders buttons for sample scans, and the production adapter on the computer's webcam. */
export function createBrowserBarcodeScanner(
  requestCameraPermission: () => Promise<PermissionStatus>,
): BarcodeScannerComponent {
  return function BrowserBarcodeScanner(props) {
    const [isWebcamEnabled, setIsWebcamEnabled] = useState(false);
    const reportFailure = useEffectEvent(props.onFailure);

    useEffect(() => {
      void requestCameraPermission().then((status) => {
        if (status !== 'granted') reportFailure('denied');
      });
    }, []);

    if (isWebcamEnabled) return <ExpoBarcodeScanner {...props} />;
    return (
      <View style={styles.controls}>
        {Object.entries(SAMPLE_SCANS).map(([title, scan]) => (
          <Button
            key={title}
            title={title}
            color={BUTTON_COLOR}
            onPress={() => props.onScan(scan)}
          />
        ))}
        <Button
          title="Use the webcam"
          color={BUTTON_COLOR}
          onPress={() => void configureLocalDecoder().then(() => setIsWebcamEnabled(true))}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  controls: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});

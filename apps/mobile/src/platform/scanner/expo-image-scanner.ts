import { BARCODE_SYMBOLOGIES, type BarcodeSymbology } from '@guide/core/cards';
import { scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';
import { PICKER_DIRECTORY_NAMES, pickImageUri } from '../photos/expo-image-source';
import type { ImageScanner } from './image-scanner';

/** Unlike the camera, and despite its declared type, Android reports ML Kit's numeric format here. */
const SYMBOLOGIES_BY_ML_KIT_FORMAT: Record<string, BarcodeSymbology> = {
  1: 'code128',
  2: 'code39',
  4: 'code93',
  8: 'codabar',
  16: 'datamatrix',
  32: 'ean13',
  64: 'ean8',
  128: 'itf14',
  256: 'qr',
  512: 'upc_a',
  1024: 'upc_e',
  2048: 'pdf417',
  4096: 'aztec',
};

export function createExpoImageScanner(deleteCacheDirectory: (name: string) => void): ImageScanner {
  return {
    isQrOnly: Platform.OS === 'ios',
    async scanPickedImage() {
      try {
        // `PhotoPicker` would shrink and compress the image, which merges narrow bars.
        const uri = await pickImageUri('library');
        if (!uri) return null;
        const scans = await scanFromURLAsync(uri, [...BARCODE_SYMBOLOGIES]);
        return scans.map((scan) => ({
          ...scan,
          type: SYMBOLOGIES_BY_ML_KIT_FORMAT[scan.type] ?? String(scan.type),
        }));
      } finally {
        PICKER_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
      }
    },
  };
}

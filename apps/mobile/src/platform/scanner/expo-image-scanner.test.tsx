import { normalizeBarcodeScan } from '@guide/core/cards';
import { expect, test } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';
import { deleteCacheDirectory } from '../cache-directory';
import { createExpoImageScanner } from './expo-image-scanner';

test('an image yields the codes that the system reads, and leaves no copy in the cache', async () => {
  const scanner = createExpoImageScanner(deleteCacheDirectory);

  const scans = await scanner.scanPickedImage();

  expect(scans?.map(normalizeBarcodeScan)).toEqual([
    { barcodeFormat: 'qr', barcodeValue: 'tel:123' },
    ...(scanner.isQrOnly ? [] : [{ barcodeFormat: 'ean13', barcodeValue: '5991234567894' }]),
  ]);
  expect(new Directory(Paths.cache, 'ImagePicker').exists).toBe(false);
});

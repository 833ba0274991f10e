import type { BarcodeScan } from '@guide/core/cards';
import { createStore } from 'zustand/vanilla';
import type { ImageScanner } from '../../src/platform/scanner/image-scanner';

export function createFakeImageScanner() {
  /** `null` simulates a cancellation. */
  const store = createStore<{ scans: BarcodeScan[] | null }>(() => ({ scans: null }));
  const scanner: ImageScanner = {
    isQrOnly: false,
    scanPickedImage: async () => store.getState().scans,
  };
  return { ...scanner, store };
}

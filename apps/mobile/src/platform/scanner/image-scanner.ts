import type { BarcodeScan } from '@guide/core/cards';

export interface ImageScanner {
  /** iOS finds only QR codes in an image. */
  isQrOnly: boolean;
  /** Scans an image that the user picks from the library. Resolves to `null` when the user cancels. */
  scanPickedImage(): Promise<BarcodeScan[] | null>;
}

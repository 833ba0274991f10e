import type { BarcodeScan } from '@guide/core/cards';
import { createContext, useContext, type ComponentType } from 'react';

export type ScannerFailure = 'denied' | 'unavailable';

/** The component asks for the camera permission when it mounts, and fills its parent. */
export interface BarcodeScannerProps {
  isTorchEnabled: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (scan: BarcodeScan) => void;
  onFailure: (failure: ScannerFailure) => void;
}

export type BarcodeScannerComponent = ComponentType<BarcodeScannerProps>;

export const BarcodeScannerContext = createContext<BarcodeScannerComponent | null>(null);

export function useBarcodeScanner(): BarcodeScannerComponent {
  const scanner = useContext(BarcodeScannerContext);
  if (!scanner) throw new Error('useBarcodeScanner requires a BarcodeScannerContext provider');
  return scanner;
}

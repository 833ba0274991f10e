import { findBarcodeIssue, type Barcode, type BarcodeSymbology } from '@guide/core/cards';
import bwipjs from 'bwip-js/browser';

/** Lengths are in modules, and include the quiet zone. */
export interface EncodedBarcode {
  width: number;
  /** `null` for a linear symbol, whose path is one unit high and stretches to any height. */
  height: number | null;
  /** An SVG path of the dark modules. */
  path: string;
}

/** The widest quiet zones among the formats: those of EAN-13 and of QR Code. */
const LINEAR_QUIET_ZONE_MODULES = 11;
const MATRIX_QUIET_ZONE_MODULES = 4;

const ENCODER_NAMES: Record<BarcodeSymbology, string> = {
  aztec: 'azteccode',
  codabar: 'rationalizedCodabar',
  code39: 'code39',
  code93: 'code93ext',
  code128: 'code128',
  datamatrix: 'datamatrix',
  ean8: 'ean8',
  ean13: 'ean13',
  itf14: 'interleaved2of5',
  pdf417: 'pdf417',
  qr: 'qrcode',
  upc_a: 'upca',
  upc_e: 'upce',
};

function runEncoder(symbology: BarcodeSymbology, { barcodeValue, barcodeEncoding }: Barcode) {
  const encoderName = ENCODER_NAMES[symbology];
  switch (symbology) {
    case 'codabar': {
      // Most scanners omit the start and stop characters, which the symbol requires.
      const text = barcodeValue.toUpperCase();
      return bwipjs.raw(encoderName, /^[A-D]/.test(text) ? text : `A${text}A`, {});
    }
    case 'code39':
      // The extended set would encode $ / + % as two characters each.
      return bwipjs.raw(
        /^[\dA-Z .$/+%-]+$/.test(barcodeValue) ? encoderName : 'code39ext',
        barcodeValue,
        {},
      );
    case 'code93':
      return bwipjs.raw(encoderName, barcodeValue, { includecheck: true });
    default:
      return bwipjs.raw(encoderName, barcodeValue, {
        binarytext: symbology === 'code128' || barcodeEncoding === 'ISO-8859-1',
      });
  }
}

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** `runWidths` alternates between bars and spaces. */
function traceLinearSymbol(runWidths: number[]): EncodedBarcode {
  let x = LINEAR_QUIET_ZONE_MODULES;
  let path = '';
  for (const [index, width] of runWidths.entries()) {
    if (index % 2 === 0) path += formatRectangle(x, 0, width, 1);
    x += width;
  }
  return { width: x + LINEAR_QUIET_ZONE_MODULES, height: null, path };
}

function traceMatrixSymbol(modules: number[], width: number, height: number): EncodedBarcode {
  const margin = MATRIX_QUIET_ZONE_MODULES;
  const rowCount = modules.length / width;
  // A row of PDF417 is several modules high.
  const rowHeight = height / rowCount;
  let path = '';
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = modules.slice(rowIndex * width, (rowIndex + 1) * width).join('');
    for (const run of row.matchAll(/1+/g)) {
      path += formatRectangle(
        margin + run.index,
        margin + rowIndex * rowHeight,
        run[0].length,
        rowHeight,
      );
    }
  }
  return { width: width + 2 * margin, height: height + 2 * margin, path };
}

/** Returns `null` for a card without a barcode, and for a value that its format cannot hold. */
export function encodeBarcode(barcode: Barcode): EncodedBarcode | null {
  // The encoder would pad a short value or append a check digit, and so draw another number.
  if (barcode.barcodeFormat === 'other' || findBarcodeIssue(barcode)) return null;
  try {
    const [symbol] = runEncoder(barcode.barcodeFormat, barcode);
    if (!symbol) return null;
    return 'sbs' in symbol
      ? traceLinearSymbol(symbol.sbs)
      : traceMatrixSymbol(symbol.pixs, symbol.pixx, symbol.pixy);
  } catch {
    // The screen still shows the number, which a cashier can type in.
    return null;
  }
}

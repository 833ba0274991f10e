import {
  encodeAztec,
  encodeCodabar,
  encodeCode128,
  encodeCode39,
  encodeCode39Extended,
  encodeCode93Extended,
  encodeDataMatrix,
  encodeEAN13,
  encodeEAN8,
  encodeGS1128,
  encodeITF,
  encodePDF417,
  encodeUPCA,
  encodeUPCE,
} from '@guide/barcode-encoders';
import {
  findBarcodeIssue,
  getGs1Data,
  type Barcode,
  type BarcodeSymbology,
} from '@guide/core/cards';
import { toQR } from 'toqr';
import { traceLinearSymbol, traceMatrixSymbol, type EncodedBarcode } from './trace-symbol';

const QR_ERROR_CORRECTION_LEVEL_M = 0;
const PDF417_ROW_HEIGHT_MODULES = 3;
const STANDARD_CODE39_PATTERN = /^[\dA-Z .$/+%-]+$/;
const LATIN1_PATTERN = /^[^\u0100-\uffff]*$/;

type Encoding = Barcode['barcodeEncoding'];

function encodeText(value: string, encoding: Encoding): Uint8Array {
  return encoding === 'ISO-8859-1' && LATIN1_PATTERN.test(value)
    ? Uint8Array.from(value, (character) => character.charCodeAt(0))
    : new TextEncoder().encode(value);
}

/** Given one character per byte, etiket neither chooses a character set nor adds an ECI marker. */
function toByteString(value: string, encoding: Encoding): string {
  return String.fromCharCode(...encodeText(value, encoding));
}

function encodeQrRows(bytes: Uint8Array): Uint8Array[] {
  const modules = toQR(bytes, QR_ERROR_CORRECTION_LEVEL_M);
  const width = Math.sqrt(modules.length);
  return Array.from({ length: width }, (_, y) => modules.subarray(y * width, (y + 1) * width));
}

const ENCODERS: Record<BarcodeSymbology, (value: string, encoding: Encoding) => EncodedBarcode> = {
  aztec: (value, encoding) => traceMatrixSymbol(encodeAztec(toByteString(value, encoding))),
  codabar: (value) => traceLinearSymbol(encodeCodabar(value)),
  // The extended set would encode $ / + % as two characters each.
  code39: (value) =>
    traceLinearSymbol(
      STANDARD_CODE39_PATTERN.test(value) ? encodeCode39(value) : encodeCode39Extended(value),
    ),
  code93: (value) => traceLinearSymbol(encodeCode93Extended(value)),
  code128: (value) => {
    const gs1Data = getGs1Data({ barcodeFormat: 'code128', barcodeValue: value });
    return traceLinearSymbol(gs1Data ? encodeGS1128(gs1Data) : encodeCode128(value));
  },
  datamatrix: (value, encoding) =>
    traceMatrixSymbol(encodeDataMatrix(toByteString(value, encoding))),
  ean8: (value) => traceLinearSymbol(encodeEAN8(value).bars),
  ean13: (value) => traceLinearSymbol(encodeEAN13(value).bars),
  itf14: (value) => traceLinearSymbol(encodeITF(value)),
  pdf417: (value, encoding) =>
    traceMatrixSymbol(
      encodePDF417(toByteString(value, encoding)).matrix,
      PDF417_ROW_HEIGHT_MODULES,
    ),
  qr: (value, encoding) => traceMatrixSymbol(encodeQrRows(encodeText(value, encoding))),
  upc_a: (value) => traceLinearSymbol(encodeUPCA(value).bars),
  upc_e: (value) => traceLinearSymbol(encodeUPCE(value).bars),
};

/** Returns `null` for a card without a barcode, and for a value that its format cannot hold. */
export function encodeBarcode(barcode: Barcode): EncodedBarcode | null {
  // The encoder would pad a short value or append a check digit, which changes the value.
  if (barcode.barcodeFormat === 'other' || findBarcodeIssue(barcode)) return null;
  try {
    return ENCODERS[barcode.barcodeFormat](barcode.barcodeValue, barcode.barcodeEncoding);
  } catch {
    // The screen still shows the number, which a cashier can type in.
    return null;
  }
}

import { z } from 'zod';

/** The names are those of expo-camera. `itf14` is Interleaved 2 of 5 of any length. */
export const BARCODE_SYMBOLOGIES = [
  'ean13',
  'code128',
  'qr',
  'aztec',
  'codabar',
  'code39',
  'code93',
  'datamatrix',
  'ean8',
  'itf14',
  'pdf417',
  'upc_a',
  'upc_e',
] as const;
export type BarcodeSymbology = (typeof BARCODE_SYMBOLOGIES)[number];

/** `other` is a number without a barcode. */
export const barcodeFormatSchema = z.enum([...BARCODE_SYMBOLOGIES, 'other']);
export type BarcodeFormat = z.infer<typeof barcodeFormatSchema>;

const MAX_VALUE_LENGTH = 4000;

export const barcodeSchema = z.object({
  barcodeFormat: barcodeFormatSchema,
  /** Never trimmed or reformatted: the checkout scanner must read these exact characters. */
  barcodeValue: z.string().min(1).max(MAX_VALUE_LENGTH),
  /** The character set of a two-dimensional symbol. Absent means UTF-8. */
  barcodeEncoding: z.literal('ISO-8859-1').optional(),
});
export type Barcode = z.infer<typeof barcodeSchema>;

export type BarcodeIssue =
  | 'empty'
  | 'tooLong'
  | 'invalidCharacters'
  | 'digitsOnly'
  | 'digitCount'
  | 'oddDigitCount'
  | 'checkDigit';

/** Includes the check digit. */
export const FIXED_DIGIT_COUNTS: Partial<Record<BarcodeFormat, number>> = {
  ean13: 13,
  ean8: 8,
  upc_a: 12,
  upc_e: 8,
};

const MAX_LINEAR_LENGTH = 80;
/** The capacity of each format's largest symbol for arbitrary content. */
const MAX_MATRIX_BYTES = { qr: 2300, aztec: 1500, datamatrix: 1500, pdf417: 800 };

/** ZXing's notation for Code 128's function character 1, which Catima and the encoder share. */
const FNC1 = 'ñ';
/** ML Kit reports the leading FNC1 as a symbology identifier, and later ones as group separators. */
const GS1_PREFIXES = [FNC1, ']C1'];
const GROUP_SEPARATOR = '\u001d';
/** A decoder writes it for bytes that are invalid in its character set, which loses them. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns what follows the leading FNC1 of a GS1-128 symbol, or `undefined` for any other symbol. */
export function getGs1Data({ barcodeFormat, barcodeValue }: Barcode): string | undefined {
  if (barcodeFormat !== 'code128') return undefined;
  const prefix = GS1_PREFIXES.find((candidate) => barcodeValue.startsWith(candidate));
  return prefix && barcodeValue.slice(prefix.length).replaceAll(GROUP_SEPARATOR, FNC1);
}

/** Returns the number that a cashier would type. */
export function getCardNumber(card: Barcode & { printedNumber?: string }): string {
  return card.printedNumber || (getGs1Data(card)?.replaceAll(FNC1, ' ') ?? card.barcodeValue);
}

export const isAscii = (text: string) => !/[\u0080-\uffff]/.test(text);

/**
 * Converts an imported value's character set. Catima and Apple Wallet both default to ISO-8859-1,
 * which is stored only where it can hold `value` and gives other bytes than UTF-8.
 */
export function selectBarcodeEncoding(
  value: string,
  charsetName: string,
): Pick<Barcode, 'barcodeEncoding'> {
  const isLatin1 = /^(iso[-_]?8859[-_]?1|latin-?1)?$/i.test(charsetName.trim());
  return isLatin1 && !isAscii(value) && !/[\u0100-\uffff]/.test(value)
    ? { barcodeEncoding: 'ISO-8859-1' }
    : {};
}

/** A UPC-E check digit is that of the UPC-A number which it abbreviates. */
function expandUpcE(digits: string): string {
  const modeDigit = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (modeDigit <= 2)
    return `${digits.slice(0, 3)}${modeDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  if (modeDigit >= 5) return `${digits.slice(0, 6)}0000${modeDigit}${checkDigit}`;
  return `${digits.slice(0, modeDigit + 1)}00000${digits.slice(modeDigit + 1, 6)}${checkDigit}`;
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

function findRetailIssue(format: BarcodeFormat, value: string): BarcodeIssue | null {
  if (!/^\d+$/.test(value)) return 'digitsOnly';
  if (value.length !== FIXED_DIGIT_COUNTS[format]) return 'digitCount';
  if (format === 'upc_e' && !/^[01]/.test(value)) return 'invalidCharacters';
  return hasValidCheckDigit(format === 'upc_e' ? expandUpcE(value) : value) ? null : 'checkDigit';
}

function findLinearIssue(value: string, pattern: RegExp): BarcodeIssue | null {
  if (!pattern.test(value)) return 'invalidCharacters';
  return value.length > MAX_LINEAR_LENGTH ? 'tooLong' : null;
}

function findCode128Issue(barcodeValue: string): BarcodeIssue | null {
  const gs1Data = getGs1Data({ barcodeFormat: 'code128', barcodeValue });
  if (gs1Data === undefined) return findLinearIssue(barcodeValue, /^[^\u0100-\uffff]+$/);
  // The encoder would read a leading parenthesis as the notation for application identifiers.
  return findLinearIssue(gs1Data, /^(?!\()[ -~ñ]+$/);
}

/** Returns the reason why `barcodeFormat` cannot encode `barcodeValue` exactly, or `null`. */
export function findBarcodeIssue({ barcodeFormat, barcodeValue }: Barcode): BarcodeIssue | null {
  if (barcodeValue === '') return 'empty';
  switch (barcodeFormat) {
    case 'ean13':
    case 'ean8':
    case 'upc_a':
    case 'upc_e':
      return findRetailIssue(barcodeFormat, barcodeValue);
    case 'itf14':
      if (!/^\d+$/.test(barcodeValue)) return 'digitsOnly';
      if (barcodeValue.length > MAX_LINEAR_LENGTH) return 'tooLong';
      return barcodeValue.length % 2 === 0 ? null : 'oddDigitCount';
    case 'codabar':
      return findLinearIssue(barcodeValue, /^([A-D][\d$:/.+-]+[A-D]|[\d$:/.+-]+)$/i);
    case 'code39':
    case 'code93':
      return findLinearIssue(barcodeValue, /^[^\u0080-\uffff]+$/);
    case 'code128':
      return findCode128Issue(barcodeValue);
    case 'qr':
    case 'aztec':
    case 'datamatrix':
    case 'pdf417':
      if (barcodeValue.includes(REPLACEMENT_CHARACTER)) return 'invalidCharacters';
      return new TextEncoder().encode(barcodeValue).length > MAX_MATRIX_BYTES[barcodeFormat]
        ? 'tooLong'
        : null;
    case 'other':
      return barcodeValue.length > MAX_VALUE_LENGTH ? 'tooLong' : null;
  }
}

/** Any 13 digits suggest EAN-13, so that its check digit detects a typing error. */
export function suggestBarcodeFormat(barcodeValue: string): BarcodeFormat {
  if (/^\d{13}$/.test(barcodeValue.replace(/\s/g, ''))) return 'ean13';
  return /^[ -~]{0,40}$/.test(barcodeValue) ? 'code128' : 'qr';
}

/** A result as expo-camera reports it. */
export interface BarcodeScan {
  type: string;
  /** On Android this is a display value, which can omit parts of the content. */
  data: string | null;
  /** Android's content, decoded as UTF-8. */
  raw?: string | null;
}

/** The value that ML Kit can report for content that is not UTF-8. */
const ML_KIT_PLACEHOLDER = 'Unknown encoding';
/** Line breaks, and the separators of ISO 15434 and GS1. */
const TEXT_CONTROL_CHARACTERS = '\t\n\r\u0004\u001c\u001d\u001e\u001f';

/** Takes one character for each byte. Returns `undefined` unless those bytes are UTF-8. */
function decodeUtf8(byteString: string): string | undefined {
  if (/[\u0100-\uffff]/.test(byteString)) return undefined;
  const bytes = Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  return text.includes(REPLACEMENT_CHARACTER) ? undefined : text;
}

/** expo-camera reports text and never bytes. Returns '' if the text cannot reproduce the symbol. */
function readScannedValue(format: BarcodeFormat, { data, raw }: Omit<BarcodeScan, 'type'>): string {
  const value = raw ?? data ?? '';
  // iOS has no `raw`. It decodes a matrix symbol's bytes in a character set that it does not name.
  const isBinary =
    !raw &&
    format in MAX_MATRIX_BYTES &&
    value
      .match(/[^ -~\u00a0-\uffff]/g)
      ?.some((character) => !TEXT_CONTROL_CHARACTERS.includes(character));
  // The leading separator stands for FNC1, which the Data Matrix encoder cannot write.
  const isGs1DataMatrix = format === 'datamatrix' && value.startsWith(GROUP_SEPARATOR);
  const hasLostBytes = value === ML_KIT_PLACEHOLDER || value.includes(REPLACEMENT_CHARACTER);
  return isBinary || isGs1DataMatrix || hasLostBytes ? '' : value;
}

/** A symbol that cannot be redrawn gets the format `other`, and binary content an empty value. */
export function normalizeBarcodeScan(scan: BarcodeScan): Barcode {
  // iOS reports three formats by its own names: `org.iso.Code39`, `org.iso.PDF417` and `Codabar`.
  const formatName = scan.type.replace('org.iso.', '').toLowerCase();
  const barcodeFormat = barcodeFormatSchema.catch('other').parse(formatName);
  // iOS reads this format with ZXing, which yields one character for each byte.
  const isByteString = scan.type === 'org.iso.PDF417';
  const utf8Text = isByteString ? decodeUtf8(scan.data ?? '') : undefined;
  const value = readScannedValue(barcodeFormat, utf8Text ? { data: utf8Text } : scan);
  // iOS reports UPC-A as EAN-13, and removes the leading zero of any EAN-13.
  const barcodeValue = barcodeFormat === 'ean13' && value.length === 12 ? `0${value}` : value;
  const barcode = { barcodeFormat, barcodeValue };
  if (findBarcodeIssue(barcode)) return { barcodeFormat: 'other', barcodeValue: value };
  if (isByteString && !utf8Text)
    return { ...barcode, ...selectBarcodeEncoding(value, 'ISO-8859-1') };
  const gs1Data = getGs1Data(barcode);
  return gs1Data === undefined ? barcode : { barcodeFormat, barcodeValue: FNC1 + gs1Data };
}

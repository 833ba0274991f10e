import { formatLocalDate, fromLocalTimeMs, HOUR_MS } from '../../../lib/time';
import {
  BARCODE_SYMBOLOGIES,
  findBarcodeIssue,
  FIXED_DIGIT_COUNTS,
  getGs1Data,
  isAscii,
  selectBarcodeEncoding,
  type Barcode,
  type BarcodeFormat,
} from '../barcode';
import {
  cardContentSchema,
  parseExpiryDate,
  selectDefaultCardColor,
  type CardContent,
} from '../card';
import { CardImportError } from '../import-error';

/** Catima's columns, and `cardprogramid`, which it ignores. */
export const CARD_COLUMNS = [
  '_id',
  'store',
  'note',
  'validfrom',
  'expiry',
  'balance',
  'balancetype',
  'cardid',
  'barcodeid',
  'barcodetype',
  'barcodeencoding',
  'headercolor',
  'starstatus',
  'lastused',
  'archive',
  'cardprogramid',
] as const;
type ColumnName = (typeof CARD_COLUMNS)[number];
export type CardRecord = Record<ColumnName, string>;

const CATIMA_FORMAT_NAMES: Record<BarcodeFormat, string> = {
  aztec: 'AZTEC',
  codabar: 'CODABAR',
  code39: 'CODE_39',
  code93: 'CODE_93',
  code128: 'CODE_128',
  datamatrix: 'DATA_MATRIX',
  ean8: 'EAN_8',
  ean13: 'EAN_13',
  itf14: 'ITF',
  pdf417: 'PDF_417',
  qr: 'QR_CODE',
  upc_a: 'UPC_A',
  upc_e: 'UPC_E',
  other: '',
};

const LATIN_1 = 'ISO-8859-1';

/** Values that have no property in `CardContent`. */
export interface CatimaDetails {
  /** Epoch milliseconds, or the field's text if it is not an integer. */
  validFrom?: number | string;
  /** The field's text, if it is not a date. */
  expiry?: string;
  /** The amount, followed by its currency code unless it counts points. */
  balance?: string;
}

export interface CatimaCard {
  /** The id in the file names of the card's images. */
  catimaId: string;
  content: CardContent;
  details: CatimaDetails;
  /** The exported barcode cannot be encoded, so `barcodeFormat` is `other`. */
  isBarcodeUnsupported: boolean;
  /** The export's colour is not an integer, so the card has a default one. */
  isColorInvalid: boolean;
  // The wallet has no equivalent of these values.
  isArchived: boolean;
  hasLastUsedTime: boolean;
  hasGroup: boolean;
}

// A spreadsheet evaluates a cell with one of these prefixes as a formula, unless an apostrophe
// precedes it.
const escapeFormula = (text: string) => text.replace(/^(?='*[=+\-@\t\r])/, "'");
const unescapeFormula = (text: string) => text.replace(/^'(?='*[=+\-@\t\r])/, '');

/** A long number that a spreadsheet has rounded irreversibly, such as 5.99877E+12. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
/** In Code 128, ZXing encodes these as FNC1 to FNC4. */
const FUNCTION_CHARACTER_PATTERN = /[ñ-ô]/;

function parseIntegerOrText(field: string): number | string | undefined {
  const text = field.trim();
  return /^-?\d{1,14}$/.test(text) ? Number(text) : text || undefined;
}

function parseExpiry(text: string): string | undefined {
  // A shorter integer, such as a year or a spreadsheet's day number, is not epoch milliseconds.
  return parseExpiryDate(/^\d{9,14}$/.test(text) ? formatLocalDate(Number(text)) : text);
}

/** Noon in Hungary is the same day in nearly every time zone in which Catima may show it. */
function formatExpiry(expiryDate: string | undefined): string {
  return expiryDate ? String(fromLocalTimeMs(Date.parse(expiryDate) + 12 * HOUR_MS)) : '';
}

/** Returns `undefined` unless `field` is an ARGB integer. */
function parseColor(field: string): string | undefined {
  const argb = parseIntegerOrText(field);
  if (typeof argb !== 'number') return undefined;
  return `#${(argb & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
}

/**
 * Returns the barcode that Catima renders for `value`, or `undefined` if this app cannot encode it.
 */
function findDrawnBarcode(formatName: string, value: string): Barcode | undefined {
  const barcodeFormat = BARCODE_SYMBOLOGIES.find(
    (symbology) => CATIMA_FORMAT_NAMES[symbology] === formatName,
  );
  if (!barcodeFormat) return undefined;
  const hasFunctionCharacter =
    barcodeFormat === 'code128' && FUNCTION_CHARACTER_PATTERN.test(value);
  if (hasFunctionCharacter && !getGs1Data({ barcodeFormat, barcodeValue: value })) return undefined;
  // Catima's encoder, ZXing, appends the check digit to an EAN or UPC value that is one digit short.
  const suffixes =
    value.length + 1 === FIXED_DIGIT_COUNTS[barcodeFormat] ? [...'0123456789'] : [''];
  return suffixes
    .map((suffix) => ({ barcodeFormat, barcodeValue: value + suffix }))
    .find((barcode) => !findBarcodeIssue(barcode));
}

export function assertNumbersNotRounded(record: CardRecord, rowNumber: number): void {
  for (const columnName of ['cardid', 'barcodeid'] as const) {
    if (!ROUNDED_NUMBER_PATTERN.test(record[columnName])) continue;
    throw new CardImportError(
      'roundedNumber',
      `Row ${rowNumber}, column ${columnName}: the number is rounded`,
      { rowNumber, columnName },
    );
  }
}

/**
 * Only the name, note and number can make a record invalid: an invalid colour or date does not
 * reject it.
 */
export function parseCardRecord(
  record: CardRecord,
  rowNumber: number,
): Omit<CatimaCard, 'hasGroup'> {
  function rejectField(columnName: ColumnName, reason: string): never {
    throw new CardImportError('invalidField', `Row ${rowNumber}, column ${columnName}: ${reason}`, {
      rowNumber,
      columnName,
    });
  }

  const valueColumn = record.barcodeid === '' ? 'cardid' : 'barcodeid';
  const value = record[valueColumn];
  const formatName = record.barcodetype.trim().toUpperCase();
  const drawnBarcode = findDrawnBarcode(formatName, value);
  const barcode = drawnBarcode ?? { barcodeFormat: 'other', barcodeValue: value };
  const expiry = record.expiry.trim();
  const expiryDate = parseExpiry(expiry);
  const color = parseColor(record.headercolor);

  const result = cardContentSchema.safeParse({
    name: unescapeFormula(record.store),
    ...barcode,
    ...selectBarcodeEncoding(value, record.barcodeencoding),
    ...(record.cardid &&
      record.cardid !== barcode.barcodeValue && { printedNumber: record.cardid }),
    color: color ?? selectDefaultCardColor(record.store.normalize().length),
    note: unescapeFormula(record.note),
    isFavorite: Number(record.starstatus) === 1,
    ...(record.cardprogramid && { cardProgramId: record.cardprogramid }),
    ...(expiryDate && { expiryDate }),
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    const columnsByField: Record<string, ColumnName> = {
      name: 'store',
      note: 'note',
      printedNumber: 'cardid',
      cardProgramId: 'cardprogramid',
    };
    rejectField(columnsByField[String(issue?.path[0])] ?? valueColumn, String(issue?.message));
  }

  const hasBalance = Number(record.balance) !== 0;
  return {
    catimaId: record._id.trim(),
    content: result.data,
    details: {
      validFrom: parseIntegerOrText(record.validfrom),
      expiry: expiryDate || expiry === '' ? undefined : expiry,
      balance: hasBalance ? `${record.balance} ${record.balancetype}`.trim() : undefined,
    },
    isBarcodeUnsupported: formatName !== '' && !drawnBarcode,
    isColorInvalid: record.headercolor.trim() !== '' && !color,
    isArchived: Number(record.archive) === 1,
    hasLastUsedTime: Number(record.lastused) > 0,
  };
}

export function formatCardRecord(content: CardContent, catimaId: number): CardRecord {
  return {
    _id: String(catimaId),
    store: escapeFormula(content.name),
    note: escapeFormula(content.note),
    validfrom: '',
    expiry: formatExpiry(content.expiryDate),
    balance: '0',
    balancetype: '',
    // Not escaped: Catima would encode the apostrophe in the barcode.
    cardid: content.printedNumber ?? content.barcodeValue,
    barcodeid: content.printedNumber === undefined ? '' : content.barcodeValue,
    barcodetype: CATIMA_FORMAT_NAMES[content.barcodeFormat],
    // Catima marks a UTF-8 symbol with an ECI segment, which some checkout scanners reject.
    barcodeencoding: isAscii(content.barcodeValue) ? LATIN_1 : (content.barcodeEncoding ?? 'UTF-8'),
    // Opaque ARGB as a signed 32-bit integer.
    headercolor: String(0xff000000 | Number.parseInt(content.color.slice(1), 16)),
    starstatus: content.isFavorite ? '1' : '0',
    lastused: '0',
    archive: '0',
    cardprogramid: content.cardProgramId ?? '',
  };
}

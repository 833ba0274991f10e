import { BARCODE_SYMBOLOGIES, findBarcodeIssue, type BarcodeFormat } from '../barcode';
import { CARD_COLORS, cardContentSchema, type CardContent } from '../card';
import { CardImportError } from './import-error';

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

const COLUMNS_BY_FIELD: Record<string, ColumnName> = {
  name: 'store',
  note: 'note',
  cardProgramId: 'cardprogramid',
};

/** Values for which a card has no field of its own. */
export interface CatimaDetails {
  validFromMs?: number;
  expiresAtMs?: number;
  /** The amount, followed by its currency code unless it counts points. */
  balance?: string;
}

export interface CatimaCard {
  /** Names the card's images in the archive. */
  catimaId: string;
  content: CardContent;
  details: CatimaDetails;
  /** The export names a barcode that cannot be drawn, so the card is kept as a number. */
  isBarcodeUnsupported: boolean;
}

// A spreadsheet runs a cell that starts with one of these characters, but not after an apostrophe.
const escapeFormula = (text: string) => text.replace(/^(?='*[=+\-@\t\r])/, "'");
const unescapeFormula = (text: string) => text.replace(/^'(?='*[=+\-@\t\r])/, '');

/** What a spreadsheet leaves of a long number, such as 5.99877E+12. The lost digits are unknown. */
const ROUNDED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d+$/;

export function parseCardRecord(record: CardRecord, rowNumber: number): CatimaCard {
  function rejectField(columnName: ColumnName, reason: string): never {
    throw new CardImportError('invalidField', `Row ${rowNumber}, column ${columnName}: ${reason}`, {
      rowNumber,
      columnName,
    });
  }

  function parseInteger(columnName: ColumnName): number | undefined {
    const text = record[columnName].trim();
    if (text === '') return undefined;
    return /^-?\d{1,15}$/.test(text)
      ? Number(text)
      : rejectField(columnName, 'expected an integer');
  }

  const valueColumn = record.barcodeid === '' ? 'cardid' : 'barcodeid';
  const barcodeValue = record[valueColumn];
  if (ROUNDED_NUMBER_PATTERN.test(barcodeValue)) rejectField(valueColumn, 'the number is rounded');

  const formatName = record.barcodetype.trim().toUpperCase();
  const symbology = BARCODE_SYMBOLOGIES.find(
    (barcodeFormat) =>
      CATIMA_FORMAT_NAMES[barcodeFormat] === formatName &&
      !findBarcodeIssue({ barcodeFormat, barcodeValue }),
  );
  const isLatin1 =
    record.barcodeencoding.trim().toUpperCase() === 'ISO-8859-1' &&
    !/[\u0100-\uffff]/.test(barcodeValue);
  const argbColor = parseInteger('headercolor');

  const result = cardContentSchema.safeParse({
    name: unescapeFormula(record.store),
    barcodeFormat: symbology ?? 'other',
    barcodeValue,
    ...(isLatin1 && { barcodeEncoding: 'ISO-8859-1' }),
    ...(record.cardid && record.cardid !== barcodeValue && { printedNumber: record.cardid }),
    color:
      argbColor === undefined
        ? CARD_COLORS.green
        : `#${(argbColor & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`,
    note: unescapeFormula(record.note),
    isFavorite: parseInteger('starstatus') === 1,
    ...(record.cardprogramid && { cardProgramId: record.cardprogramid }),
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    rejectField(COLUMNS_BY_FIELD[String(issue?.path[0])] ?? 'cardid', String(issue?.message));
  }

  const hasBalance = Number(record.balance) !== 0;
  return {
    catimaId: record._id.trim(),
    content: result.data,
    details: {
      validFromMs: parseInteger('validfrom'),
      expiresAtMs: parseInteger('expiry'),
      balance: hasBalance ? `${record.balance} ${record.balancetype}`.trim() : undefined,
    },
    isBarcodeUnsupported: formatName !== '' && !symbology,
  };
}

export function formatCardRecord(content: CardContent, catimaId: number): CardRecord {
  return {
    _id: String(catimaId),
    store: escapeFormula(content.name),
    note: escapeFormula(content.note),
    validfrom: '',
    expiry: '',
    balance: '0',
    balancetype: '',
    // Not escaped: Catima would draw the apostrophe into the barcode.
    cardid: content.printedNumber ?? content.barcodeValue,
    barcodeid: content.printedNumber === undefined ? '' : content.barcodeValue,
    barcodetype: CATIMA_FORMAT_NAMES[content.barcodeFormat],
    barcodeencoding: content.barcodeEncoding ?? 'UTF-8',
    // Opaque ARGB as a signed 32-bit integer.
    headercolor: String(0xff000000 | Number.parseInt(content.color.slice(1), 16)),
    starstatus: content.isFavorite ? '1' : '0',
    lastused: '0',
    archive: '0',
    cardprogramid: content.cardProgramId ?? '',
  };
}

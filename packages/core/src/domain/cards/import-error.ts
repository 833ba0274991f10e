export type CardImportErrorCode =
  | 'encrypted'
  | 'corrupt'
  | 'oversized'
  | 'tooManyCards'
  | 'notCatima'
  | 'notUtf8'
  | 'unsupportedVersion'
  | 'invalidRow'
  | 'invalidField'
  | 'roundedNumber'
  | 'invalidPass'
  | 'passWithoutBarcode';

interface CardImportErrorOptions extends ErrorOptions {
  /** One-based, as in a spreadsheet. */
  rowNumber?: number;
  columnName?: string;
}

export class CardImportError extends Error {
  override readonly name = 'CardImportError';
  readonly code: CardImportErrorCode;
  readonly rowNumber?: number;
  readonly columnName?: string;

  constructor(code: CardImportErrorCode, message: string, options: CardImportErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.rowNumber = options.rowNumber;
    this.columnName = options.columnName;
  }
}

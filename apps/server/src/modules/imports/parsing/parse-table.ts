import Papa from 'papaparse';
import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { collectRecord, MAX_RECORD_COUNT, type ParseResult } from './parse-result';
import { readWorkbook, type Sheet } from './read-workbook';
import {
  describeRequiredColumns,
  findHeader,
  MAX_HEADER_ROW_NUMBER,
  type TableFormat,
  type TableHeader,
} from './table-format';

const DELIMITERS = [';', ',', '\t', '|'];
const PLACEHOLDER_PATTERN = /^([-–—?]|n\/?a|n\.a\.|null|nincs adat)$/i;
const ZIP_SIGNATURE = '504b0304';
const LEGACY_WORKBOOK_SIGNATURE = 'd0cf11e0';

/** The delimiter is the one that yields a header: decimal commas mislead a frequency count. */
function readDelimitedText(text: string, formats: readonly TableFormat<unknown>[]): Sheet[] {
  const unixText = text.replace(/\r*\n|\r/g, '\n');
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { delimiter: candidate, preview: MAX_HEADER_ROW_NUMBER };
    return findHeader(Papa.parse<string[]>(unixText, options).data, formats);
  });
  if (!delimiter) return [];
  const { data, errors } = Papa.parse<string[]>(unixText, { delimiter });
  // After a stray quote the row boundaries are unknown.
  if (errors[0]) throw new ImportFileError(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return [{ rows: data }];
}

async function readSheets(file: ImportFile, formats: readonly TableFormat<unknown>[]) {
  const signature = Buffer.from(file.bytes.subarray(0, 4)).toString('hex');
  if (signature === LEGACY_WORKBOOK_SIGNATURE) {
    throw new ImportFileError(
      'The file is an XLS or encrypted workbook. Save it as XLSX without a password.',
    );
  }
  return signature === ZIP_SIGNATURE
    ? readWorkbook(file.bytes)
    : readDelimitedText(decodeText(file), formats);
}

function parseRow<TRecord>({ format, columns }: TableHeader<TRecord>, row: string[]): TRecord {
  if (row.length > columns.length) {
    throw new InvalidRecordError(
      `has ${row.length} columns, but the header has ${columns.length}; quote a value that contains the separator`,
    );
  }
  const cells: Record<string, string> = {};
  for (const [columnIndex, { field }] of columns.entries()) {
    const text = normalizeText(row[columnIndex] ?? '');
    if (field && text && !PLACEHOLDER_PATTERN.test(text)) cells[field] = text;
  }
  const emptyField = format.requiredFields.find((field) => !cells[field]);
  if (emptyField) throw new InvalidRecordError(`${emptyField} is empty`);
  return format.parseRow(cells);
}

function collectSheet<TRecord>(
  result: ParseResult<TRecord>,
  sheet: Sheet,
  header: TableHeader<TRecord>,
) {
  const getLocation = (rowIndex: number) =>
    `${sheet.name ? `sheet ${quoteValue(sheet.name)}, ` : ''}row ${rowIndex + 1}`;
  const ignoredColumns = header.columns.filter(({ label, field }) => !field && label.trim());
  if (ignoredColumns.length > 0) {
    result.issues.push({
      severity: 'warning',
      location: getLocation(header.rowIndex),
      message: `ignored columns: ${ignoredColumns.map(({ label }) => quoteValue(label)).join(', ')}`,
    });
  }
  for (const [rowIndex, row] of sheet.rows.entries()) {
    if (rowIndex <= header.rowIndex || row.every((text) => !text.trim())) continue;
    if (result.entries.length + result.issues.length >= MAX_RECORD_COUNT) {
      throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} rows.`);
    }
    collectRecord(result, getLocation(rowIndex), () => parseRow(header, row));
  }
}

/** Parses delimited text, or every sheet of an XLSX workbook, by the first format that fits. */
export async function parseTable<TRecord>(
  file: ImportFile,
  formats: readonly TableFormat<TRecord>[],
): Promise<ParseResult<TRecord>> {
  const sheets = await readSheets(file, formats);
  const headers = sheets.map(({ rows }) => findHeader(rows, formats));
  if (!headers.some(Boolean)) {
    throw new ImportFileError(
      `No header in the first ${MAX_HEADER_ROW_NUMBER} rows. Expected CSV or XLSX with the columns ${formats.map(describeRequiredColumns).join('; or ')}.`,
    );
  }
  const result: ParseResult<TRecord> = { entries: [], issues: [] };
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const header = headers[sheetIndex];
    if (header) {
      collectSheet(result, sheet, header);
    } else if (sheet.rows.length > 0) {
      const location = `sheet ${quoteValue(sheet.name ?? '')}`;
      result.issues.push({ severity: 'warning', location, message: 'ignored: it has no header' });
    }
  }
  return result;
}

import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { resolveDefaults } from './defaults';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { detectFileType } from './file-type';
import { findHeader, MAX_HEADER_ROW_NUMBER, type TableHeader } from './find-header';
import { collectRecord, MAX_RECORD_COUNT, type ParseResult } from './parse-result';
import { isPositionField } from './positions';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import { isBlankCell, type Cell, type Sheet } from './sheet';
import { createFieldIndex, describeRequiredColumns, type TableFormat } from './table-format';

const PLACEHOLDER_PATTERN = /^([-–—?]|n\/?a|n\. ?a\.|null|nincs adat)$/i;

interface DataRow {
  rowIndex: number;
  row: Cell[];
}

/** Returns `formats` with the file's defaults, whose fields then need no column. */
function applyDefaults<TRecord>(file: ImportFile, formats: readonly TableFormat<TRecord>[]) {
  const fieldByKey = new Map(formats.flatMap(({ headers }) => [...createFieldIndex(headers)]));
  const defaults = resolveDefaults(file, fieldByKey);
  return formats.map((format): TableFormat<TRecord> => {
    const fieldSets = format.requiredFieldSets.map((fields) =>
      fields.filter((field) => isPositionField(field) || !defaults[field]),
    );
    const fieldSetsWithoutPosition = defaults.lat
      ? fieldSets.map((fields) => fields.filter((field) => !isPositionField(field)))
      : [];
    return { ...format, defaults, requiredFieldSets: [...fieldSets, ...fieldSetsWithoutPosition] };
  });
}

async function readSheets(file: ImportFile, formats: readonly TableFormat<unknown>[]) {
  const fileType = detectFileType(file.bytes);
  if (fileType === 'compoundFile') {
    throw new ImportFileError(
      'The file is an XLS or encrypted workbook. Save it as XLSX without a password.',
    );
  }
  return fileType === 'zip'
    ? readWorkbook(file.bytes)
    : readDelimitedText(decodeText(file), formats);
}

function removeComment(row: Cell[], marker: string): Cell[] {
  const index = row.findIndex((cell) => String(cell).includes(marker));
  if (index < 0) return row;
  const [text = ''] = String(row[index]).split(marker, 1);
  return row.slice(0, index).concat(isBlankCell(text) ? [] : text);
}

/** Omits empty rows, and the repeated headers of a paginated list. */
function listDataRows({ rows }: Sheet, header: TableHeader<unknown>): DataRow[] {
  const { commentMarker } = header.format;
  const headerRow = rows[header.rowIndex] ?? [];
  return rows.flatMap((fullRow, rowIndex) => {
    const row = commentMarker ? removeComment(fullRow, commentMarker) : fullRow;
    const isData =
      rowIndex > header.rowIndex &&
      row.some((cell, index) => !isBlankCell(cell) && cell !== headerRow[index]);
    return isData ? { rowIndex, row } : [];
  });
}

function parseRow<TRecord>(header: TableHeader<TRecord>, row: Cell[]): TRecord {
  const { format, requiredFields, columns } = header;
  if (row.length > columns.length) {
    throw new InvalidRecordError(
      `has ${row.length} columns, but the header has ${columns.length}; quote a value that contains the separator`,
    );
  }
  const cells: Record<string, string> = {};
  for (const [columnIndex, cell] of row.entries()) {
    const field = columns[columnIndex]?.field;
    if (!field) continue;
    if (cell instanceof Date) {
      throw new InvalidRecordError(
        `${field} is a date or time; format the cell as text and retype it`,
      );
    }
    const text = normalizeText(cell);
    if (text && !PLACEHOLDER_PATTERN.test(text)) cells[field] = text;
  }
  // The default position applies as a whole, and only to a row that has no part of its own.
  const { lat, lon, ...defaults } = format.defaults ?? {};
  const position = lat && !Object.keys(cells).some(isPositionField) ? { lat, lon } : undefined;
  const emptyField = requiredFields.find(
    (field) => !cells[field] && !(position && isPositionField(field)),
  );
  if (emptyField) throw new InvalidRecordError(`${emptyField} is empty`);
  return format.parseRow({ ...defaults, ...position, ...cells });
}

function listIgnoredColumns({ columns }: TableHeader<unknown>, dataRows: DataRow[]): string[] {
  return columns.flatMap(({ label, field }, index) => {
    if (field) return [];
    if (label) return quoteValue(label);
    return dataRows.every(({ row }) => isBlankCell(row[index])) ? [] : `${index + 1} (no header)`;
  });
}

function collectSheet<TRecord>(
  result: ParseResult<TRecord>,
  { name }: Sheet,
  header: TableHeader<TRecord>,
  dataRows: DataRow[],
): void {
  const getLocation = (rowIndex: number) =>
    `${name ? `sheet ${quoteValue(name)}, ` : ''}row ${rowIndex + 1}`;
  const ignoredColumns = listIgnoredColumns(header, dataRows);
  if (ignoredColumns.length > 0) {
    result.issues.push({
      severity: 'warning',
      location: getLocation(header.rowIndex),
      message: `ignored columns: ${ignoredColumns.join(', ')}`,
    });
  }
  for (const { rowIndex, row } of dataRows) {
    collectRecord(result, getLocation(rowIndex), () => parseRow(header, row));
  }
}

/** Parses delimited text, or each visible sheet of an XLSX workbook, by the first format that fits. */
export async function parseTable<TRecord>(
  file: ImportFile,
  tableFormats: readonly TableFormat<TRecord>[],
): Promise<ParseResult<TRecord>> {
  const formats = applyDefaults(file, tableFormats);
  const tables = (await readSheets(file, formats)).map((sheet) => {
    const header = sheet.isHidden ? undefined : findHeader(sheet.rows, formats);
    return { sheet, header, dataRows: header ? listDataRows(sheet, header) : [] };
  });
  if (!tables.some(({ header }) => header)) {
    throw new ImportFileError(
      `No header in the first ${MAX_HEADER_ROW_NUMBER} rows has the required columns. Expected CSV or XLSX with ${formats.map(describeRequiredColumns).join('; or ')}.`,
    );
  }
  if (tables.reduce((sum, { dataRows }) => sum + dataRows.length, 0) > MAX_RECORD_COUNT) {
    throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} rows.`);
  }

  const result: ParseResult<TRecord> = { entries: [], issues: [] };
  for (const { sheet, header, dataRows } of tables) {
    if (header) {
      collectSheet(result, sheet, header, dataRows);
    } else if (sheet.rows.length > 0) {
      result.issues.push({
        severity: 'warning',
        location: `sheet ${quoteValue(sheet.name ?? '')}`,
        message: `ignored: it ${sheet.isHidden ? 'is hidden' : 'lacks the required columns'}`,
      });
    }
  }
  return result;
}

import type { ImportIssue } from '@guide/core/contracts/import-issues';
import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { resolveDefaults } from './defaults';
import { createEmptyFieldError, ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { detectFileType } from './file-type';
import { findHeader, MAX_HEADER_ROW_NUMBER, type TableHeader } from './find-header';
import { collectRecord, MAX_RECORD_COUNT, type ParseResult } from './parse-result';
import { isPositionField } from './positions';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import { formatDateCell, isBlankCell, removeComment, type Cell, type Sheet } from './sheet';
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
      { code: 'unreadable-workbook' },
    );
  }
  return fileType === 'zip'
    ? readWorkbook(file.bytes)
    : readDelimitedText(decodeText(file), formats);
}

/** Omits empty rows, and the repeated headers of a paginated list. */
function listDataRows({ rows }: Sheet, header: TableHeader<unknown>): DataRow[] {
  const { commentPattern } = header.format;
  const headerRow = removeComment(rows[header.rowIndex] ?? [], commentPattern);
  return rows.flatMap((fullRow, rowIndex) => {
    const row = removeComment(fullRow, commentPattern);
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
      { code: 'excess-columns' },
    );
  }
  const cells: Record<string, string> = {};
  for (const [columnIndex, cell] of row.entries()) {
    const field = columns[columnIndex]?.field;
    if (!field) continue;
    if (cell instanceof Date && !(format.dateFields?.includes(field) && cell.getTime())) {
      throw new InvalidRecordError(
        `${field} is a date or time; format the cell as text and retype it`,
        { code: 'date-cell', field },
      );
    }
    const text = cell instanceof Date ? formatDateCell(cell) : normalizeText(cell);
    if (text && !PLACEHOLDER_PATTERN.test(text)) cells[field] = text;
  }
  // The default position applies as a whole, and only to a row that has no part of its own.
  const { lat, lon, ...defaults } = format.defaults ?? {};
  const position = lat && !Object.keys(cells).some(isPositionField) ? { lat, lon } : undefined;
  const emptyField = requiredFields.find(
    (field) => !cells[field] && !(position && isPositionField(field)),
  );
  if (emptyField && !format.allowsEmptyFields) throw createEmptyFieldError(emptyField);
  return format.parseRow({ ...defaults, ...position, ...cells });
}

function listIgnoredColumns<TRecord>(
  { columns, format }: TableHeader<TRecord>,
  dataRows: DataRow[],
  records: TRecord[],
): string[] {
  const unusedFields = format.listUnusedFields?.(records) ?? [];
  return columns.flatMap(({ label, field }, index) => {
    if (field && !unusedFields.includes(field)) return [];
    if (label && !field) return quoteValue(label);
    if (dataRows.every(({ row }) => isBlankCell(row[index]))) return [];
    return label ? quoteValue(label) : `${index + 1} (no header)`;
  });
}

function parseSheet<TRecord>(
  { name }: Sheet,
  header: TableHeader<TRecord>,
  dataRows: DataRow[],
): ParseResult<TRecord> {
  const getLocation = (rowIndex: number) =>
    `${name ? `sheet ${quoteValue(name)}, ` : ''}row ${rowIndex + 1}`;
  const result: ParseResult<TRecord> = { entries: [], issues: [] };
  for (const { rowIndex, row } of dataRows) {
    collectRecord(result, getLocation(rowIndex), () => parseRow(header, row));
  }
  for (const { problem } of result.issues) {
    if (problem?.field)
      problem.column = header.columns.find(({ field }) => field === problem.field)?.label;
  }

  const records = result.entries.map(({ record }) => record);
  const value = listIgnoredColumns(header, dataRows, records).join(', ');
  if (value) {
    result.issues.unshift({
      severity: 'warning',
      location: getLocation(header.rowIndex),
      message: `ignored columns: ${value}`,
      problem: { code: 'ignored-columns', value },
    });
  }
  return result;
}

function ignoreSheet({ name = '', isHidden, rows }: Sheet): ParseResult<never> {
  const issue: ImportIssue = {
    severity: 'warning',
    location: `sheet ${quoteValue(name)}`,
    message: `ignored: it ${isHidden ? 'is hidden' : 'lacks the required columns'}`,
    problem: { code: isHidden ? 'hidden-sheet' : 'ignored-sheet' },
  };
  return { entries: [], issues: rows.length > 0 ? [issue] : [] };
}

function checkHeader({ format, columns }: TableHeader<unknown>): ImportFileError | undefined {
  const columnFields = columns.flatMap(({ field }) => field ?? []);
  return format.checkFields?.([...columnFields, ...Object.keys(format.defaults ?? {})]);
}

/** Parses delimited text, or each visible sheet of an XLSX workbook, by the first format that fits. */
export async function parseTable<TRecord>(
  file: ImportFile,
  tableFormats: readonly TableFormat<TRecord>[],
): Promise<ParseResult<TRecord>> {
  const formats = applyDefaults(file, tableFormats);
  const tables = (await readSheets(file, formats)).map((sheet) => {
    const header = sheet.isHidden ? undefined : findHeader(sheet.rows, formats);
    const error = header && checkHeader(header);
    if (!header || error) return { sheet, error, dataRows: [] };
    return { sheet, header, dataRows: listDataRows(sheet, header) };
  });
  if (!tables.some(({ header }) => header)) {
    throw (
      tables.find(({ error }) => error)?.error ??
      new ImportFileError(
        `No header in the first ${MAX_HEADER_ROW_NUMBER} rows has the required columns. Expected CSV or XLSX with ${formats.map(describeRequiredColumns).join('; or ')}.`,
        { code: 'missing-columns' },
      )
    );
  }
  if (tables.reduce((sum, { dataRows }) => sum + dataRows.length, 0) > MAX_RECORD_COUNT) {
    throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} rows.`, {
      code: 'file-too-large',
    });
  }

  const results = tables.map(({ sheet, header, dataRows }) =>
    header ? parseSheet(sheet, header, dataRows) : ignoreSheet(sheet),
  );
  return {
    entries: results.flatMap(({ entries }) => entries),
    issues: results.flatMap(({ issues }) => issues),
  };
}

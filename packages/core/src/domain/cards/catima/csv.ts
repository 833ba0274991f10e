import Papa from 'papaparse';
import { processChunks, type Steps } from '../../../lib/async';
import { CARD_LIMITS, type CardContent } from '../card';
import {
  assertNumbersNotRounded,
  CARD_COLUMNS,
  formatCardRecord,
  parseCardRecord,
  type CardRecord,
  type CatimaCard,
} from './card-record';
import { CardImportError } from '../import-error';

const FORMAT_VERSION = 2;
const CARDS_PER_STEP = 50;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CardImportError('notUtf8', 'The file is neither a ZIP archive nor UTF-8 text', {
      cause,
    });
  }
}

function parseRows(text: string): Papa.ParseResult<string[]> {
  // The parser accepts one kind of line break. Those within quotes belong to a value.
  const csv = text.replace(/("[^"]*")|\r\n?/g, (_, quotedField?: string) => quotedField ?? '\n');
  // The tables differ in column count, so the parser's delimiter detection fails.
  const [, separator = ','] =
    /([,;\t] ?)"?cardid\b/i.exec(csv) ?? /\bcardid[" ]*([,;\t] ?)/i.exec(csv) ?? [];
  return Papa.parse<string[]>(csv, {
    delimiter: separator[0],
    newline: '\n',
    // A leading space belongs to a value, unless the header is padded too.
    transform: (cell) => (separator.endsWith(' ') ? cell.trimStart() : cell),
  });
}

const normalizeHeader = (row: string[]) => row.map((cell) => cell.trim().toLowerCase());

function hasColumns(row: string[], columnNames: string[]): boolean {
  const header = normalizeHeader(row);
  return columnNames.every((columnName) => header.includes(columnName));
}

function createRowError(rowIndex: number, reason: string): CardImportError {
  const rowNumber = rowIndex + 1;
  return new CardImportError('invalidRow', `Row ${rowNumber}: ${reason}`, { rowNumber });
}

/** `rows` is the table of group memberships, with its header. */
function readGroupedCardIds([header = [], ...rows]: string[][]): Set<string> {
  const columnIndex = normalizeHeader(header).indexOf('cardid');
  return new Set(rows.flatMap((row) => row[columnIndex]?.trim() || []));
}

/**
 * Version 1 is the card table alone. Version 2 is the version number, then the tables of groups,
 * cards and group memberships. Tables are found by their headers, since a note can hold blank lines.
 */
export function* parseCatimaCsv(bytes: Uint8Array): Steps<CatimaCard[]> {
  if (bytes.length > CARD_LIMITS.maxCsvBytes) {
    throw new CardImportError('oversized', `The CSV exceeds ${CARD_LIMITS.maxCsvBytes} bytes`);
  }
  const { data: rows, errors } = parseRows(decodeText(bytes));

  const version = Number(rows[0]?.[0]);
  const headerIndex = rows.findIndex((row) => hasColumns(row, ['store', 'cardid']));
  if (headerIndex === -1) {
    throw new CardImportError('notCatima', 'No table has the columns store and cardid');
  }
  if (version > FORMAT_VERSION) {
    throw new CardImportError('unsupportedVersion', `Expected version 1 or 2, received ${version}`);
  }
  if (errors[0]) throw createRowError(errors[0].row ?? headerIndex, errors[0].message);

  const header = normalizeHeader(rows[headerIndex] ?? []);
  // A spreadsheet pads the version row to the width of the table.
  const isUneditedOwnExport = header.includes('cardprogramid') && rows[0]?.length === 1;
  const membershipIndex = rows.findIndex(
    (row, rowIndex) => rowIndex > headerIndex && hasColumns(row, ['cardid', 'groupid']),
  );
  const groupedIds = readGroupedCardIds(membershipIndex === -1 ? [] : rows.slice(membershipIndex));
  const cards: CatimaCard[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex <= headerIndex || row.every((cell) => cell.trim() === '')) continue;
    if (rowIndex === membershipIndex) break;
    if (row.length !== header.length) {
      throw createRowError(rowIndex, `expected ${header.length} fields, received ${row.length}`);
    }
    if (cards.length === CARD_LIMITS.maxCardCount) {
      throw new CardImportError(
        'tooManyCards',
        `The file holds more than ${CARD_LIMITS.maxCardCount} cards`,
      );
    }
    const record = Object.fromEntries(
      CARD_COLUMNS.map((columnName) => [columnName, row[header.indexOf(columnName)] ?? '']),
    ) as CardRecord;
    if (!isUneditedOwnExport) assertNumbersNotRounded(record, rowIndex + 1);
    const card = parseCardRecord(record, rowIndex + 1);
    cards.push({ ...card, hasGroup: groupedIds.has(card.catimaId) });
    yield rowIndex / rows.length;
  }
  return cards;
}

/** Assigns sequential ids, starting at 1. */
export function* formatCatimaCsv(cards: readonly CardContent[]): Steps<string> {
  const formatRows = (rows: (string | number)[][]) =>
    rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
  let csv = formatRows([[FORMAT_VERSION], [], ['_id'], [], [...CARD_COLUMNS]]);
  yield* processChunks(cards.length, CARDS_PER_STEP, (start, end) => {
    const records = cards
      .slice(start, end)
      .map((content, index) => formatCardRecord(content, start + index + 1));
    csv += formatRows(
      records.map((record) => CARD_COLUMNS.map((columnName) => record[columnName])),
    );
  });
  return csv + formatRows([[], ['cardId', 'groupId']]);
}

import Papa from 'papaparse';
import { ImportFileError } from './errors';
import { findHeader, MAX_HEADER_ROW_NUMBER } from './find-header';
import type { Sheet } from './sheet';
import type { TableFormat } from './table-format';

const DELIMITERS = [';', ',', '\t', '|'];
/** The row count of an Excel sheet, which it saves as empty lines when a column is formatted. */
const MAX_LINE_COUNT = 2 ** 20;
/** Papa Parse's time grows with the square of a line's length when the line has many quotes. */
const MAX_LINE_LENGTH = 20_000;

/** The delimiter is the one that yields a header: decimal commas mislead a frequency count. */
export function readDelimitedText(text: string, formats: readonly TableFormat<unknown>[]): Sheet[] {
  // Some programs end a line with two carriage returns. A final line break adds an empty item.
  const lines = text.split(/\r{0,2}\n|\r/, MAX_LINE_COUNT + 2);
  if (lines.length > MAX_LINE_COUNT + 1) {
    throw new ImportFileError(`The file has more than ${MAX_LINE_COUNT} lines.`);
  }
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new ImportFileError(
      `Line ${longLineIndex + 1} has more than ${MAX_LINE_LENGTH} characters. Expected CSV or XLSX.`,
    );
  }

  const firstLines = lines.slice(0, MAX_HEADER_ROW_NUMBER).join('\n');
  const delimiter = DELIMITERS.find((candidate) =>
    findHeader(
      Papa.parse<string[]>(firstLines, { delimiter: candidate, newline: '\n' }).data,
      formats,
    ),
  );
  if (!delimiter) return [];
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  // After an unmatched quote the row boundaries are unknown.
  if (errors[0]) throw new ImportFileError(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return [{ rows: data }];
}

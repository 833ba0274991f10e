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

/** Papa Parse takes a quote as text unless it starts its field, so the padding is removed first. */
function splitRows(text: string, delimiter: string) {
  const padding = delimiter === '\t' ? '[ \u00a0]*' : '[ \u00a0\t]*';
  const quotedFieldPattern = new RegExp(
    `(^|[${delimiter}])${padding}("[^"]*(?:""[^"]*)*")${padding}(?=[${delimiter}]|$)`,
    'gm',
  );
  return Papa.parse<string[]>(text.replace(quotedFieldPattern, '$1$2'), {
    delimiter,
    newline: '\n',
  });
}

/** The delimiter is the one that yields a header: decimal commas mislead a frequency count. */
export function readDelimitedText(text: string, formats: readonly TableFormat<unknown>[]): Sheet[] {
  // Some programs end a line with two carriage returns. A final line break adds an empty item.
  const lines = text.split(/\r{0,2}\n|\r/, MAX_LINE_COUNT + 2);
  if (lines.length > MAX_LINE_COUNT + 1) {
    throw new ImportFileError(`The file has more than ${MAX_LINE_COUNT} lines.`, {
      code: 'file-too-large',
    });
  }
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new ImportFileError(
      `Line ${longLineIndex + 1} has more than ${MAX_LINE_LENGTH} characters. Expected CSV or XLSX.`,
      { code: 'wrong-format' },
    );
  }

  const firstLines = lines.slice(0, MAX_HEADER_ROW_NUMBER).join('\n');
  const delimiter = DELIMITERS.find((candidate) =>
    findHeader(splitRows(firstLines, candidate).data, formats),
  );
  if (!delimiter) return [];
  const { data, errors } = splitRows(lines.join('\n'), delimiter);
  // After an unmatched quote the row boundaries are unknown.
  if (errors[0]) {
    const otherLocation = `row ${(errors[0].row ?? 0) + 1}`;
    throw new ImportFileError(`${otherLocation}: ${errors[0].message}`, {
      code: 'unmatched-quote',
      otherLocation,
    });
  }
  return [{ rows: data }];
}

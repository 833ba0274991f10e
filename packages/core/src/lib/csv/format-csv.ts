import Papa from 'papaparse';
import type { Language } from '../text';

export const CSV_MEDIA_TYPE = 'text/csv';

/**
 * Without it, Excel reads the file in the system's legacy encoding and decodes ő and ű incorrectly.
 */
const BYTE_ORDER_MARK = '\uFEFF';
/** Excel expects the list separator of its locale. */
const DELIMITERS: Record<Language, string> = { hu: ';', en: ',' };
/** Papa Parse's default pattern misses values with leading spaces or several lines. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;

/** Formats `rows`, the header first, for a spreadsheet. No text is evaluated as a formula. */
export function formatCsv(rows: (string | number | null)[][], language: Language): string {
  const csv = Papa.unparse(rows, {
    delimiter: DELIMITERS[language],
    quotes: (value: unknown) => typeof value === 'string',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

import Papa from 'papaparse';
import type { Language } from '../text';

export const CSV_MEDIA_TYPE = 'text/csv';

/**
 * Without it, Excel reads the file in the system's legacy encoding and decodes ő and ű incorrectly.
 */
const BYTE_ORDER_MARK = '\uFEFF';
/** Excel expects the list separator of its locale. */
const DELIMITERS: Record<Language, string> = { hu: ';', en: ',' };
/**
 * Matches a formula, or digits whose leading zero a spreadsheet drops even from a quoted value. Papa
 * Parse's default pattern misses formulas with leading spaces or several lines.
 */
const EVALUATED_TEXT_PATTERN = /^(?:[\t\r]|\s*[=+\-@]|0\d+$)/;

/** Formats `rows`, the header first, for a spreadsheet. Text is neither evaluated nor shortened. */
export function formatCsv(rows: (string | number | null)[][], language: Language): string {
  const csv = Papa.unparse(rows, {
    delimiter: DELIMITERS[language],
    quotes: (value: unknown) => typeof value === 'string',
    escapeFormulae: EVALUATED_TEXT_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
